import type { FilmFormat } from '../formats';
import { isUnknownValue, parseFormatCell } from './cells/keywordCells';
import { listRecognizedIndexes, type Header } from './parseHeader';

const MIN_FORMAT_COUNT = 2;

/** A column that counts the film of one format, as in the header "Film, 35mm, 120". */
interface FormatColumn {
  index: number;
  format: FilmFormat;
}

export function findFormatColumns(header: Header): FormatColumn[] {
  if (header.indexByField.format !== undefined) return [];
  const recognizedIndexes = listRecognizedIndexes(header);
  const columns = header.cells.flatMap((cell, index): FormatColumn[] => {
    const result = parseFormatCell(cell);
    if (recognizedIndexes.includes(index) || 'cause' in result || result.value === null) return [];
    return [{ index, format: result.value }];
  });
  return columns.length >= MIN_FORMAT_COUNT ? columns : [];
}

/** Returns one header per purchase in `cells`, each with its format column as the quantity. */
export function listPurchaseHeaders(
  header: Header,
  formatColumns: readonly FormatColumn[],
  cells: readonly string[],
): Header[] {
  if (formatColumns.length === 0) return [header];
  return formatColumns
    .filter(({ index }) => cells[index] !== '0' && !isUnknownValue(cells[index] ?? ''))
    .map(({ index, format }) => ({
      ...header,
      indexByField: { ...header.indexByField, quantity: index },
      quantityFormat: format,
    }));
}
