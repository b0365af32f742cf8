import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Rangefinder } from '../../hooks/rangefinder/useRangefinder';
import { ViewfinderHint } from '../camera/ViewfinderHint';
import { Notice } from '../common/Notice';

/** Shows the most serious problem with the measurement, else the instruction until the first drag. */
export function RangefinderMessage({ rangefinder }: { rangefinder: Rangefinder }): ReactNode {
  const { t } = useTranslation();
  const { focalLength, frozenFrame, isSubjectTooSmall, isTilted, hasMovedHandles } = rangefinder;

  if (focalLength.status === 'failed')
    return <Notice tone="error" message={t('rangefinder.lensFailed')} />;
  if (isSubjectTooSmall) return <Notice tone="error" message={t('rangefinder.tooSmall')} />;
  if (isTilted) {
    const message = t(frozenFrame.photo ? 'rangefinder.frozenTilted' : 'rangefinder.tilted');
    return <Notice tone="warning" message={message} />;
  }
  return !hasMovedHandles && <ViewfinderHint message={t('rangefinder.dragHint')} />;
}
