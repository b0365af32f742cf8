import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SplitOptions } from '../../domain/split/computeCropRects';
import { Notice } from '../common/Notice';

interface PieceCountNoticeProps {
  options: SplitOptions;
  fittingCount: number;
}

/** Renders nothing unless `fittingCount` is less than the count that `options` requests. */
export function PieceCountNotice({ options, fittingCount }: PieceCountNoticeProps): ReactNode {
  const { t } = useTranslation();
  const ratio = options.aspectRatio;

  if (fittingCount === options.pieceCount) return null;
  return fittingCount === 0 ? (
    <Notice tone="error" message={t('split.noPiecesFit', { ratio })} />
  ) : (
    <Notice tone="warning" message={t('split.fewerPiecesFit', { fittingCount, ratio })} />
  );
}
