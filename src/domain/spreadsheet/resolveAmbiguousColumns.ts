import { listDateParts } from './cells/dateParts';
import { isAffirmative, isNegative, isUnknownValue, parseFormatCell } from './cells/keywordCells';
import { normalizeHeaderName } from './parseHeader';
import type { Table } from './readTables';

/** These headers stand for a format ("120") or for an emulsion ("B&W"). */
const TYPE_NAMES = ['type', 'filmtype', 'typ', 'filmtyp', '类型', '類型'];
/** These headers stand for a date or for a count of exposures or rolls. */
const DATE_OR_COUNT_NAMES = ['exp', 'bought', 'purchased'];

function isFormat(text: string): boolean {
  return 'value' in parseFormatCell(text);
}

function isCount(text: string): boolean {
  return /^\d{1,3}$/.test(text);
}

function isBoolean(text: string): boolean {
  return isAffirmative(text) || isNegative(text);
}

/** Assigns each column whose header has two meanings according to its values. */
export function resolveAmbiguousColumns(table: Table, now: Date): Table {
  const { header, rows } = table;
  const indexByField = { ...header.indexByField };
  const isDate = (text: string): boolean => listDateParts(text, now).length > 0;

  function hasOnlyValues(index: number, isExpected: (text: string) => boolean): boolean {
    const texts = rows
      .map(({ cells }) => cells[index] ?? '')
      .filter((text) => !isUnknownValue(text));
    return texts.length > 0 && texts.every(isExpected);
  }

  for (const [index, name] of header.cells.map(normalizeHeaderName).entries()) {
    if (index === indexByField.name) continue;

    if (TYPE_NAMES.includes(name) && hasOnlyValues(index, isFormat)) {
      indexByField.format ??= index;
    } else if (name === 'expired' && hasOnlyValues(index, isDate)) {
      indexByField.expiry ??= index;
    } else if (DATE_OR_COUNT_NAMES.includes(name) && hasOnlyValues(index, isCount)) {
      if (index === indexByField.expiry) delete indexByField.expiry;
      if (index === indexByField.purchasedAt) delete indexByField.purchasedAt;
    } else if (name === 'instock' && hasOnlyValues(index, isBoolean)) {
      if (index === indexByField.quantity) delete indexByField.quantity;
      indexByField.availability = index;
    } else if (index === indexByField.availability && !hasOnlyValues(index, isBoolean)) {
      delete indexByField.availability;
    }
  }
  return { ...table, header: { ...header, indexByField } };
}
