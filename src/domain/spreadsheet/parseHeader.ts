import { foldText, normalizeSearchText } from '../../utils/text';
import type { FilmFormat } from '../formats';
import { MAX_NAME_LENGTH } from '../limits';
import { findCurrencySign } from './cells/currencySigns';
import {
  HEADER_NAMES_BY_FIELD,
  REMAINING_QUANTITY_NAMES,
  USAGE_HEADER_NAMES,
  type ColumnField,
} from './columnNames';

export interface Header {
  cells: readonly string[];
  indexByField: Partial<Record<ColumnField, number>>;
  usageIndexes: number[];
  /** The format that the quantity column counts, in a file with one column per format. */
  quantityFormat?: FilmFormat;
}

const FIELD_ENTRIES = Object.entries(HEADER_NAMES_BY_FIELD) as [ColumnField, string[]][];

/** A remark such as "(MM/YYYY)", unless it changes the meaning, as in "Price (total)". */
const REMARK = /[([](?![^)\]]*(?:total|pack|per box|frame|shot|dev|总|盒))[^)\]]*[)\]]/g;
const DATE_FORMAT = /\b[dmy]{2,4}(?:\W[dmy]{2,4})+\b/;
/** In "Price/pcs", the part after the slash is a unit and not a synonym. */
const PER_UNIT = /\/ ?(?:pcs?|stk|stuck|rolle|卷)\.?$/;
const SYNONYM_SEPARATOR = /[/&]| or | and |(?<=[a-z]) ?(?=[一-鿿])|(?<=[一-鿿]) ?(?=[a-z])/;

/** Reduces "Price (USD)" to "price", and a list of synonyms such as "品牌/Brand" to its first. */
export function normalizeHeaderName(cell: string): string {
  if (cell.length > MAX_NAME_LENGTH) return '';
  // "Film #" is a serial number, not a name.
  const text = foldText(cell).replace(REMARK, '').replace(DATE_FORMAT, '').replace(/#$/, 'number');
  const parts = text
    .replace(findCurrencySign(text) ?? '', '')
    .replace(PER_UNIT, '')
    .split(SYNONYM_SEPARATOR)
    .map(normalizeSearchText)
    .filter(Boolean);
  if (parts.length < 2) return parts.join('');

  const knownParts = FIELD_ENTRIES.flatMap(([, names]) =>
    parts.filter((part) => names.includes(part)),
  );
  return parts.every((part) => knownParts.includes(part)) ? (knownParts[0] ?? '') : parts.join('');
}

/** Returns null when no cell is the header of a name column. */
export function parseHeader(cells: readonly string[]): Header | null {
  const cellNames = cells.map(normalizeHeaderName);
  if (!cellNames.some((name) => HEADER_NAMES_BY_FIELD.name.includes(name))) return null;

  const unclaimedNames = new Set(cellNames);
  const indexByField: Header['indexByField'] = {};
  for (const [field, names] of FIELD_ENTRIES) {
    const name = names.find((candidate) => unclaimedNames.has(candidate));
    if (name === undefined) continue;
    indexByField[field] = cellNames.indexOf(name);
    unclaimedNames.delete(name);
  }

  const hasRemainingQuantity = cellNames.some((name) => REMAINING_QUANTITY_NAMES.includes(name));
  const usageIndexes = cellNames.flatMap((name, index) =>
    !hasRemainingQuantity && USAGE_HEADER_NAMES.includes(name) ? [index] : [],
  );
  return { cells, indexByField, usageIndexes };
}

export function listRecognizedIndexes(header: Header): number[] {
  return [...Object.values(header.indexByField), ...header.usageIndexes];
}

/** Returns the cell of `field` among `cells`, or "" when `header` has no such column. */
export function getCell(cells: readonly string[], header: Header, field: ColumnField): string {
  const index = header.indexByField[field];
  return index === undefined ? '' : (cells[index] ?? '');
}

function getColumnLetters(index: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
  return index < 26 ? letter : getColumnLetters(Math.floor(index / 26) - 1) + letter;
}

export function getColumnLabel(header: Header, index: number): string {
  return header.cells[index] || getColumnLetters(index);
}
