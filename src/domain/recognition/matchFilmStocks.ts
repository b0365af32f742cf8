import type { FilmStock } from '../../catalog/types';
import { joinFoldedLines } from './joinFoldedLines';
import { findEmulsions, findSpeeds } from './stocks/boxFacts';
import { findPhrases } from './stocks/findPhrases';
import { scoreStock, type BoxEvidence } from './stocks/scoreStock';
import { getStockIndex, type StockIndex } from './stocks/stockIndex';

const MAX_MATCH_COUNT = 3;
const MIN_FRACTION_OF_BEST_SCORE = 0.4;

function collectEvidence(text: string, index: StockIndex): BoxEvidence {
  const confidenceByPhrase = findPhrases(text, index);
  return {
    confidenceByPhrase,
    keywords: index.keywords,
    brands: index.entries
      .filter((entry) => entry.brandPhrases.some((phrase) => confidenceByPhrase.has(phrase.text)))
      .map((entry) => entry.stock.brand),
    speeds: findSpeeds(text, index.keywords),
    emulsions: findEmulsions(text),
  };
}

/** Returns up to three of `stocks` that fit the recognized `lines` of a film box, best first. */
export function matchFilmStocks(
  lines: readonly string[],
  stocks: readonly FilmStock[],
): FilmStock[] {
  const index = getStockIndex(stocks);
  const evidence = collectEvidence(joinFoldedLines(lines).replace(/harman\stech\w*/g, ''), index);
  const matches = index.entries
    .map((entry) => ({ stock: entry.stock, score: scoreStock(entry, evidence) }))
    .filter((match) => match.score > 0)
    .sort((left, right) => right.score - left.score);
  const minScore = (matches[0]?.score ?? 0) * MIN_FRACTION_OF_BEST_SCORE;
  return matches
    .filter((match) => match.score >= minScore)
    .slice(0, MAX_MATCH_COUNT)
    .map((match) => match.stock);
}
