import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Roll } from '../../domain/rolls/roll';
import { useFormatters } from '../../hooks/useFormatters';
import { formatIso, formatPushPull } from '../../i18n/filmText';
import { useAppSelector } from '../../store/hooks';
import { selectStock } from '../../store/selectors';
import { getMonthOfDate } from '../../utils/dates';
import { joinFacts } from '../../utils/text';
import { DetailRows } from '../common/DetailRows';

export function RollFacts({ roll }: { roll: Roll }): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const stock = useAppSelector((state) => selectStock(state, roll.stockId));
  const shotIso = joinFacts([
    formatIso(roll.exposureIndex),
    formatPushPull(t, stock.iso, roll.exposureIndex),
  ]);

  return (
    <DetailRows
      rows={[
        { label: t('film.fields.exposures'), value: String(roll.exposures ?? '') },
        { label: t('film.detail.shotAt'), value: shotIso },
        { label: t('film.fields.lens'), value: roll.lensName },
        { label: t('film.detail.price'), value: formatPrice(roll.unitPriceCents) },
        { label: t('film.fields.expiry'), value: roll.expiry ? getMonthOfDate(roll.expiry) : '—' },
        { label: t('film.fields.note'), value: roll.note },
        { label: t('film.fields.devNote'), value: roll.devNote },
      ]}
    />
  );
}
