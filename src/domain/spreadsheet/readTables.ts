import Papa from 'papaparse';

import { MAX_ROLL_COUNT, MAX_SPREADSHEET_BYTES } from '../limits';
import type { FileError } from './importTypes';
import { getCell, listRecognizedIndexes, parseHeader, type Header } from './parseHeader';
import { unescapeText } from './textEscaping';

const DELIMITERS = [',', ';', '\t', '|', '，'];
const HEADER_SEARCH_ROW_COUNT = 50;
const MAX_HEADER_CELL_COUNT = 16_384;
const CONTROL_CHARACTERS = /[^\P{Cc}\t\n]|[\u200b\ufeff]/gu;
const SPACE_BEFORE_QUOTED_CELL = /([,;]) +"(?!")/g;
/** Copied cells are not escaped when only their first words are in quotation marks. */
const PARTLY_QUOTED_CELL = /(?<=^|[\t\n])"[^"\t\n]+" *[^"\s][^\t\n]*/g;

export interface TableRow {
  rowNumber: number;
  cells: string[];
}

export interface Table {
  header: Header;
  headerRow: TableRow;
  rows: TableRow[];
}

/** The non-empty rows of a file. Each header row starts a table. */
interface Sheet {
  delimiter: string;
  titleRows: TableRow[];
  tables: Table[];
}

function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(CONTROL_CHARACTERS, '')
    .replace(/\u00a0/g, ' ');
}

function quoteCell(cell: string): string {
  return Papa.unparse([[cell]], { quotes: true });
}

function parseRecords(text: string, delimiter: string, preview = 0): Papa.ParseResult<string[]> {
  const csv =
    delimiter === '\t'
      ? text.replace(PARTLY_QUOTED_CELL, quoteCell)
      : text.replace(SPACE_BEFORE_QUOTED_CELL, '$1"');
  return Papa.parse<string[]>(csv, { delimiter, newline: '\n', preview });
}

function countRecognizedColumns(cells: readonly string[]): number {
  const header = cells.length <= MAX_HEADER_CELL_COUNT ? parseHeader(cells) : null;
  return header ? listRecognizedIndexes(header).length : 0;
}

/**
 * Finds the delimiter that yields the best header. Papa's own detection compares row lengths, which
 * title rows and decimal commas mislead.
 */
function detectLayout(text: string): { delimiter: string; columnCount: number } | undefined {
  // The comma also serves a file with one column.
  const delimiters = DELIMITERS.filter(
    (delimiter) => delimiter === ',' || text.includes(delimiter),
  );
  return delimiters
    .flatMap((delimiter) =>
      parseRecords(text, delimiter, HEADER_SEARCH_ROW_COUNT).data.map((cells) => ({
        delimiter,
        columnCount: countRecognizedColumns(cells),
        cellCount: cells.length,
      })),
    )
    .filter(({ columnCount }) => columnCount > 0)
    .sort((left, right) => right.columnCount - left.columnCount || right.cellCount - left.cellCount)
    .at(0);
}

/** Whether `cells` repeat the name header of `table`, or are the second row of its header. */
function canReplaceHeader(cells: readonly string[], { header, rows }: Table): boolean {
  if (cells.includes(getCell(header.cells, header, 'name'))) return true;
  return rows.length === 0 && countRecognizedColumns(cells) >= listRecognizedIndexes(header).length;
}

function splitIntoTables(rows: TableRow[], minColumnCount: number): Omit<Sheet, 'delimiter'> {
  const titleRows: TableRow[] = [];
  const tables: Table[] = [];
  for (const row of rows) {
    const table = tables.at(-1);
    const isHeader =
      (!table || canReplaceHeader(row.cells, table)) &&
      countRecognizedColumns(row.cells) >= minColumnCount;
    const header = isHeader ? parseHeader(row.cells) : null;
    if (header) tables.push({ header, headerRow: row, rows: [] });
    else (table?.rows ?? titleRows).push(row);
  }
  return { titleRows, tables };
}

export function readTables(fileText: string): Sheet | FileError {
  if (fileText.length > MAX_SPREADSHEET_BYTES) return { cause: 'tooLarge' };
  const text = normalizeText(fileText).trimEnd();
  if (text === '') return { cause: 'empty' };

  const layout = detectLayout(text);
  if (!layout) return { cause: 'noHeader' };

  const { data, errors } = parseRecords(text, layout.delimiter);
  // After a quoting error the row boundaries are unknown, so no row is reliable.
  if (errors[0]) return { cause: 'unclosedQuote', rowNumber: (errors[0].row ?? 0) + 1 };

  const rows: TableRow[] = [];
  for (const [index, record] of data.entries()) {
    const cells = record.map((cell) => unescapeText(cell.trim()));
    if (cells.some(Boolean)) rows.push({ rowNumber: index + 1, cells });
    if (rows.length > MAX_ROLL_COUNT + HEADER_SEARCH_ROW_COUNT) return { cause: 'tooManyRows' };
  }

  // A lone "Film" is a title, unless the file has no better header.
  const { titleRows, tables } = splitIntoTables(rows, Math.min(layout.columnCount, 2));
  if (tables.every((table) => table.rows.length === 0)) return { cause: 'noRows' };
  return { delimiter: layout.delimiter, titleRows, tables };
}
