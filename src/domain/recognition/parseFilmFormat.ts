import type { FilmFormat } from '../formats';
import { joinFoldedLines } from './joinFoldedLines';

/** Matches `size` unless it is part of a longer code ("CAT 120 4567") or a quantity ("120 ml"). */
function buildSizePattern(size: string): RegExp {
  const before = '(?<![\\d#]|\\d[-/.]|\\d{3} |(?:iso|asa|cat|no\\.?) ?)';
  const after = '(?!\\d|[-/.]\\d| \\d{4}| \\d{3} \\d| ?(?:°|%|(?:mm|ml|m|g|ft|sec|min)\\b))';
  return new RegExp(`${before}(?:${size})${after}`);
}

/** A speed that ends a name, as in "Portra 400 120", which is no part of a code. */
const SPEED_AFTER_NAME = /(?<=[a-z] ?)(?<!cat )(?:[1248]00|125|160|320|1600|3200)(?= )/g;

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
  const text = joinFoldedLines(lines).replace(SPEED_AFTER_NAME, '$&;');
  const [format, ...otherFormats] = FORMAT_PATTERNS.filter(([, pattern]) => pattern.test(text)).map(
    ([matchedFormat]) => matchedFormat,
  );
  return format && otherFormats.every((other) => other === format) ? format : null;
}
