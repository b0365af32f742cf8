import { groupBy } from '../../utils/collections';
import type { StockSummary } from '../rolls/summarizeStock';
import type { ReviewRow } from './importReview';
import { isCellError, type CellError, type FilmCsvResult, type SkippedRow } from './importTypes';

export type ReviewSectionName = ReviewRow['status'] | 'skipped';

/** `key` is unique, whereas a row with several count columns has one entry for each. */
export type ReviewEntry = { key: string; rowNumber: number } & (
  | { type: 'film'; row: ReviewRow }
  | { type: 'errors'; errors: [CellError, ...CellError[]] }
  | { type: 'skipped'; row: SkippedRow }
);

export interface ReviewSection {
  name: ReviewSectionName;
  entries: ReviewEntry[];
}

/** Returns the non-empty sections, those that need the user's attention first. */
export function buildReviewSections(
  rows: readonly ReviewRow[],
  { errors, skippedRows }: FilmCsvResult,
): ReviewSection[] {
  const listFilmEntries = (name: ReviewRow['status']): ReviewEntry[] =>
    rows
      .filter(({ status }) => status === name)
      .map((row, index) => ({
        type: 'film',
        key: `${name}:${index}`,
        rowNumber: row.source.rowNumber,
        row,
      }));
  const errorEntries = [...groupBy(errors.filter(isCellError), (error) => error.rowNumber)].map(
    ([rowNumber, rowErrors]): ReviewEntry => ({
      type: 'errors',
      key: `errors:${rowNumber}`,
      rowNumber,
      errors: rowErrors,
    }),
  );
  const skippedEntries = skippedRows
    .filter(({ reason }) => reason !== 'header')
    .map((row): ReviewEntry => ({
      type: 'skipped',
      key: `skipped:${row.rowNumber}`,
      rowNumber: row.rowNumber,
      row,
    }));

  const invalidEntries = [...errorEntries, ...listFilmEntries('invalid')].sort(
    (left, right) => left.rowNumber - right.rowNumber,
  );

  const sections: ReviewSection[] = [
    { name: 'duplicate', entries: listFilmEntries('duplicate') },
    { name: 'invalid', entries: invalidEntries },
    { name: 'uncertain', entries: listFilmEntries('uncertain') },
    { name: 'ready', entries: listFilmEntries('ready') },
    { name: 'skipped', entries: skippedEntries },
  ];
  return sections.filter(({ entries }) => entries.length > 0);
}

/** Counts the duplicate and invalid rows that are not among `includedRows`. */
export function countExcludedRows(
  sections: readonly ReviewSection[],
  includedRows: readonly ReviewRow[],
): number {
  const filmRowCount = sections
    .filter(({ name }) => name !== 'skipped')
    .reduce((sum, { entries }) => sum + entries.length, 0);
  return filmRowCount - includedRows.length;
}

export function summarizeReviewRows(rows: readonly ReviewRow[]): StockSummary {
  const summary = { rollCount: 0, sheetCount: 0, valueCents: 0 };
  for (const { purchase } of rows) {
    summary[purchase.format === 'sheet' ? 'sheetCount' : 'rollCount'] += purchase.quantity;
    summary.valueCents += purchase.quantity * (purchase.unitPriceCents ?? 0);
  }
  return summary;
}
