import { countDifferences, replaceLookalikes } from '../misreads';
import { splitNameWords, splitTokens } from './nameTokens';
import { correctSpelling } from './spelling';
import type { Phrase, StockIndex } from './stockIndex';

/** The text of a box without separators, so that split and run-together names read alike. */
interface CompactText {
  text: string;
  searchKey: string;
  tokenBoundaries: Set<number>;
  lineBoundaries: number[];
}

export const EXACT_CONFIDENCE = 1;
const MISREAD_CONFIDENCE = 0.8;
const CHARACTERS_PER_MISREAD = 3;
const MIN_MULTILINE_PHRASE_LENGTH = 5;

function buildCompactText(foldedText: string, index: StockIndex): CompactText {
  let text = '';
  const tokenBoundaries = new Set([0]);
  const lineBoundaries: number[] = [];
  for (const line of foldedText.split('\n')) {
    for (const word of splitNameWords(line)) {
      for (const token of splitTokens(correctSpelling(word, index.spelling))) {
        text += token;
        tokenBoundaries.add(text.length);
      }
    }
    lineBoundaries.push(text.length);
  }
  return { text, searchKey: replaceLookalikes(text), tokenBoundaries, lineBoundaries };
}

function hasValidBoundaries(box: CompactText, phrase: Phrase, start: number): boolean {
  const end = start + phrase.text.length;
  const isBoundary = (position: number): boolean =>
    box.tokenBoundaries.has(position) ||
    (phrase.canBeEmbedded && !/\d/.test(box.text.charAt(position)));
  if (!isBoundary(start) || !isBoundary(end)) return false;
  return (
    phrase.text.length >= MIN_MULTILINE_PHRASE_LENGTH ||
    !box.lineBoundaries.some((position) => position > start && position < end)
  );
}

function getConfidence(printedText: string, phrase: Phrase, index: StockIndex): number {
  if (printedText === phrase.text) return EXACT_CONFIDENCE;
  // "500" is a name of its own, not a misread "50D".
  if (index.phraseTexts.has(printedText)) return 0;

  const isNumeric = /\d/.test(printedText);
  const misreadCount = isNumeric
    ? countDifferences(printedText.replace(/o/g, '0'), phrase.text.replace(/o/g, '0'))
    : countDifferences(printedText, phrase.text);
  return misreadCount * CHARACTERS_PER_MISREAD <= phrase.text.length ? MISREAD_CONFIDENCE : 0;
}

/** Returns the confidence, above 0 and up to 1, of each phrase text that occurs in `foldedText`. */
export function findPhrases(foldedText: string, index: StockIndex): Map<string, number> {
  const box = buildCompactText(foldedText, index);
  const confidenceByText = new Map<string, number>();
  for (const phrase of index.phrases) {
    let start = box.searchKey.indexOf(phrase.searchKey);
    while (start !== -1) {
      if (hasValidBoundaries(box, phrase, start)) {
        const confidence = getConfidence(
          box.text.slice(start, start + phrase.text.length),
          phrase,
          index,
        );
        if (confidence > (confidenceByText.get(phrase.text) ?? 0))
          confidenceByText.set(phrase.text, confidence);
      }
      start = box.searchKey.indexOf(phrase.searchKey, start + 1);
    }
  }
  return confidenceByText;
}
