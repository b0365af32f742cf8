import { useMemo, useState } from 'react';

import type { StockSummary } from '../../domain/rolls/summarizeStock';
import {
  buildReviewRows,
  type ReviewRow,
  type StockChoices,
} from '../../domain/spreadsheet/importReview';
import { isCellError, type CellError, type DateOrder } from '../../domain/spreadsheet/importTypes';
import {
  buildReviewSections,
  countExcludedRows,
  summarizeReviewRows,
  type ReviewSection,
} from '../../domain/spreadsheet/reviewSections';
import { useAppSelector } from '../../store/hooks';
import { selectCustomStocks, selectRolls, selectStocksById } from '../../store/selectors';
import type { Spreadsheet } from './useSpreadsheetSource';

interface ReviewOptions {
  dateOrder?: DateOrder;
  omitsInvalidValues?: boolean;
  includesDuplicates?: boolean;
}

export interface SpreadsheetReview {
  sections: ReviewSection[];
  /** The rows that the import adds. */
  includedRows: ReviewRow[];
  summary: StockSummary;
  excludedRowCount: number;
  recoverableRowCount: number;
  ignoredColumns: string[];
  /** The first date whose order the file does not settle. */
  ambiguousDate: CellError | undefined;
  options: ReviewOptions;
  changeOptions: (changes: ReviewOptions) => void;
}

export function useSpreadsheetReview(
  { initialResult, parseWithOptions }: Spreadsheet,
  choices: StockChoices | undefined,
): SpreadsheetReview {
  // A snapshot: with the live rolls, every row would turn into a duplicate as the screen closes.
  const [rolls] = useState(useAppSelector(selectRolls));
  const customStocks = useAppSelector(selectCustomStocks);
  const stocksById = useAppSelector(selectStocksById);
  const [options, setOptions] = useState<ReviewOptions>({});
  const { dateOrder, omitsInvalidValues, includesDuplicates } = options;

  const result = useMemo(
    () =>
      dateOrder || omitsInvalidValues
        ? parseWithOptions({ dateOrder, omitsInvalidValues })
        : initialResult,
    [dateOrder, initialResult, omitsInvalidValues, parseWithOptions],
  );
  const rows = useMemo(
    () => buildReviewRows(result.rows, choices ?? {}, { rolls, customStocks }, stocksById),
    [choices, customStocks, result, rolls, stocksById],
  );
  const sections = useMemo(() => buildReviewSections(rows, result), [result, rows]);
  const includedRows = rows.filter(({ status }) => includesDuplicates || status !== 'duplicate');

  return {
    sections,
    includedRows,
    summary: summarizeReviewRows(includedRows),
    excludedRowCount: countExcludedRows(sections, includedRows),
    recoverableRowCount: result.recoverableRowCount,
    ignoredColumns: result.ignoredColumns,
    ambiguousDate: initialResult.errors.filter(isCellError).find((error) => error.dateCandidates),
    options,
    changeOptions: (changes) => setOptions({ ...options, ...changes }),
  };
}
