import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/**
 * A calendar date is a local `YYYY-MM-DD` string, a month is `YYYY-MM`, and an instant is an ISO
 * string in UTC. Strings of one kind compare chronologically.
 */

/** Returns the local calendar date of a `Date` or an instant. */
export function getCalendarDate(instant: Date | string): string {
  return formatISO(new Date(instant), { representation: 'date' });
}

export function getMonthOfDate(calendarDate: string): string {
  return calendarDate.slice(0, 7);
}

/** Formats `year` and `monthNumber` (1 to 12) as `YYYY-MM`. */
export function formatMonth(year: number, monthNumber: number): string {
  return `${year}-${String(monthNumber).padStart(2, '0')}`;
}

/** Returns the last calendar date of `month` (YYYY-MM). */
export function getMonthEnd(month: string): string {
  return getCalendarDate(endOfMonth(parseISO(month)));
}

/** Counts days from `startDate` to `endDate`; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}
