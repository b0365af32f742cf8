import { getEmulsion, type Emulsion } from './boxFacts';
import { EXACT_CONFIDENCE } from './findPhrases';
import type { IndexedStock, StockName } from './stockIndex';

export interface BoxEvidence {
  confidenceByPhrase: ReadonlyMap<string, number>;
  keywords: ReadonlySet<string>;
  brands: readonly string[];
  speeds: readonly number[];
  emulsions: readonly Emulsion[];
}

const BRAND_POINTS = { match: 2, absent: 0, conflict: -2.5 };
const SPEED_POINTS = { match: 1.5, absent: 0, conflict: -1.5 };
const EMULSION_POINTS = { match: 0.5, absent: 0, conflict: -2.5 };
const MISSING_TOKEN_FACTOR = 0.4;
const MIN_SCORE_WITHOUT_KEYWORD = 2.6;

function compareFact<Value>(
  printed: readonly Value[],
  expected: Value,
): 'match' | 'absent' | 'conflict' {
  if (printed.length === 0) return 'absent';
  return printed.includes(expected) ? 'match' : 'conflict';
}

function getMissingWeight(name: StockName, pointsByToken: ReadonlyMap<string, number>): number {
  return name.tokens.reduce(
    (sum, token) => sum + (pointsByToken.has(token.text) ? 0 : token.weight),
    0,
  );
}

/** Returns how well `box` fits the stock of `entry`; 0 or less is no match. */
export function scoreStock({ stock, names: allNames }: IndexedStock, box: BoxEvidence): number {
  const brand = compareFact(box.brands, stock.brand);
  const names = allNames.filter((name) => !name.needsBrand || brand === 'match');
  const pointsByToken = new Map<string, number>();
  let hasKeyword = false;
  for (const name of names) {
    for (const phrase of name.phrases) {
      const confidence = box.confidenceByPhrase.get(phrase.text);
      if (!confidence) continue;
      if (
        box.keywords.has(phrase.text) &&
        (confidence === EXACT_CONFIDENCE || !/\d[a-z]|[a-z]\d/.test(phrase.text))
      )
        hasKeyword = true;
      for (const token of phrase.tokens) {
        pointsByToken.set(
          token.text,
          Math.max(
            pointsByToken.get(token.text) ?? 0,
            token.weight * confidence * (phrase.tokens.length > 1 ? 1.15 : 1),
          ),
        );
      }
    }
  }
  if (pointsByToken.size === 0) return 0;

  const missingWeight = Math.min(...names.map((name) => getMissingWeight(name, pointsByToken)));
  const speed = compareFact(box.speeds, stock.iso);
  const emulsion = compareFact(box.emulsions, getEmulsion(stock));
  if (speed === 'conflict' && missingWeight > 0) return 0;

  const nameScore =
    [...pointsByToken.values()].reduce((sum, points) => sum + points) -
    missingWeight * MISSING_TOKEN_FACTOR +
    BRAND_POINTS[brand];
  const penalty = Math.min(0, SPEED_POINTS[speed]) + Math.min(0, EMULSION_POINTS[emulsion]);
  if (!hasKeyword && nameScore + penalty < MIN_SCORE_WITHOUT_KEYWORD) return 0;
  return nameScore + SPEED_POINTS[speed] + EMULSION_POINTS[emulsion];
}
