import { splitWords } from '../../../utils/text';

const TOKEN = /\d+|[a-z]+|[^\da-z]+/g;
const PRODUCT_NUMBER = /^[5-8]\d{3}$/;

const NAME_SYMBOL = /\b\+|\b&\b|\|\||[£€$](?=\d)/g;
const TEXT_BY_SYMBOL: Record<string, string> = {
  '+': ' plus ',
  '&': '',
  '||': 'ii',
  '£': 'e',
  '€': 'e',
  $: 's',
};

/** Words that describe most films. */
const DESCRIPTIVE_WORDS = new Set(['bw', 'color', 'negative', 'eastman', '黑白', '彩色胶卷']);

/** Name words that also occur in the other text of a box, or in the names of many other films. */
const COMMON_WORDS = new Set(
  `action berlin chrome classic creative daylight double dynamic fujicolor grey iii image industrial
  kino max mini ortho pan plus premium pro red square super switch tra tri
  tungsten type ultra vivid wide`.split(/\s+/),
);

/** Distinctive words that other films print too: "Kodacolor Gold", "Vision film technology". */
const SHARED_WORDS = new Set(['infrared', 'kodacolor', 'redscale', 'vision']);

const TOKEN_WEIGHTS = {
  descriptive: 0.25,
  shortNumber: 1,
  common: 1.5,
  shared: 2.5,
  distinctive: 4,
};

/** Splits `text` into words, spelling out the symbols that are part of a name or a misread of it. */
export function splitNameWords(text: string): string[] {
  return splitWords(text.replace(NAME_SYMBOL, (symbol) => TEXT_BY_SYMBOL[symbol] ?? symbol));
}

/** Splits a folded `word` between digits, Latin letters and other scripts: "hp5" is "hp", "5". */
export function splitTokens(word: string): string[] {
  return word.match(TOKEN) ?? [];
}

/** Whether `token` occurs by chance in misread text, and so counts only beside its neighbor. */
export function isFragment(token: string): boolean {
  return /^(?:[a-z]{1,2}|iii|\d)$/.test(token);
}

export function isDescriptive(token: string): boolean {
  return DESCRIPTIVE_WORDS.has(token);
}

/** Whether `token` alone points to a film: "portra", "tmz", "5207". */
export function isDistinctive(token: string): boolean {
  if (/^\d/.test(token)) return PRODUCT_NUMBER.test(token);
  return !isFragment(token) && !COMMON_WORDS.has(token) && !isDescriptive(token);
}

export function getTokenWeight(token: string): number {
  if (isDescriptive(token)) return TOKEN_WEIGHTS.descriptive;
  if (/^\d\d$/.test(token)) return TOKEN_WEIGHTS.shortNumber;
  if (SHARED_WORDS.has(token)) return TOKEN_WEIGHTS.shared;
  return isDistinctive(token) ? TOKEN_WEIGHTS.distinctive : TOKEN_WEIGHTS.common;
}
