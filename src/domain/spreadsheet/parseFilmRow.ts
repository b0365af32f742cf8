import { joinFacts } from '../../utils/text';
import { FILM_FORMATS, type FilmFormat } from '../formats';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../limits';
import { parseFilmFormat } from '../recognition/parseFilmFormat';
import { findCurrencySign, normalizeCurrencySign } from './cells/currencySigns';
import { parseExpiryCell, parsePurchaseDateCell } from './cells/dateCells';
import {
  isNegative,
  isUnknownValue,
  parseFormatCell,
  parseStageCell,
  parseUsageCell,
} from './cells/keywordCells';
import { parseIsoCell, parsePriceCell, parseQuantityCell } from './cells/numberCells';
import type { Conventions } from './detectConventions';
import type { CellError, FilmRow, SkippedRow } from './importTypes';
import { isHeadingRow, isTotalRow } from './nonFilmRows';
import { getCell, type Header } from './parseHeader';
import type { TableRow } from './readTables';
import { RowReader } from './RowReader';
import type { StockMatcher } from './stocks/createStockMatcher';

export interface RowContext extends Conventions {
  now: Date;
  matchStock: StockMatcher;
  /** The format of the last heading that names one. */
  sectionFormat: FilmFormat | null;
}

export type RowResult =
  { row: FilmRow } | { errors: CellError[] } | { skipReason: SkippedRow['reason'] };

interface OptionalValues extends Pick<FilmRow, 'unitPriceCents' | 'purchasedAt' | 'expiry'> {
  iso: number | null;
}

/** Returns the index of a cell that an unquoted delimiter, as in 12,50, has split off; else -1. */
function findExtraCellIndex(cells: readonly string[], header: Header): number {
  if (cells.length <= header.cells.length) return -1;
  const { price: priceIndex, ...otherIndexes } = header.indexByField;
  const numberIndexes = [otherIndexes.quantity, otherIndexes.iso, otherIndexes.format];
  return cells.findIndex((cell, index) => {
    const isPriceFraction =
      index - 1 === priceIndex &&
      !numberIndexes.includes(index) &&
      /^\d{1,3}(?:\.\d\d)?$/.test(cell);
    return isPriceFraction || (index >= header.cells.length && cell !== '');
  });
}

function isPastStock(reader: RowReader, header: Header, now: Date): boolean {
  return (
    isNegative(reader.getText('availability')) ||
    reader.readValue('stage', parseStageCell) ||
    header.usageIndexes.some((index) =>
      reader.readValue(index, (text) => parseUsageCell(text, now)),
    )
  );
}

function readName(reader: RowReader, field: 'brand' | 'name'): string {
  const name = reader.getText(field).replace(/\s+/g, ' ');
  if (name.length > MAX_NAME_LENGTH) reader.reportError(field, { cause: 'nameTooLong' });
  return name.slice(0, MAX_NAME_LENGTH);
}

function readNote(reader: RowReader): string {
  const note = joinFacts([reader.getText('storage'), reader.getText('note')]);
  if (note.length > MAX_NOTE_LENGTH) {
    reader.reportError(reader.getText('note') ? 'note' : 'storage', { cause: 'noteTooLong' });
  }
  return note;
}

function readOptionalValues(
  reader: RowReader,
  header: Header,
  context: RowContext,
): OptionalValues {
  const declaredSign =
    normalizeCurrencySign(reader.getText('currency')) ||
    findCurrencySign(getCell(header.cells, header, 'price'));
  return {
    iso: reader.readValue('iso', parseIsoCell),
    unitPriceCents: reader.readValue('price', (text) =>
      parsePriceCell(text, { ...context, declaredSign }),
    ),
    purchasedAt: reader.readValue('purchasedAt', (text) => parsePurchaseDateCell(text, context)),
    expiry: reader.readValue('expiry', (text) => parseExpiryCell(text, context)),
  };
}

export function getDefaultFormat(stock: { formats: readonly FilmFormat[] } | null): FilmFormat {
  return stock?.formats[0] ?? FILM_FORMATS[0];
}

export function parseFilmRow(tableRow: TableRow, header: Header, context: RowContext): RowResult {
  const { rowNumber, cells } = tableRow;
  const reader = new RowReader(tableRow, header);
  if (isTotalRow(cells, reader.getText('name'))) return { skipReason: 'total' };
  if (isHeadingRow(cells)) return { skipReason: 'title' };

  const extraCellIndex = findExtraCellIndex(cells, header);
  if (extraCellIndex !== -1) {
    reader.reportError(extraCellIndex, { cause: 'extraCells' });
    return { errors: reader.errors };
  }

  if (isPastStock(reader, header, context.now)) return { skipReason: 'notInStock' };
  const quantity = reader.readValue('quantity', (text) =>
    parseQuantityCell(text, context.decimalMark),
  );
  if (quantity === 0) return { skipReason: 'zeroQuantity' };

  // A separate reader, because a row can be imported without these values.
  const optionalReader = new RowReader(tableRow, header);
  const { iso, ...purchaseValues } = readOptionalValues(optionalReader, header, context);
  const brand = readName(reader, 'brand');
  const film = { brand: isUnknownValue(brand) ? '' : brand, model: readName(reader, 'name'), iso };
  const cellFormat = header.quantityFormat ?? reader.readValue('format', parseFormatCell);
  const statedFormat = cellFormat ?? parseFilmFormat([film.model]);
  const note = readNote(reader);
  const { stock, assumption } = context.matchStock(film, statedFormat ?? context.sectionFormat);
  if (film.model === '' && !stock) reader.reportError('name', { cause: 'missingName' });
  if (reader.errors.length > 0) return { errors: [...reader.errors, ...optionalReader.errors] };

  const defaultFormat = getDefaultFormat(stock);
  const sectionFormat = (stock?.formats ?? FILM_FORMATS).find(
    (item) => item === context.sectionFormat,
  );
  const format = statedFormat ?? sectionFormat ?? defaultFormat;
  const assumptions = [...optionalReader.assumptions];
  if (assumption) assumptions.unshift(assumption);
  if (quantity === null) assumptions.push('defaultQuantity');
  if (cellFormat === null && format === defaultFormat) assumptions.push('defaultFormat');
  return {
    row: {
      rowNumber,
      film,
      stockId: stock?.id ?? null,
      quantity: quantity ?? 1,
      format,
      ...purchaseValues,
      note,
      assumptions,
      omittedCells: optionalReader.errors,
    },
  };
}
