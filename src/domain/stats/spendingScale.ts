import { formatMoney } from '../../utils/money';
import type { Settings } from '../settings/settings';
import {
  SPENDING_CATEGORIES,
  type MonthlySpending,
  type SpendingCategory,
} from './monthlySpending';

const MIN_TICK_STEP_CENTS = 500;
const TICK_STEP_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];
/** Relative to the axis maximum. It keeps one roll visible in a year with an expensive camera. */
const MIN_SEGMENT_RATIO = 0.025;

const UNITS_BY_LANGUAGE = {
  en: [
    { size: 1e9, suffix: 'B' },
    { size: 1e6, suffix: 'M' },
    { size: 1e3, suffix: 'K' },
  ],
  zh: [
    { size: 1e8, suffix: '亿' },
    { size: 1e4, suffix: '万' },
  ],
};

export interface SpendingAxis {
  maxCents: number;
  tickCents: number[];
  tickLabels: string[];
}

interface BarSegment {
  monthIndex: number;
  category: SpendingCategory;
  startCents: number;
  endCents: number;
}

/** Returns an amount of at least `highestCents` that is round, and whose half is round. */
function computeAxisMaximum(highestCents: number): number {
  const minStep = Math.max(highestCents / 2, MIN_TICK_STEP_CENTS);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const multiplier = TICK_STEP_MULTIPLIERS.find((value) => value * magnitude >= minStep) ?? 10;
  return 2 * multiplier * magnitude;
}

/** Abbreviates a round amount: "$1.5K", "¥20万". Hermes has no compact notation on iOS. */
function formatAxisAmount(cents: number, { currency, language }: Settings): string {
  const unit = UNITS_BY_LANGUAGE[language].find(({ size }) => cents >= size * 100);
  if (!unit) return formatMoney(cents, currency);
  const amount = formatMoney(Math.round(cents / unit.size), currency);
  return amount.replace(/(\.\d)0$/, '$1') + unit.suffix;
}

export function computeSpendingAxis(
  months: readonly MonthlySpending[],
  settings: Settings,
): SpendingAxis {
  const maxCents = computeAxisMaximum(Math.max(...months.map(({ totalCents }) => totalCents)));
  const tickCents = [0, maxCents / 2, maxCents];
  return {
    maxCents,
    tickCents,
    tickLabels: tickCents.map((cents) => formatAxisAmount(cents, settings)),
  };
}

/** Stacks the non-zero categories of each month, and enlarges those too small to be seen. */
export function stackSegments(
  months: readonly MonthlySpending[],
  axisMaxCents: number,
): BarSegment[] {
  const segments: BarSegment[] = [];
  for (const [monthIndex, { centsByCategory }] of months.entries()) {
    let startCents = 0;
    for (const category of SPENDING_CATEGORIES) {
      const cents = centsByCategory[category];
      if (cents === 0) continue;
      const endCents = startCents + Math.max(cents, axisMaxCents * MIN_SEGMENT_RATIO);
      segments.push({ monthIndex, category, startCents, endCents });
      startCents = endCents;
    }
  }
  return segments;
}
