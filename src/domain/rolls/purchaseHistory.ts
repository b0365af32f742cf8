import { compareAscending } from '../../utils/collections';
import type { FilmFormat } from '../formats';
import type { Roll } from './roll';

/** Orders by purchase date, then by entry time. An undated purchase counts as the oldest. */
function getPurchaseKey(roll: Roll): string {
  return `${roll.purchasedAt ?? '0000-00-00'} ${roll.createdAt}`;
}

function findLatestPurchase(rolls: readonly Roll[]): Roll | undefined {
  let latestRoll: Roll | undefined;
  for (const roll of rolls) {
    if (!latestRoll || getPurchaseKey(roll) >= getPurchaseKey(latestRoll)) latestRoll = roll;
  }
  return latestRoll;
}

export function findLastFormat(rolls: readonly Roll[], stockId: string): FilmFormat | undefined {
  return findLatestPurchase(rolls.filter((roll) => roll.stockId === stockId))?.format;
}

export function findLastPriceCents(
  rolls: readonly Roll[],
  stockId: string,
  format: FilmFormat,
): number | null {
  const pricedRolls = rolls.filter(
    (roll) => roll.stockId === stockId && roll.format === format && roll.unitPriceCents !== null,
  );
  return findLatestPurchase(pricedRolls)?.unitPriceCents ?? null;
}

/** Returns the ids of the stocks in `rolls`, the most recently entered first. */
export function listRecentStockIds(rolls: readonly Roll[]): string[] {
  const latestEntries = new Map<string, string>();
  for (const { stockId, createdAt } of rolls) {
    if (createdAt > (latestEntries.get(stockId) ?? '')) latestEntries.set(stockId, createdAt);
  }
  return [...latestEntries]
    .sort((left, right) => compareAscending(right[1], left[1]))
    .map(([stockId]) => stockId);
}
