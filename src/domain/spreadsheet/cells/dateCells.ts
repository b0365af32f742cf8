import { formatMonth, getCalendarDate, getMonthEnd } from '../../../utils/dates';
import { MAX_EXPIRY_YEARS_AHEAD, MIN_EXPIRY_YEAR } from '../../limits';
import type { CellFailure, CellResult, DateOrder } from '../importTypes';
import { listDateParts, type DateParts } from './dateParts';

interface DateContext {
  now: Date;
  /** The orders that the file leaves possible. */
  dateOrders: readonly DateOrder[];
}

/** A spreadsheet treats "2026.10" as a number, and saves it as "2026.1". */
const JANUARY_OR_OCTOBER = /^(?:\d\d){1,2}\.1$/;
/** As a purchase date, "3/24" and "24-Mar" can be a day without a year. */
const POSSIBLE_DAY_AND_MONTH = /^\d\d?[^\d年]+\d{0,2}日?$|^\p{L}+\.? \d\d?$/u;

function formatDateParts({ year, month = 1, day = 1 }: DateParts): string {
  return `${formatMonth(year, month)}-${String(day).padStart(2, '0')}`;
}

function listPossibleParts(text: string, { now, dateOrders }: DateContext): DateParts[] {
  const allParts = listDateParts(text, now);
  const possibleParts = allParts.filter(({ order }) => !order || dateOrders.includes(order));
  return possibleParts.length > 0 ? possibleParts : allParts;
}

function createAmbiguityFailure(possibleParts: readonly DateParts[]): CellFailure {
  const dateCandidates = possibleParts.flatMap((parts) =>
    parts.order ? [{ order: parts.order, date: formatDateParts(parts) }] : [],
  );
  return { cause: 'ambiguousDate', dateCandidates };
}

/** Returns the last day of the expiry month. A bare year means December. */
export function parseExpiryCell(text: string, context: DateContext): CellResult<string> {
  if (JANUARY_OR_OCTOBER.test(text)) return { cause: 'ambiguousMonth' };
  const possibleParts = listPossibleParts(text, context);
  if (!possibleParts[0]) return { cause: 'invalidExpiry' };

  const { year, month } = possibleParts[0];
  if (possibleParts.some((other) => other.year !== year || other.month !== month)) {
    return createAmbiguityFailure(possibleParts);
  }
  if (year < MIN_EXPIRY_YEAR || year > context.now.getFullYear() + MAX_EXPIRY_YEARS_AHEAD) {
    return { cause: 'expiryOutOfRange' };
  }
  return { value: getMonthEnd(formatMonth(year, month ?? 12)) };
}

/** A month without a day means its first day. */
export function parsePurchaseDateCell(text: string, context: DateContext): CellResult<string> {
  if (JANUARY_OR_OCTOBER.test(text)) return { cause: 'ambiguousMonth' };
  const possibleParts = listPossibleParts(text, context);
  const [parts] = possibleParts;
  if (!parts?.month || parts.year < MIN_EXPIRY_YEAR) return { cause: 'invalidPurchaseDate' };
  if (!parts.day && POSSIBLE_DAY_AND_MONTH.test(text)) return { cause: 'invalidPurchaseDate' };

  const value = formatDateParts(parts);
  if (possibleParts.some((other) => formatDateParts(other) !== value)) {
    return createAmbiguityFailure(possibleParts);
  }
  if (value > getCalendarDate(context.now)) return { cause: 'futurePurchaseDate' };
  return parts.day ? { value } : { value, assumption: 'defaultPurchaseDay' };
}
