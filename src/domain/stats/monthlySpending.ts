import { getMonthOfDate } from '../../utils/dates';
import type { Gear } from '../gear/gear';
import type { Roll } from '../rolls/roll';
import { findMonthOfInstant, getRecentMonths } from './monthWindow';

export const SPENDING_CATEGORIES = ['film', 'gear', 'developing'] as const;
export type SpendingCategory = (typeof SPENDING_CATEGORIES)[number];

export interface MonthlySpending {
  month: string;
  centsByCategory: Record<SpendingCategory, number>;
  totalCents: number;
}

/** Returns twelve months, oldest first. Undated spending is in none of them. */
export function computeMonthlySpending(
  rolls: readonly Roll[],
  gear: readonly Gear[],
  now: Date,
): MonthlySpending[] {
  const months = getRecentMonths(now);
  const spendingByMonth = new Map<string | null, MonthlySpending>(
    months.map(({ month }) => [
      month,
      { month, centsByCategory: { film: 0, gear: 0, developing: 0 }, totalCents: 0 },
    ]),
  );

  function addPayment(
    month: string | null,
    category: SpendingCategory,
    cents: number | null,
  ): void {
    const spending = spendingByMonth.get(month);
    if (!spending || cents === null) return;
    spending.centsByCategory[category] += cents;
    spending.totalCents += cents;
  }

  for (const { purchasedAt, unitPriceCents, developedAt, devCostCents } of rolls) {
    if (purchasedAt) addPayment(getMonthOfDate(purchasedAt), 'film', unitPriceCents);
    if (developedAt)
      addPayment(findMonthOfInstant(months, developedAt), 'developing', devCostCents);
  }
  for (const { purchasedAt, purchasePriceCents } of gear) {
    if (purchasedAt) addPayment(getMonthOfDate(purchasedAt), 'gear', purchasePriceCents);
  }
  return [...spendingByMonth.values()];
}

export function sumSpending(months: readonly MonthlySpending[]): number {
  return months.reduce((sum, { totalCents }) => sum + totalCents, 0);
}
