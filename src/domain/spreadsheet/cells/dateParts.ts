import { isExists } from 'date-fns/isExists';

import { foldText } from '../../../utils/text';
import { MAX_EXPIRY_YEARS_AHEAD, MAX_NAME_LENGTH } from '../../limits';
import { parseMonthName } from '../../recognition/expiry/monthNames';
import type { DateOrder } from '../importTypes';

export interface DateParts {
  year: number;
  month?: number;
  day?: number;
  /** Present when the text's shape alone does not give the order. */
  order?: DateOrder;
}

const LABEL =
  /\b(?:exp(?:ires|ired|iry|iration)?|(?:best|use|develop|process) (?:before|by)|of)(?![a-z])|有效期至?|到期|已?过期/g;
const TIME_OF_DAY = /[t ]\d\d?:\d\d.*$/;
const ORDINAL_SUFFIX = /(?<=\d)(?:st|nd|rd|th)\b/g;
const COMPACT_DATE = /^((?:19|20)\d\d)(\d\d)(\d\d)?$/;
const TOKEN = /\d+|[^\d\s.,/'’()年月日号:–-]+/g;

/** A day count from 1982 to 2064, unless it could be a month and a year ("42027"). */
const SERIAL_NUMBER = /^[345](?!20[0-4]\d)\d{4}$/;

/**
 * The possible roles (year, month, day) of a date's tokens, by their shape: Y has four digits,
 * N has one or two, and M is a month name.
 */
const ROLES_BY_SHAPE: Partial<Record<string, string[]>> = {
  Y: ['y'],
  YN: ['ym'],
  YM: ['ym'],
  NY: ['my'],
  MY: ['my'],
  MN: ['my'],
  // Excel shows a typed "10/26" as "26-Oct".
  NM: ['ym'],
  NN: ['my', 'ym'],
  YNN: ['ymd'],
  YMN: ['ymd'],
  NMY: ['dmy'],
  NMN: ['dmy'],
  MNY: ['mdy'],
  MNN: ['mdy'],
  NNY: ['dmy', 'mdy'],
  NNN: ['dmy', 'mdy', 'ymd'],
};

const ORDER_BY_ROLES: Partial<Record<string, DateOrder>> = {
  dmy: 'dayFirst',
  mdy: 'monthFirst',
  ymd: 'yearFirst',
};

function getTokenShape(token: string): string {
  if (/^\d{4}$/.test(token)) return 'Y';
  if (/^\d\d?$/.test(token)) return 'N';
  return parseMonthName(token) === null ? '?' : 'M';
}

function expandYear(token: string, now: Date): number {
  if (token.length === 4) return Number(token);
  const year = 2000 + Number(token);
  return year <= now.getFullYear() + MAX_EXPIRY_YEARS_AHEAD ? year : year - 100;
}

/** Returns null when `tokens` in `roles` are no date. */
function assignRoles(tokens: readonly string[], roles: string, now: Date): DateParts | null {
  const [yearToken = '', monthToken, dayToken] = ['y', 'm', 'd'].map(
    (role) => tokens[roles.indexOf(role)],
  );
  if (yearToken.length < 2) return null;
  const year = expandYear(yearToken, now);
  const month = monthToken ? (parseMonthName(monthToken) ?? Number(monthToken)) : undefined;
  const day = dayToken ? Number(dayToken) : undefined;
  return isExists(year, (month ?? 1) - 1, day ?? 1) ? { year, month, day } : null;
}

function convertSerialNumber(serialNumber: number): DateParts {
  // Spreadsheets count days from 30 December 1899.
  const date = new Date(1899, 11, 30 + serialNumber);
  return { year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() };
}

function listRoles(dateText: string, tokens: readonly string[]): string[] {
  const shape = tokens.map(getTokenShape).join('');
  if (/^\d+ ?年/.test(dateText)) {
    return /^[YN]N{0,2}$/.test(shape) ? ['ymd'.slice(0, tokens.length)] : [];
  }
  // A first number that can be a month is not the year: "11/09" is November 2009.
  return (ROLES_BY_SHAPE[shape] ?? []).filter((roles) => roles !== 'ym' || Number(tokens[0]) > 12);
}

/** Lists every valid interpretation of `text` as a year, a month or a date. */
export function listDateParts(text: string, now: Date): DateParts[] {
  if (text.length > MAX_NAME_LENGTH) return [];
  const dateText = foldText(text)
    .replace(TIME_OF_DAY, '')
    .replace(LABEL, '')
    .replace(ORDINAL_SUFFIX, '')
    .trim()
    .replace(/^(\d{4,})\.0$/, '$1')
    .replace(COMPACT_DATE, '$1-$2-$3');
  if (SERIAL_NUMBER.test(dateText)) return [convertSerialNumber(Number(dateText))];

  const tokens = dateText.match(TOKEN) ?? [];
  const possibleRoles = listRoles(dateText, tokens);
  return possibleRoles.flatMap((roles) => {
    const parts = assignRoles(tokens, roles, now);
    const order = possibleRoles.length > 1 ? ORDER_BY_ROLES[roles] : undefined;
    return parts ? [{ ...parts, order }] : [];
  });
}
