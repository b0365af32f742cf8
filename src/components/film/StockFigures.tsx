import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { selectStockSummary, selectUseSoonCount } from '../../store/filmSelectors';
import { useAppSelector } from '../../store/hooks';
import { KeyFigures, type KeyFigure } from '../common/KeyFigures';

export function StockFigures({ onShowUseSoon }: { onShowUseSoon: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { rollCount, sheetCount, valueCents } = useAppSelector(selectStockSummary);
  const useSoonCount = useAppSelector(selectUseSoonCount);

  const figures: KeyFigure[] =
    sheetCount === 0
      ? [{ label: t('film.list.rollsInStock'), value: String(rollCount) }]
      : [
          { label: t('film.list.rolls'), value: String(rollCount) },
          { label: t('film.list.sheets'), value: String(sheetCount) },
        ];
  figures.push({ label: t('film.list.stockValue'), value: formatPrice(valueCents) });
  if (useSoonCount > 0) {
    figures.push({
      label: t('film.list.useSoon'),
      value: String(useSoonCount),
      onPress: onShowUseSoon,
    });
  }

  return <KeyFigures figures={figures} />;
}
