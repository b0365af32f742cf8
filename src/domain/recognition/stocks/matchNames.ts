import type { MatchQuality } from './findPhrases';
import { getTokenWeight, isDescriptive, isDistinctive } from './nameTokens';
import type { Phrase, StockName } from './stockIndex';

/** The overlap between the text of a box and all names of one stock. */
export interface NameMatch {
  pointsByToken: ReadonlyMap<string, number>;
  /** The weight of the tokens that the most complete name lacks. */
  missingWeight: number;
  /** True for a distinctive word, or a code without a misread. */
  hasKeyword: boolean;
  /** The quality of each code, and of each name with several tokens, that occurs in one piece. */
  intactQualities: MatchQuality[];
}

interface FoundPhrase extends Phrase {
  quality: MatchQuality;
}

const QUALITY_FACTORS: Record<MatchQuality, number> = { exact: 1, misread: 0.8 };
const ADJACENCY_FACTOR = 1.15;

function getMissingWeight(name: StockName, pointsByToken: ReadonlyMap<string, number>): number {
  return name.tokens
    .filter((token) => !pointsByToken.has(token))
    .reduce((sum, token) => sum + getTokenWeight(token), 0);
}

function listFoundPhrases(
  names: readonly StockName[],
  qualityByPhrase: ReadonlyMap<string, MatchQuality>,
): FoundPhrase[] {
  const foundPhrases: FoundPhrase[] = [];
  for (const name of names) {
    for (const phrase of name.phrases) {
      const quality = qualityByPhrase.get(phrase.text);
      if (quality) foundPhrases.push({ ...phrase, quality });
    }
  }
  return foundPhrases;
}

function computeTokenPoints(
  phrases: readonly FoundPhrase[],
  keywords: ReadonlySet<string>,
): Map<string, number> {
  const pointsByToken = new Map<string, number>();
  for (const { text, tokens, quality } of phrases) {
    const factor = QUALITY_FACTORS[quality] * (tokens.length > 1 ? ADJACENCY_FACTOR : 1);
    // "Tri-X" is a distinctive word, although "tri" and "x" are not.
    const isCompoundWord = keywords.has(text) && !/\d/.test(text);
    for (const token of isCompoundWord ? [...tokens, text] : tokens) {
      const points = getTokenWeight(token) * factor;
      pointsByToken.set(token, Math.max(points, pointsByToken.get(token) ?? 0));
    }
  }
  return pointsByToken;
}

function hasSeveralTokens({ tokens }: StockName): boolean {
  return tokens.filter((token) => !isDescriptive(token)).length > 1;
}

/** Returns the overlap of `names` with the phrases of a box, or null when there is none. */
export function matchNames(
  names: readonly StockName[],
  qualityByPhrase: ReadonlyMap<string, MatchQuality>,
  keywords: ReadonlySet<string>,
): NameMatch | null {
  const phrases = listFoundPhrases(names, qualityByPhrase);
  if (phrases.length === 0) return null;

  const pointsByToken = computeTokenPoints(phrases, keywords);
  const keywordPhrases = phrases.filter(({ tokens }) => keywords.has(tokens.join('')));
  const intactTexts = new Set([
    ...names.filter(hasSeveralTokens).map(({ tokens }) => tokens.join('')),
    ...keywordPhrases.map(({ text }) => text),
  ]);
  return {
    pointsByToken,
    missingWeight: Math.min(...names.map((name) => getMissingWeight(name, pointsByToken))),
    hasKeyword:
      [...pointsByToken.keys()].some(isDistinctive) ||
      keywordPhrases.some(({ quality }) => quality === 'exact'),
    intactQualities: [...intactTexts].flatMap((text) => qualityByPhrase.get(text) ?? []),
  };
}
