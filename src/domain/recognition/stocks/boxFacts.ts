import type { FilmStock } from '../../../catalog/types';
import { findPhrases, type MatchQuality } from './findPhrases';
import type { StockIndex } from './stockIndex';

type Emulsion = 'colorNegative' | 'colorSlide' | 'blackAndWhite';

/** What the text of a box says about its film. */
export interface BoxFacts {
  qualityByPhrase: ReadonlyMap<string, MatchQuality>;
  brands: string[];
  speeds: number[];
  emulsions: Emulsion[];
}

/** Names a company, a street, a camera or a developer, not the film. */
const MISLEADING_TEXT =
  /harman\stech\w*|ilford way|(?:i-type|sx-70) cam\w*|t-?max(?: rs)? (?:developer|1 ?[+:] ?\d)/g;
const LETTER_O_IN_NUMBER = /(?<=\do*)o(?=o*(?:\d|\b))/g;

/** The second brand that a box prints, in a web address or as the source of the film. */
const SUPPLIER_BY_BRAND = new Map([
  ['Kentmere', 'Ilford'],
  ['CineStill', 'Kodak'],
]);

const SPEED = '(20|25|32|50|64|80|100|125|160|200|250|320|400|500|640|800|1000|1600|3200)';
// A range ("ISO 100-400") or a scale ("EI 400 800 1600") states no speed.
const SPEED_PATTERNS = [
  new RegExp(`\\b(?:[il1][s5][o0]|asa|e\\.?[il1]\\.|ei)[ :]*${SPEED}(?!-?\\d|(?: \\d+00){2})`, 'g'),
  new RegExp(`\\b(?<!\\d-)${SPEED} ?(?:iso|asa|/ ?[1-3]\\d ?°)`, 'g'),
];
const WORD_WITH_SPEED = new RegExp(`\\b([a-z]{3,}) ?${SPEED}(?!-?\\d)`, 'g');

const EMULSION_PATTERNS: readonly [Emulsion, RegExp][] = [
  ['colorNegative', /colou?r (?:negative|print)|farbnegativ|彩色负片|カラーネガ/],
  ['colorSlide', /colou?r (?:reversal|slide|transparenc)|fujichrome|\be-6\b|反转片|リバーサル/],
  ['blackAndWhite', /black.{1,5}white|\bb ?[&/] ?w\b|noir.et.blanc|schwarz.?wei|黑白|黒白/],
];

/** Finds the film speeds in the folded `text`: "ISO 400", "400/27°", or after one of `keywords`. */
function findSpeeds(text: string, keywords: ReadonlySet<string>): number[] {
  const labelledSpeeds = SPEED_PATTERNS.flatMap((pattern) =>
    Array.from(text.matchAll(pattern), ([, speed]) => Number(speed)),
  );
  const namedSpeeds = Array.from(text.matchAll(WORD_WITH_SPEED))
    .filter(([, word = '']) => keywords.has(word))
    .map(([, , speed]) => Number(speed));
  return [...labelledSpeeds, ...namedSpeeds];
}

/** Finds the emulsion types that the folded `text` mentions. */
function findEmulsions(text: string): Emulsion[] {
  return EMULSION_PATTERNS.filter(([, pattern]) => pattern.test(text)).map(
    ([emulsion]) => emulsion,
  );
}

export function getEmulsion({ kind, process }: FilmStock): Emulsion {
  if (kind === 'bw' || process === 'B&W' || process === 'B&W reversal') return 'blackAndWhite';
  return kind === 'slide' || process === 'E-6' ? 'colorSlide' : 'colorNegative';
}

function findBrands(qualityByPhrase: BoxFacts['qualityByPhrase'], index: StockIndex): string[] {
  const brands = new Set(
    index.entries
      .filter((entry) => entry.brandTexts.some((text) => qualityByPhrase.has(text)))
      .map((entry) => entry.stock.brand),
  );
  for (const [brand, supplier] of SUPPLIER_BY_BRAND) {
    if (brands.has(brand)) brands.delete(supplier);
  }
  return [...brands];
}

export function findBoxFacts(foldedText: string, index: StockIndex): BoxFacts {
  const text = foldedText.replace(MISLEADING_TEXT, '').replace(LETTER_O_IN_NUMBER, '0');
  const qualityByPhrase = findPhrases(text, index);
  return {
    qualityByPhrase,
    brands: findBrands(qualityByPhrase, index),
    speeds: findSpeeds(text, index.keywords),
    emulsions: findEmulsions(text),
  };
}
