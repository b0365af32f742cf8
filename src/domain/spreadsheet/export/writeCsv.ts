import Papa from 'papaparse';

import { escapeText } from '../textEscaping';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

/** `getText` yields text that must stay text; `getValue` a number or a date to be converted. */
type CsvColumn<Item> = { header: string } & (
  { getText: (item: Item) => string | null } | { getValue: (item: Item) => string | number | null }
);

export function writeCsv<Item>(
  items: readonly Item[],
  columns: readonly CsvColumn<Item>[],
): string {
  const rows = items.map((item) =>
    columns.map((column) =>
      'getText' in column ? escapeText(column.getText(item) ?? '') : column.getValue(item),
    ),
  );
  const headers = columns.map(({ header }) => header);
  // Excel splits at semicolons in some regions, which could start a formula inside a text.
  const needsQuotes = (cell: unknown): boolean => /[;\t]/.test(String(cell));
  return `${BYTE_ORDER_MARK}${Papa.unparse([headers, ...rows], { quotes: needsQuotes })}\r\n`;
}
