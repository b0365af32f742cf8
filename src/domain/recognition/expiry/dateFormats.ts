import { replaceLookalikes } from '../misreads';
import { parseMisreadMonthName, parseMonthName, parseRomanMonth } from './monthNames';

/**
 * What a match needs to count as a date: nothing, a line without other words, or an expiry label.
 * The more a format resembles a batch number or a carton code, the more it needs.
 */
type RequiredContext = 'none' | 'ownLine' | 'label';

export interface DateFormat {
  /** Has the named groups `year` and `month`. */
  pattern: RegExp;
  requiredContext: RequiredContext;
  parseMonth: (text: string) => number | null;
}

const ZERO = '[0oq]';
const ONE = '[1il|!]';
const TWO = '[2z]';
const DIGIT = '[\\doil|!zsb]';
// "II" is a misread 11 only before a year from 2000; on older boxes it is the Roman 2.
const RECENT_YEAR_START = `\\W{1,3}${TWO}${ZERO}`;
const MONTH_DIGITS = `(?!ii(?!${RECENT_YEAR_START}))(?:${ZERO}${DIGIT}|${ONE}(?:${ZERO}|${ONE}|${TWO}))`;

const YEAR = `(?<year>(?:${ONE}9|${TWO}${ZERO})${DIGIT}{2})`;
// "04/20" may be the start of "04/2027".
const SHORT_YEAR = '(?!19|20)(?<year>\\d\\d)';
const SHORT_YEAR_ABOVE_12 = `(?!0|1[0-2])${SHORT_YEAR}`;
const MONTH = `(?<month>${MONTH_DIGITS}|[1-9])`;
const PADDED_MONTH = `(?<month>${MONTH_DIGITS})`;
const MONTH_NAME = '(?<month>[a-z]{3,10})';
const DAY = '(?:[0-2]?\\d|3[01])';
const DAY_ABOVE_12 = '(?:1[3-9]|2\\d|3[01])';
const SEPARATOR = ' ?[-/.] ?';
const NAME_SEPARATOR = "[-/.,' ]{0,3}";

// A date neither starts nor ends inside a word or a longer number.
const OUTSIDE_WORD = '(?!(?<=[a-z])[a-z])';
const START = `(?<!\\d[-/.]?)${OUTSIDE_WORD}`;
const END = `(?![-/.]?\\d|°)${OUTSIDE_WORD}`;

export function parseDigits(text: string): number {
  return Number(replaceLookalikes(text));
}

/** No month starts with 4 or 7, and both are common misreads of 1. */
function parseMonthWithMisreadOne(text: string): number {
  return Number(`1${text.slice(1)}`);
}

function defineFormat(
  source: string,
  requiredContext: RequiredContext,
  parseMonth: DateFormat['parseMonth'] = parseDigits,
): DateFormat {
  return { pattern: new RegExp(START + source + END, 'g'), requiredContext, parseMonth };
}

/** Where the matches of two formats overlap, the earlier format applies. */
export const DATE_FORMATS: readonly DateFormat[] = [
  // 2027年9月
  defineFormat(`${YEAR} ?年 ?${MONTH}`, 'none'),
  // 2027-09-30, 05.09.2027, 30/09/2027, 09/30/2027. Unlabelled, these are usually production dates.
  defineFormat(`${YEAR}${SEPARATOR}${MONTH}${SEPARATOR}${DAY}`, 'label'),
  defineFormat(`${DAY}\\. ?${MONTH}\\. ?${YEAR}`, 'label'),
  defineFormat(`${DAY_ABOVE_12}[-/]${MONTH}[-/]${YEAR}`, 'label'),
  defineFormat(`${MONTH}[-/]${DAY_ABOVE_12}[-/]${YEAR}`, 'label'),
  // 03/2027, 10. 2023, 7/2027, 2025.09, 2007-4; but "1/2000" is a shutter speed.
  defineFormat(`${PADDED_MONTH}${SEPARATOR}${YEAR}`, 'none'),
  defineFormat(`(?!1/2000)${MONTH}[-/.]${YEAR}`, 'none'),
  defineFormat(`${YEAR}${SEPARATOR}${PADDED_MONTH}`, 'none'),
  defineFormat(`${YEAR}[-/.]${MONTH}`, 'none'),
  defineFormat(`${YEAR}${SEPARATOR}${MONTH}`, 'ownLine'),
  // 12/2026 misread as 42/2026 or 1272026; but 0112026 may be a misread D112026.
  defineFormat(`(?<month>[47][0-2])/${YEAR}`, 'ownLine', parseMonthWithMisreadOne),
  defineFormat(`(?!011)${PADDED_MONTH}(?:${ONE}|7)${YEAR}`, 'ownLine'),
  // JUN 2012, 2012 JUN, SEF 1978
  defineFormat(`${MONTH_NAME}${NAME_SEPARATOR}${YEAR}`, 'none', parseMonthName),
  defineFormat(`${YEAR}${NAME_SEPARATOR}${MONTH_NAME}`, 'ownLine', parseMonthName),
  defineFormat(`(?<month>\\w{3})${NAME_SEPARATOR}${YEAR}`, 'ownLine', parseMisreadMonthName),
  // 04 2026, 2027 09
  defineFormat(`(?=.?\\d)${PADDED_MONTH}[ ,:] ?${YEAR}`, 'ownLine'),
  defineFormat(`${YEAR}[ ,:] ?(?=.?\\d)${PADDED_MONTH}`, 'ownLine'),
  // D112026, Kodak's stamp
  defineFormat(`d${PADDED_MONTH}${YEAR}`, 'none'),
  // JUN 30 2012, 30-JUN-2012, JUN above 2012, XII-1991
  defineFormat(`${MONTH_NAME}\\.? ${DAY},? ${YEAR}`, 'label', parseMonthName),
  defineFormat(`${DAY}[-/.]${MONTH_NAME}[-/.]${YEAR}`, 'label', parseMonthName),
  defineFormat(`${MONTH_NAME}\\.?\\n${YEAR}`, 'label', parseMonthName),
  defineFormat(
    `(?!ii${RECENT_YEAR_START})(?<month>[ivx]{1,4})${NAME_SEPARATOR}${YEAR}`,
    'label',
    parseRomanMonth,
  ),
  // 20270930, 20247, 2024 7, 112026, 1/2000
  defineFormat(`${YEAR}${PADDED_MONTH}[0-3]\\d`, 'label'),
  defineFormat(`${YEAR} ?${MONTH}`, 'label'),
  defineFormat(`${MONTH}(?:${SEPARATOR}| )?${YEAR}`, 'label'),
  // SEP 78, 09/91, 09.91, 91-09
  defineFormat(`${MONTH_NAME}${NAME_SEPARATOR}${SHORT_YEAR}`, 'label', parseMonthName),
  defineFormat(`${PADDED_MONTH} ?/ ?${SHORT_YEAR}`, 'label'),
  defineFormat(`${PADDED_MONTH}[-.] ?${SHORT_YEAR_ABOVE_12}`, 'label'),
  defineFormat(`${SHORT_YEAR_ABOVE_12}[-.年] ?${PADDED_MONTH}`, 'label'),
];
