import { rankByFrequency } from '../../utils/collections';
import { findCurrencySign, normalizeCurrencySign } from './cells/currencySigns';
import { listDateParts } from './cells/dateParts';
import { findDecimalMark, type DecimalMark } from './cells/numberCells';
import type { ColumnField } from './columnNames';
import type { DateOrder, FilmCsvOptions } from './importTypes';
import { getCell } from './parseHeader';
import type { Table } from './readTables';

/** What a single cell cannot settle, but the file as a whole can. */
export interface Conventions {
  dateOrders: DateOrder[];
  decimalMark: DecimalMark;
  currency: string | null;
}

const DATE_FIELDS: ColumnField[] = ['purchasedAt', 'expiry'];

const SHORT_ISO_DATE = /^\d\d-\d\d-\d\d$/;

const HEADER_HINTS: [DateOrder, RegExp][] = [
  ['dayFirst', /\bdd?\Wmm?\Wy/i],
  ['monthFirst', /\bmm?\Wdd?\Wy/i],
  ['yearFirst', /\byy\Wmm?\Wd/i],
];

function listCells(tables: readonly Table[], fields: readonly ColumnField[]): string[] {
  return tables.flatMap(({ header, rows }) =>
    fields.flatMap((field) => rows.map((row) => getCell(row.cells, header, field))),
  );
}

/** A header such as "Bought (DD/MM/YYYY)" settles the order, and so does a date like 31/01/2026. */
function detectDateOrders(tables: readonly Table[], now: Date): DateOrder[] {
  const headerText = tables
    .flatMap(({ header }) => DATE_FIELDS.map((field) => getCell(header.cells, header, field)))
    .join(' ');
  const dateTexts = [...new Set(listCells(tables, DATE_FIELDS))];
  // A two-digit year comes first only in Chinese usage ("26.3.14") and in short ISO dates.
  const canStartWithYear =
    /[一-鿿]/.test(headerText) || dateTexts.some((text) => SHORT_ISO_DATE.test(text));
  const usualOrders: DateOrder[] = canStartWithYear
    ? ['dayFirst', 'monthFirst', 'yearFirst']
    : ['dayFirst', 'monthFirst'];

  const provenOrders = new Set(
    HEADER_HINTS.filter(([, hint]) => hint.test(headerText)).map(([order]) => order),
  );
  for (const text of dateTexts) {
    const allParts = listDateParts(text, now);
    const [order, otherOrder] = usualOrders.filter((usualOrder) =>
      allParts.some((parts) => parts.order === usualOrder),
    );
    if (order && !otherOrder) provenOrders.add(order);
  }
  return provenOrders.size === 1 ? [...provenOrders] : usualOrders;
}

function detectDecimalMark(priceTexts: readonly string[], delimiter: string): DecimalMark {
  const [mark, otherMark] = new Set(priceTexts.map(findDecimalMark).filter(Boolean));
  if (mark) return otherMark ? null : mark;
  // Spreadsheets write semicolons where the decimal mark may be a comma.
  return delimiter === ';' ? null : '.';
}

export function detectConventions(
  { tables, delimiter }: { tables: readonly Table[]; delimiter: string },
  now: Date,
  options: FilmCsvOptions,
): Conventions {
  const currency =
    options.currency ??
    rankByFrequency(listCells(tables, ['price', 'currency']).map(findCurrencySign))[0];
  return {
    dateOrders: options.dateOrder ? [options.dateOrder] : detectDateOrders(tables, now),
    decimalMark: detectDecimalMark([...new Set(listCells(tables, ['price']))], delimiter),
    currency: currency === undefined ? null : normalizeCurrencySign(currency),
  };
}
