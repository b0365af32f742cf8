import type { FilmFormat } from '../formats';
import { joinFoldedLines } from './joinFoldedLines';

/** A speed before the size, as in "Portra 400 120", does not make the size part of a code. */
const SPEED_ENDING = '00|125|160|250|320';

/** Matches `size` unless it is part of a code ("CAT 120 4567") or a quantity ("120 ml"). */
function buildSizePattern(size: string): RegExp {
  const before = `(?<![a-z\\d]|\\d[-/.]|\\d{3}(?<!${SPEED_ENDING}) |\\b(?:iso|asa|cat|no)\\.? )`;
  const after = '(?!\\d|[-/.]\\d| \\d{3}[ \\d]| ?(?:°|%|(?:mm|ml|m|g|ft|sec|min)\\b))';
  return new RegExp(before + size + after);
}

const FORMAT_PATTERNS: readonly [FilmFormat, RegExp][] = [
  ['135', buildSizePattern('135')],
  ['135', /(?<!\d)(?:[1il]35 ?[-/x] ?(?:12|20|24|27|36)|(?:24|36) ?[-/] ?135)(?!\d)/],
  ['135', /(?<![\d.,])(?:35 ?mm|24 ?(?:mm ?)?[x×] ?36(?!\d))/],
  ['120', buildSizePattern('120')],
  ['110', buildSizePattern('110')],
  ['instax', /[il1]nstax|チェキ/],
  ['sheet', /(?<![\w.,])(?:4 ?"? ?[x×] ?5|5 ?"? ?[x×] ?7|8 ?"? ?[x×] ?10|9 ?[x×] ?12)(?![.,]?\d)/],
  ['sheet', /sheet film|planfilm|页片/],
  ['other', /\b(?:i-type|sx-70|super 8|advanced photo system)\b/],
  ['other', /\b(?:126|127|220|620) (?:roll ?)?film/],
];

/** Returns the format in the recognized `lines` of a film box; null when absent or conflicting. */
export function parseFilmFormat(lines: readonly string[]): FilmFormat | null {
  const text = joinFoldedLines(lines);
  const [format, ...otherFormats] = FORMAT_PATTERNS.filter(([, pattern]) => pattern.test(text)).map(
    ([matchedFormat]) => matchedFormat,
  );
  return format && otherFormats.every((other) => other === format) ? format : null;
}
