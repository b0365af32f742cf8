import { groupBy } from '../../utils/collections';
import { compareText } from '../../utils/text';
import { getGearName, type Gear } from '../gear/gear';
import { computeTimeOwned, getOwnershipPeriod, type TimeOwned } from '../gear/ownership';
import type { Roll } from '../rolls/roll';
import { getStock, type Stock, type StocksById } from '../stocks/stock';
import { isShotRoll } from './shooting';

/** Returns the item with the highest positive score. The first name in display order wins a tie. */
function findTopItem<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
  getName: (item: Item) => string,
): Item | null {
  let topItem: Item | null = null;
  let topScore = 0;
  for (const item of items) {
    const score = getScore(item);
    const winsTie: boolean =
      topItem !== null && score === topScore && compareText(getName(item), getName(topItem)) < 0;
    if (score > topScore || winsTie) {
      topItem = item;
      topScore = score;
    }
  }
  return topItem;
}

/** Includes sold gear. Null when no item has a price above 0. */
export function findMostExpensiveGear(gear: readonly Gear[]): Gear | null {
  return findTopItem(gear, (item) => item.purchasePriceCents ?? 0, getGearName);
}

/** Sold gear counts until `soldAt`. Null when no item was owned for a day. */
export function findLongestOwnedGear(
  gear: readonly Gear[],
  today: string,
): { gear: Gear; timeOwned: TimeOwned } | null {
  function computeDurationMs(item: Gear): number {
    const period = getOwnershipPeriod(item, today);
    // A calendar date parses as midnight UTC, so daylight saving time does not break a tie.
    return period ? Date.parse(period.endDate) - Date.parse(period.startDate) : 0;
  }

  const item = findTopItem(gear, computeDurationMs, getGearName);
  const timeOwned = item && computeTimeOwned(item, today);
  return item && timeOwned ? { gear: item, timeOwned } : null;
}

export function findMostShotStock(
  rolls: readonly Roll[],
  stocksById: StocksById,
): { stock: Stock; shotCount: number } | null {
  const shotRollsByStockId = groupBy(rolls.filter(isShotRoll), (roll) => roll.stockId);
  const candidates = [...shotRollsByStockId].map(([stockId, shotRolls]) => ({
    stock: getStock(stocksById, stockId),
    shotCount: shotRolls.length,
  }));
  return findTopItem(
    candidates,
    ({ shotCount }) => shotCount,
    ({ stock }) => stock.name,
  );
}
