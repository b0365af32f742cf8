import { MAX_NAME_LENGTH } from '../limits';
import { isUnknownValue } from './cells/keywordCells';
import type { ColumnField } from './columnNames';
import type { Assumption, CellError, CellFailure, CellResult } from './importTypes';
import { getCell, getColumnLabel, type Header } from './parseHeader';
import type { TableRow } from './readTables';
import { formatFilmName } from './stocks/customStockNames';

type CellParser<Value> = (text: string) => CellResult<Value>;

/** Reads the cells of one row, and collects their errors and assumptions. */
export class RowReader {
  readonly errors: CellError[] = [];
  readonly assumptions: Assumption[] = [];
  private readonly row: TableRow;
  private readonly header: Header;

  constructor(row: TableRow, header: Header) {
    this.row = row;
    this.header = header;
  }

  getText(field: ColumnField): string {
    return getCell(this.row.cells, this.header, field);
  }

  /** Returns null for a missing, unknown or invalid value. */
  readValue<Value>(column: ColumnField | number, parseCell: CellParser<Value>): Value | null {
    const text = this.getTruncatedText(column);
    // A dash as a quantity can mean zero, so only an empty cell takes the default.
    if (column === 'quantity' ? text === '' : isUnknownValue(text)) return null;

    const result = parseCell(text);
    if ('cause' in result) {
      this.reportError(column, result);
      return null;
    }
    if (result.assumption) this.assumptions.push(result.assumption);
    return result.value;
  }

  reportError(column: ColumnField | number, failure: CellFailure): void {
    const filmText = formatFilmName({ brand: this.getText('brand'), model: this.getText('name') });
    this.errors.push({
      rowNumber: this.row.rowNumber,
      column: getColumnLabel(this.header, this.getIndex(column)),
      text: this.getTruncatedText(column),
      filmText: filmText.slice(0, MAX_NAME_LENGTH),
      ...failure,
    });
  }

  private getIndex(column: ColumnField | number): number {
    return typeof column === 'number' ? column : (this.header.indexByField[column] ?? -1);
  }

  /** Bounds the work of the cell parsers, and the length of a message. */
  private getTruncatedText(column: ColumnField | number): string {
    const text = this.row.cells[this.getIndex(column)] ?? '';
    return text.length > MAX_NAME_LENGTH ? `${text.slice(0, MAX_NAME_LENGTH)}…` : text;
  }
}
