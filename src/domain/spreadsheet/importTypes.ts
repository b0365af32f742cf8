import type { RollPurchase } from '../rolls/rollForms';

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

/** The calendar date that a text such as "03/04/2026" has in `order`. */
export interface DateCandidate {
  order: DateOrder;
  date: string;
}

/** A film as the file names it. */
export interface FilmName {
  brand: string;
  model: string;
  iso: number | null;
}

/** A value that the file does not state exactly. The review shows each one. */
export type Assumption =
  | 'partialName'
  | 'ambiguousName'
  | 'differentIso'
  | 'defaultQuantity'
  | 'defaultFormat'
  | 'roundedPrice'
  | 'defaultPurchaseDay';

export type CellErrorCause =
  | 'missingName'
  | 'nameTooLong'
  | 'noteTooLong'
  | 'extraCells'
  | 'invalidIso'
  | 'invalidFormat'
  | 'invalidQuantity'
  | 'invalidStage'
  | 'invalidPrice'
  | 'ambiguousNumber'
  | 'otherCurrency'
  | 'invalidExpiry'
  | 'expiryOutOfRange'
  | 'invalidPurchaseDate'
  | 'futurePurchaseDate'
  | 'ambiguousDate'
  | 'ambiguousMonth';

export interface CellFailure {
  cause: CellErrorCause;
  /** Present when `cause` is `ambiguousDate`. */
  dateCandidates?: DateCandidate[];
}

export type CellResult<Value> = { value: Value; assumption?: Assumption } | CellFailure;

export interface CellError extends CellFailure {
  /** Counts from 1 and includes empty rows, as in a spreadsheet. */
  rowNumber: number;
  /** The column's header, or its letter when it has none. */
  column: string;
  text: string;
  /** The row's brand and name. */
  filmText: string;
}

/** The reason why no row of a file was read. */
export type FileError =
  | { cause: 'empty' | 'tooLarge' | 'workbook' | 'notUtf8' | 'noHeader' | 'noRows' | 'tooManyRows' }
  | { cause: 'unclosedQuote'; rowNumber: number };

export interface FilmRow extends Omit<RollPurchase, 'stockId'> {
  rowNumber: number;
  film: FilmName;
  /** Null for a film outside the catalog. */
  stockId: string | null;
  assumptions: Assumption[];
  /** The cells that `omitsInvalidValues` left out. */
  omittedCells: CellError[];
}

export interface SkippedRow {
  rowNumber: number;
  reason: 'header' | 'title' | 'total' | 'zeroQuantity' | 'notInStock';
  text: string;
}

/**
 * Each non-empty row is in exactly one of `rows`, `errors` and `skippedRows`. With one count column
 * per format, this applies to each count.
 */
export interface FilmCsvResult {
  rows: FilmRow[];
  /** One file error, or one cell error for each cell that keeps its row out of `rows`. */
  errors: (FileError | CellError)[];
  skippedRows: SkippedRow[];
  ignoredColumns: string[];
  /** The number of rows that `omitsInvalidValues` moves from `errors` to `rows`. */
  recoverableRowCount: number;
}

export interface FilmCsvOptions {
  /** The collection's currency; by default the most frequent one in the file. */
  currency?: string;
  /** The order of the dates that the file does not settle. */
  dateOrder?: DateOrder;
  /** Accepts a row without its invalid ISO, price, purchase date or expiry. */
  omitsInvalidValues?: boolean;
}

export function isCellError(error: FileError | CellError): error is CellError {
  return 'column' in error;
}
