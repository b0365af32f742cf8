import { parseMonthName } from '../recognition/expiry/monthNames';

const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;
/** Excel shows up to 11 digits unchanged. */
const SHORT_INTEGER = /^(?:0|[1-9]\d{0,10})$/;
const NUMERIC_TEXT = /^[\p{Sc}(.]?\d[\d\s.,:/%)e+年月日-]*$/iu;
const MONTH_AND_NUMBER = /^(?:\d{1,4}[ /-]?)?([a-z]{3,9})[\d ,/-]*$/i;

/** Whether a spreadsheet would convert `text` to a formula, a number or a date. */
function isConvertedBySpreadsheet(text: string): boolean {
  if (FORMULA_START.test(text)) return true;
  if (NUMERIC_TEXT.test(text)) return !SHORT_INTEGER.test(text);
  const word = MONTH_AND_NUMBER.exec(text)?.[1];
  return word !== undefined && word !== text && parseMonthName(word.toLowerCase()) !== null;
}

function needsEscape(text: string): boolean {
  // Ignoring the text's own leading apostrophes makes `unescapeText` an exact inverse.
  return isConvertedBySpreadsheet(text.replace(/^'+/, ''));
}

/** Prefixes an apostrophe where a spreadsheet would not keep `text` as text: "=A1", "007", "3-4". */
export function escapeText(text: string): string {
  return needsEscape(text) ? `'${text}` : text;
}

export function unescapeText(cell: string): string {
  return cell.startsWith("'") && needsEscape(cell) ? cell.slice(1) : cell;
}
