import type { FilmStock } from '../../catalog/types';
import { joinFoldedLines } from './joinFoldedLines';
import { findBoxFacts } from './stocks/boxFacts';
import { scoreStock } from './stocks/scoreStock';
import { getStockIndex } from './stocks/stockIndex';

const MAX_MATCH_COUNT = 3;
const MIN_SCORE = 1;
const MIN_FRACTION_OF_BEST_SCORE = 0.4;

/**
 * Returns up to three of `stocks` that fit the recognized `lines` of a film box, best first.
 * Pass the same `stocks` array on each call: its index is cached.
 */
export function matchFilmStocks(
  lines: readonly string[],
  stocks: readonly FilmStock[],
): FilmStock[] {
  const index = getStockIndex(stocks);
  const box = findBoxFacts(joinFoldedLines(lines), index);
  const candidates = index.entries.flatMap((entry) => scoreStock(entry, box, index.keywords) ?? []);

  // "Fujifilm Superia 200" is not "Fujifilm 200", even though the catalog has no Superia 200.
  const brandsWithKeyword = new Set(
    candidates.filter(({ hasKeyword }) => hasKeyword).map(({ stock }) => stock.brand),
  );
  const matches = candidates
    .filter(({ stock, isScattered }) => !isScattered || !brandsWithKeyword.has(stock.brand))
    .sort((left, right) => right.score - left.score);

  const minScore = Math.max(MIN_SCORE, (matches[0]?.score ?? 0) * MIN_FRACTION_OF_BEST_SCORE);
  return matches
    .filter(({ score }) => score >= minScore)
    .slice(0, MAX_MATCH_COUNT)
    .map(({ stock }) => stock);
}
