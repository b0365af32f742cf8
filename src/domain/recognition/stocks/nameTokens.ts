import { splitWords } from '../../../utils/text';

const TOKEN = /\d+|[a-z]+|[^\da-z]+/g;
const PRODUCT_NUMBER = /^[5-8]\d{3}$/;

/** Describe most films. */
const DESCRIPTIVE_WORDS = new Set(['color', 'negative', 'eastman', '黑白', '彩色胶卷']);

/** Occur in names, but also in the other text of a box or in the names of many other films. */
const COMMON_WORDS = new Set(
  `action berlin chrome classic creative daylight double dynamic fujicolor grey iii image industrial
  infrared kino kodacolor max mini ortho pan plus premium pro red square super switch tra tri
  tungsten ultra vivid wide`.split(/\s+/),
);

const TOKEN_WEIGHTS = { descriptive: 0.25, common: 1.5, distinctive: 4 };

/** Splits `text` into words, spelling out the symbols that are part of a name. */
export function splitNameWords(text: string): string[] {
  return splitWords(text.replace(/(?<=\w)\+/g, ' plus '));
}

/** Splits a folded `word` between digits, Latin letters and other scripts: "hp5" is "hp", "5". */
export function splitTokens(word: string): string[] {
  return word.match(TOKEN) ?? [];
}

/** Whether `token` occurs by chance in misread text, and so counts only beside its neighbor. */
export function isFragment(token: string): boolean {
  return /^(?:[a-z]{1,2}|iii|\d)$/.test(token);
}

/** Whether `token` alone points to a film: "portra", "tmz", "5207". */
export function isDistinctive(token: string): boolean {
  if (/^\d/.test(token)) return PRODUCT_NUMBER.test(token);
  return !isFragment(token) && !COMMON_WORDS.has(token) && !DESCRIPTIVE_WORDS.has(token);
}

export function getTokenWeight(token: string): number {
  if (DESCRIPTIVE_WORDS.has(token)) return TOKEN_WEIGHTS.descriptive;
  return isDistinctive(token) ? TOKEN_WEIGHTS.distinctive : TOKEN_WEIGHTS.common;
}
