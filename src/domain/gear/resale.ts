import type { Gear } from './gear';

/** An owned item has no sale price. */
export type GearPrices = Pick<Gear, 'purchasePriceCents' | 'salePriceCents'>;

/** Returns a whole percent; null when either price is unknown or the purchase price is 0. */
export function computeRecoveryPercent(prices: GearPrices): number | null {
  const { purchasePriceCents, salePriceCents } = prices;
  if (salePriceCents === null || purchasePriceCents === null || purchasePriceCents === 0) {
    return null;
  }
  // Multiplying first keeps a half exact: 29 / 200 * 100 is 14.499999999999998.
  return Math.round((salePriceCents * 100) / purchasePriceCents);
}

/** Negative for a loss; null when either price is unknown. */
export function computeGainCents({
  purchasePriceCents,
  salePriceCents,
}: GearPrices): number | null {
  if (purchasePriceCents === null || salePriceCents === null) return null;
  return salePriceCents - purchasePriceCents;
}

/** Formats a whole percent; "—" for null. */
export function formatPercent(percent: number | null): string {
  return percent === null ? '—' : `${percent}%`;
}
