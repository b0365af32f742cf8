import { foldText, splitWords } from '../../utils/text';
import type { FilmFormat } from '../formats';
import { parseFormatCell } from './cells/keywordCells';

const TOTAL_LABEL =
  /^(?:(?:grand |sub-?)?totals?|sum|summe|gesamt)(?: (?:rolls|films?|stock|value|cost|35mm|135|120))?\s*(?::.*)?$|^(?:合计|总计|小计|总数|共计|合計|總計)/;

const COMMENT = /^(?:#|\*|\/\/|(?:last )?updated\b)|:(?: |$)/;

const CATEGORY_WORDS = new Set(
  `color colour negative negatives neg slide slides reversal black and white b w bw instant cine
  motion picture film films medium large format sheet 35mm 135 120 4x5 c 41 c41 e 6 e6 fridge freezer
  kleinbild mittelformat rollfilm planfilm
  kodak fuji fujifilm ilford 彩色 彩色负片 彩负 黑白 反转片 电影卷 冰箱 柯达 富士`.split(/\s+/),
);

function isCategory(text: string): boolean {
  return splitWords(text).every((word) => CATEGORY_WORDS.has(word));
}

/** A total's label is in the name column, or anywhere in a row without a `name`. */
export function isTotalRow(cells: readonly string[], name: string): boolean {
  return (/\p{L}/u.test(name) ? [name] : cells).some((cell) => TOTAL_LABEL.test(foldText(cell)));
}

/** Whether the row has only symbols, a comment, or a heading such as "Black & white". */
export function isHeadingRow(cells: readonly string[]): boolean {
  const [text = '', otherText] = cells.filter((cell) => /[\p{L}\p{N}]/u.test(cell));
  if (otherText !== undefined) return false;
  return COMMENT.test(foldText(text)) || isCategory(text);
}

/** Returns the format of a heading such as "Medium format"; null for any other title or comment. */
export function parseHeadingFormat(cells: readonly string[]): FilmFormat | null {
  const text = cells.join(' ').trim();
  if (!isCategory(text)) return null;
  const result = parseFormatCell(text);
  return 'value' in result ? result.value : null;
}
