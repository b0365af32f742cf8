import type { FilmStock } from '../../../catalog/types';
import { splitNameWords, splitTokens } from '../../recognition/stocks/nameTokens';
import type { FilmKind } from '../../stocks/filmKind';

/** The tokens that a name of `stock` may contain, and those that it must contain. */
export interface StockVocabulary {
  stock: FilmStock;
  /** Splits a compact name into tokens. Returns null when a part of it is no token of `stock`. */
  tokenizeName: (compactName: string) => string[] | null;
  /** The required tokens of the model. */
  modelTokens: string[];
  /** The required tokens of each alias. */
  aliasTokens: string[][];
}

const SPELLINGS: [RegExp, string][] = [
  [/colour/g, 'color'],
  [/gray/g, 'grey'],
  [/black (?:and )?white/g, 'bw'],
  [/(?<=tri ?x) pan/g, ''],
  [/(?<=^|kodak )p ?3200$/g, 'tmax p3200'],
  [/柯達/g, '柯达'],
  [/ortho ?80/g, 'ortho plus 80'],
  // One token, so that the first-generation "Vision 500T" is not a part of this name.
  [/vision ?3(?!20)/g, 'visioniii '],
  [/(?:ilford|harman) (?=kentmere)|ilford (?=harman|phoenix)/g, ''],
  [/fujicolor (?=superia|pro|natura|reala)|fujichrome (?=velvia|provia)/g, 'fuji '],
  [/\b(?:c ?41|e ?6|ecn ?2)\b/g, ''],
];

const GENERIC_WORDS =
  'film professional prof photo alaris iso asa expired respooled 胶卷 胶片 分装 分装卷 过期'.split(
    ' ',
  );

const WORDS_BY_KIND: Record<FilmKind, string[]> = {
  color_neg: ['color', 'negative', '彩色', '负片', '彩负'],
  slide: ['color', 'slide', 'reversal', '反转片', '正片'],
  bw: ['bw', 'negative', '黑白'],
  cine: ['color', 'negative', '电影卷'],
};

/** Names of product families, which people leave out of a model. */
const FAMILY_WORDS = ['fujicolor', 'eastman', 'lomochrome'];

function listWords(name: string): string[] {
  const words = splitNameWords(name.normalize('NFKC').replace(/ \+/g, '+')).join(' ');
  return SPELLINGS.reduce((text, [pattern, spelling]) => text.replace(pattern, spelling), words)
    .split(' ')
    .filter(Boolean);
}

function listTokens(name: string): string[] {
  return listWords(name).flatMap(splitTokens);
}

/** Folds `name` and removes its separators, except those between two numbers: "hp5 400". */
export function normalizeFilmName(name: string): string {
  return listWords(name)
    .join(' ')
    .replace(/(?<!\d) | (?!\d)/g, '');
}

/** Matches consecutive `tokens` from the start of a text, longest first, and only whole numbers. */
function buildTokenPattern(tokens: readonly string[]): RegExp {
  const alternatives = [...new Set(tokens)]
    .sort((left, right) => right.length - left.length)
    .map((token) => (/^\d/.test(token) ? `${token}(?!\\d)` : token));
  return new RegExp([...alternatives, ' '].join('|'), 'gy');
}

function buildStockVocabulary(stock: FilmStock): StockVocabulary {
  const brandTokens = [stock.brand, ...stock.brandAliases].map(normalizeFilmName);
  const nameTokens = [stock.model, ...stock.aliases, String(stock.iso)].flatMap(listTokens);
  const fillerWords = [...GENERIC_WORDS, ...WORDS_BY_KIND[stock.kind]].filter(
    (word) => !nameTokens.includes(word),
  );
  const tokenPattern = buildTokenPattern([...brandTokens, ...nameTokens, ...fillerWords]);

  function tokenizeName(name: string): string[] | null {
    const tokens = name.match(tokenPattern);
    if (tokens?.join('') !== name) return null;
    return tokens
      .filter((token) => token !== ' ' && !fillerWords.includes(token))
      .map((token) => (brandTokens.includes(token) ? stock.brand : token));
  }

  const getTokens = (name: string): string[] =>
    tokenizeName(normalizeFilmName(name)) ?? listTokens(name);
  return {
    stock,
    tokenizeName,
    modelTokens: getTokens(stock.model).filter((token) => !FAMILY_WORDS.includes(token)),
    aliasTokens: stock.aliases.map(getTokens),
  };
}

const vocabulariesByStock = new WeakMap<FilmStock, StockVocabulary>();

/** Cached, because each option of the review parses the file again. */
export function getStockVocabulary(stock: FilmStock): StockVocabulary {
  const vocabulary = vocabulariesByStock.get(stock) ?? buildStockVocabulary(stock);
  vocabulariesByStock.set(stock, vocabulary);
  return vocabulary;
}
