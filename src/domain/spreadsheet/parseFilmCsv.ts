import type { FilmStock } from '../../catalog/types';
import { joinFacts } from '../../utils/text';
import { MAX_NAME_LENGTH } from '../limits';
import { detectConventions } from './detectConventions';
import { findFormatColumns, listPurchaseHeaders } from './formatColumns';
import type { FilmCsvOptions, FilmCsvResult, SkippedRow } from './importTypes';
import { parseHeadingFormat } from './nonFilmRows';
import { parseFilmRow, type RowContext, type RowResult } from './parseFilmRow';
import { getColumnLabel, listRecognizedIndexes } from './parseHeader';
import { readTables, type Table, type TableRow } from './readTables';
import { resolveAmbiguousColumns } from './resolveAmbiguousColumns';
import { createStockMatcher } from './stocks/createStockMatcher';

function createSkippedRow(row: TableRow, reason: SkippedRow['reason']): SkippedRow {
  return { rowNumber: row.rowNumber, reason, text: joinFacts(row.cells).slice(0, MAX_NAME_LENGTH) };
}

/** Lists the unrecognized columns that have a header or a value. */
function listIgnoredColumns({ header, headerRow, rows }: Table): string[] {
  const filledIndexes = new Set<number>();
  for (const { cells } of [headerRow, ...rows]) {
    cells.forEach((cell, index) => {
      if (cell !== '' && index < header.cells.length) filledIndexes.add(index);
    });
  }
  for (const index of listRecognizedIndexes(header)) filledIndexes.delete(index);
  for (const { index } of findFormatColumns(header)) filledIndexes.delete(index);
  return [...filledIndexes].map((index) => getColumnLabel(header, index));
}

/** A row is parsed once per count column, which repeats the errors of its other cells. */
function deduplicateErrors(errors: FilmCsvResult['errors']): FilmCsvResult['errors'] {
  return [...new Map(errors.map((error) => [JSON.stringify(error), error])).values()];
}

/** Parses a CSV or TSV film inventory, and matches its rows against `stocks`. Never throws. */
export function parseFilmCsv(
  text: string,
  stocks: readonly FilmStock[],
  now: Date,
  options: FilmCsvOptions = {},
): FilmCsvResult {
  const result: FilmCsvResult = {
    rows: [],
    errors: [],
    skippedRows: [],
    ignoredColumns: [],
    recoverableRowCount: 0,
  };
  const sheet = readTables(text);
  if ('cause' in sheet) return { ...result, errors: [sheet] };

  const tables = sheet.tables.map((table) => resolveAmbiguousColumns(table, now));
  const context: RowContext = {
    ...detectConventions({ ...sheet, tables }, now, options),
    now,
    matchStock: createStockMatcher(stocks),
    sectionFormat: parseHeadingFormat(sheet.titleRows.at(-1)?.cells ?? []),
  };
  result.ignoredColumns = [...new Set(tables.flatMap(listIgnoredColumns))];
  result.skippedRows = sheet.titleRows.map((row) => createSkippedRow(row, 'title'));

  function addRowResult(tableRow: TableRow, rowResult: RowResult): void {
    if ('skipReason' in rowResult) {
      const isAlreadyListed = result.skippedRows.at(-1)?.rowNumber === tableRow.rowNumber;
      if (isAlreadyListed) return;
      result.skippedRows.push(createSkippedRow(tableRow, rowResult.skipReason));
      if (rowResult.skipReason === 'title') {
        context.sectionFormat = parseHeadingFormat(tableRow.cells) ?? context.sectionFormat;
      }
    } else if ('errors' in rowResult) {
      result.errors.push(...rowResult.errors);
    } else {
      const { row } = rowResult;
      if (row.omittedCells.length > 0) result.recoverableRowCount += 1;
      if (row.omittedCells.length === 0 || options.omitsInvalidValues) result.rows.push(row);
      else result.errors.push(...row.omittedCells);
    }
  }

  for (const { header, headerRow, rows } of tables) {
    const formatColumns = findFormatColumns(header);
    addRowResult(headerRow, { skipReason: 'header' });
    for (const tableRow of rows) {
      const purchaseHeaders = listPurchaseHeaders(header, formatColumns, tableRow.cells);
      if (purchaseHeaders.length === 0) addRowResult(tableRow, { skipReason: 'zeroQuantity' });
      for (const purchaseHeader of purchaseHeaders) {
        addRowResult(tableRow, parseFilmRow(tableRow, purchaseHeader, context));
      }
    }
  }
  return { ...result, errors: deduplicateErrors(result.errors) };
}
