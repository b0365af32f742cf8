import { getCalendarDate, getMonthOfDate } from '../../utils/dates';

const MONTH_COUNT = 12;

/** A local month, with bounds that an instant can be compared to without being parsed. */
interface MonthRange {
  month: string;
  startInstant: string;
  /** The start of the next month. */
  endInstant: string;
}

/** Returns the twelve local months that end with the month of `now`, oldest first. */
export function getRecentMonths(now: Date): MonthRange[] {
  const getMonthStart = (monthsAgo: number): Date =>
    new Date(now.getFullYear(), now.getMonth() - monthsAgo, 1);

  return Array.from({ length: MONTH_COUNT }, (_, index) => {
    const monthsAgo = MONTH_COUNT - 1 - index;
    const start = getMonthStart(monthsAgo);
    return {
      month: getMonthOfDate(getCalendarDate(start)),
      startInstant: start.toISOString(),
      endInstant: getMonthStart(monthsAgo - 1).toISOString(),
    };
  });
}

/** Returns null when `instant` is outside `months`, which are consecutive and oldest first. */
export function findMonthOfInstant(months: readonly MonthRange[], instant: string): string | null {
  const range = months.find(({ endInstant }) => instant < endInstant);
  return range && instant >= range.startInstant ? range.month : null;
}
