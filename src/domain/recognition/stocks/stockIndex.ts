import type { FilmStock } from '../../../catalog/types';
import { normalizeSearchText } from '../../../utils/text';
import { replaceLookalikes } from '../misreads';
import {
  getTokenWeight,
  isDistinctive,
  isFragment,
  splitNameWords,
  splitTokens,
} from './nameTokens';
import { buildSpellingIndex, type SpellingIndex } from './spelling';

export interface NameToken {
  text: string;
  weight: number;
}

/** Consecutive tokens of a name. Names that share a phrase share the object. */
export interface Phrase {
  tokens: NameToken[];
  /** The tokens without separators. */
  text: string;
  /** `text` after `replaceLookalikes`. */
  searchKey: string;
  /** Whether the phrase counts inside a longer word, as in "#ilforddelta3200". */
  canBeEmbedded: boolean;
}

/** The model or one alias of a stock, without the brand. */
export interface StockName {
  tokens: NameToken[];
  /** True for an alias that includes the brand, such as "CineStill Double-X". */
  needsBrand: boolean;
  phrases: Phrase[];
}

export interface IndexedStock {
  stock: FilmStock;
  brandPhrases: Phrase[];
  names: StockName[];
}

export interface StockIndex {
  entries: IndexedStock[];
  phrases: Phrase[];
  phraseTexts: Set<string>;
  /** Distinctive tokens and codes, such as "portra" and "250d". */
  keywords: Set<string>;
  spelling: SpellingIndex;
}

const MIN_EMBEDDED_PHRASE_LENGTH = 7;
const MIN_EMBEDDED_BRAND_LENGTH = 5;
const CODE = /^(?:[a-z]+\d+[a-z]*|\d+[a-z]+)$/;

const indexByStocks = new WeakMap<readonly FilmStock[], StockIndex>();

function buildToken(text: string): NameToken {
  return { text, weight: getTokenWeight(text) };
}

function buildPhrase(text: string, tokens: NameToken[], canBeEmbedded: boolean): Phrase {
  return { tokens, text, searchKey: replaceLookalikes(text), canBeEmbedded };
}

function buildNamePhrases(tokens: NameToken[], brand: string): Phrase[] {
  const phrases: Phrase[] = [];
  for (let start = 0; start < tokens.length; start++) {
    for (let end = start + 1; end <= tokens.length; end++) {
      const phraseTokens = tokens.slice(start, end);
      const text = phraseTokens.map((token) => token.text).join('');
      // Chinese and Japanese have no word separators.
      const canBeEmbedded =
        /^\W+$/.test(text) ||
        (phraseTokens.length > 1 && text.length >= MIN_EMBEDDED_PHRASE_LENGTH);
      if (phraseTokens.length > 1 || !isFragment(text)) {
        phrases.push(buildPhrase(text, phraseTokens, canBeEmbedded));
      }
      if (start === 0) phrases.push(buildPhrase(brand + text, phraseTokens, true));
    }
  }
  return phrases;
}

function buildName(name: string, stock: FilmStock): StockName {
  const brandPrefix = [stock.brand, ...stock.brandAliases].find(
    (brand) => name.startsWith(brand) && !/^[a-z]/i.test(name.slice(brand.length)),
  );
  const tokens = splitNameWords(name.slice(brandPrefix?.length))
    .flatMap(splitTokens)
    .map(buildToken);
  return {
    tokens,
    needsBrand: brandPrefix !== undefined,
    phrases: buildNamePhrases(tokens, normalizeSearchText(stock.brand)),
  };
}

function buildEntry(stock: FilmStock): IndexedStock {
  return {
    stock,
    brandPhrases: [stock.brand, ...stock.brandAliases]
      .map(normalizeSearchText)
      .map((brand) =>
        buildPhrase(brand, [], /^\W+$/.test(brand) || brand.length >= MIN_EMBEDDED_BRAND_LENGTH),
      ),
    names: [stock.model, ...stock.aliases].map((name) => buildName(name, stock)),
  };
}

function buildStockIndex(stocks: readonly FilmStock[]): StockIndex {
  const entries = stocks.map(buildEntry);
  const names = entries.flatMap((entry) => entry.names);
  const phrases = [
    ...names.flatMap((name) => name.phrases),
    ...entries.flatMap((entry) => entry.brandPhrases),
  ];
  const words = stocks
    .flatMap((stock) => [stock.brand, stock.model, ...stock.aliases])
    .flatMap(splitNameWords);
  const tokenTexts = names.flatMap((name) => name.tokens.map((token) => token.text));
  return {
    entries,
    phrases: [...new Map(phrases.map((phrase) => [phrase.text, phrase])).values()],
    phraseTexts: new Set(phrases.map((phrase) => phrase.text)),
    keywords: new Set([
      ...tokenTexts.filter(isDistinctive),
      ...words.filter((word) => CODE.test(word)),
    ]),
    spelling: buildSpellingIndex(words.flatMap(splitTokens)),
  };
}

/** Returns the search index of `stocks`, which is built once per array. */
export function getStockIndex(stocks: readonly FilmStock[]): StockIndex {
  const index = indexByStocks.get(stocks) ?? buildStockIndex(stocks);
  indexByStocks.set(stocks, index);
  return index;
}
