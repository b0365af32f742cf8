import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Gear } from '../../domain/gear/gear';
import { computeRecoveryPercent, formatPercent } from '../../domain/gear/resale';
import { getShortStockName, getStock } from '../../domain/stocks/stock';
import { selectRollsInCamera } from '../../store/gearSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectStocksById } from '../../store/selectors';
import { Badge } from '../common/Badge';

const MAX_ROLL_BADGE_COUNT = 2;

/** The status of an item, and the film inside a camera. */
export function GearBadges({ gear }: { gear: Gear }): ReactNode {
  const { t } = useTranslation();
  const stocksById = useAppSelector(selectStocksById);
  const rolls = useAppSelector((state) => selectRollsInCamera(state, gear.id));
  const hiddenRollCount = rolls.length - MAX_ROLL_BADGE_COUNT;

  if (gear.status === 'sold') {
    const percent = computeRecoveryPercent(gear);
    const label =
      percent === null
        ? t('gear.statuses.sold')
        : t('gear.list.soldBadge', { rate: formatPercent(percent) });
    return <Badge label={label} />;
  }

  return (
    <>
      <Badge tone="success" label={t('gear.statuses.owned')} />
      {rolls.slice(0, MAX_ROLL_BADGE_COUNT).map((roll) => {
        const stock = getShortStockName(getStock(stocksById, roll.stockId));
        return <Badge key={roll.id} tone="primary" label={t('gear.list.loadedBadge', { stock })} />;
      })}
      {hiddenRollCount > 0 && (
        <Badge
          tone="primary"
          label={t('gear.list.moreLoadedBadge', { rollCount: hiddenRollCount })}
        />
      )}
    </>
  );
}
