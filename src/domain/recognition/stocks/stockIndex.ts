import type { FilmStock } from '../../../catalog/types';
import { normalizeSearchText } from '../../../utils/text';
import { replaceLookalikes } from '../misreads';
import { isDistinctive, isFragment, splitNameWords, splitTokens } from './nameTokens';
import { buildSpellingIndex, type SpellingIndex } from './spelling';

/** Consecutive tokens of a name. */
export interface Phrase {
  tokens: string[];
  /** The tokens without separators, optionally after the brand: "delta400", "ilforddelta". */
  text: string;
}

/** The model or one alias of a stock, without the brand. */
export interface StockName {
  tokens: string[];
  phrases: Phrase[];
  /** True for an alias that includes the brand, such as "CineStill Double-X". */
  needsBrand: boolean;
}

export interface IndexedStock {
  stock: FilmStock;
  brandTexts: string[];
  model: StockName;
  aliases: StockName[];
}

export interface StockIndex {
  entries: IndexedStock[];
  /** Maps each phrase text and brand text to its form after `replaceLookalikes`. */
  searchKeyByText: ReadonlyMap<string, string>;
  /** The texts that also count inside a longer word, as in "#ilforddelta3200". */
  embeddableTexts: ReadonlySet<string>;
  /** The texts that alone point to a film: distinctive tokens and codes. */
  keywords: ReadonlySet<string>;
  spelling: SpellingIndex;
}

const MIN_EMBEDDED_PHRASE_LENGTH = 6;
/** A word of letters with a digit or a hyphen: "HP5", "250D", "Plus-X". */
const CODE = /^(?=.*[a-z])(?=.*[\d-])[a-z\d-]+$/i;
/** Chinese and Japanese have no word separators. */
const NON_LATIN_TEXT = /^\W+$/;

const indexByStocks = new WeakMap<readonly FilmStock[], StockIndex>();

function buildPhrases(nameTokens: readonly string[], brandText: string): Phrase[] {
  const phrases: Phrase[] = [];
  for (let start = 0; start < nameTokens.length; start++) {
    for (let end = start + 1; end <= nameTokens.length; end++) {
      const tokens = nameTokens.slice(start, end);
      const text = tokens.join('');
      // The "2500" of "Vision2 500T" is no phrase.
      if (tokens.length > 1 && /^\d+$/.test(text)) continue;
      if (!isFragment(text)) phrases.push({ tokens, text });
      if (start === 0 && text.length > 1) phrases.push({ tokens, text: brandText + text });
    }
  }
  return phrases;
}

function buildName(name: string, stock: FilmStock): StockName {
  const brandPrefix = [stock.brand, ...stock.brandAliases].find((brand) =>
    name.startsWith(NON_LATIN_TEXT.test(brand) ? brand : `${brand} `),
  );
  const tokens = splitNameWords(name.slice(brandPrefix?.length)).flatMap(splitTokens);
  return {
    tokens,
    phrases: buildPhrases(tokens, normalizeSearchText(stock.brand)),
    needsBrand: brandPrefix !== undefined,
  };
}

function buildEntry(stock: FilmStock): IndexedStock {
  return {
    stock,
    brandTexts: [stock.brand, ...stock.brandAliases].map(normalizeSearchText).filter(Boolean),
    model: buildName(stock.model, stock),
    aliases: stock.aliases.map((alias) => buildName(alias, stock)),
  };
}

/** A single word is not embeddable: "portrait" contains "portra". */
function isEmbeddable({ tokens, text }: Phrase): boolean {
  return (
    NON_LATIN_TEXT.test(text) || (text !== tokens[0] && text.length >= MIN_EMBEDDED_PHRASE_LENGTH)
  );
}

function listCodes(stock: FilmStock): string[] {
  return [stock.model, ...stock.aliases]
    .flatMap((name) => name.split(' '))
    .filter((word) => CODE.test(word))
    .map(normalizeSearchText);
}

/** Whether `phrase` is one word, or starts with a keyword ("ektar100", "fp4plus"). */
function isSpellChecked({ tokens, text }: Phrase, keywords: ReadonlySet<string>): boolean {
  if (text !== tokens.join('') || !/^[a-z]/.test(text)) return false;
  const [first = '', second = ''] = tokens;
  return (
    tokens.length === 1 ||
    keywords.has(first) ||
    (tokens.length > 2 && keywords.has(first + second))
  );
}

function buildStockIndex(stocks: readonly FilmStock[]): StockIndex {
  const entries = stocks.map(buildEntry);
  const names = entries.flatMap((entry) => [entry.model, ...entry.aliases]);
  const phrases = names.flatMap((name) => name.phrases);
  const brandTexts = [...new Set(entries.flatMap((entry) => entry.brandTexts))];
  const keywords = new Set([
    ...names.flatMap((name) => name.tokens).filter(isDistinctive),
    ...stocks.flatMap(listCodes),
  ]);
  const listTexts = (selectedPhrases: Phrase[]): string[] => [
    ...new Set([...brandTexts, ...selectedPhrases.map((phrase) => phrase.text)]),
  ];

  return {
    entries,
    searchKeyByText: new Map(listTexts(phrases).map((text) => [text, replaceLookalikes(text)])),
    embeddableTexts: new Set(listTexts(phrases.filter(isEmbeddable))),
    keywords,
    spelling: buildSpellingIndex(
      listTexts(phrases.filter((phrase) => isSpellChecked(phrase, keywords))),
    ),
  };
}

/** Returns the search index of `stocks`, which is built once per array. */
export function getStockIndex(stocks: readonly FilmStock[]): StockIndex {
  const index = indexByStocks.get(stocks) ?? buildStockIndex(stocks);
  indexByStocks.set(stocks, index);
  return index;
}
