import { countDifferences, replaceLookalikes } from '../misreads';
import { buildCompactText, isInsideWord, isTokenSequence, type CompactText } from './compactText';
import { isFragment } from './nameTokens';
import { findSimilarTexts } from './spelling';
import type { StockIndex } from './stockIndex';

export type MatchQuality = 'exact' | 'misread';

const CHARACTERS_PER_MISREAD = 3;
const MIN_MISREAD_WORD_LENGTH = 5;

/** Words of box texts that are one misread away from a name. */
const ORDINARY_WORDS = new Set(
  `della eternal externa insta natural nature porta portal previa rolle rolled rollen roller wollen`.split(
    ' ',
  ),
);

/** Whether `printedText` stands for itself: "500" is no misread "50D", nor "natural" of "Natura". */
function isKnownText(printedText: string, index: StockIndex): boolean {
  return index.searchKeyByText.has(printedText) || ORDINARY_WORDS.has(printedText);
}

function hasFewMisreads(printedText: string, text: string): boolean {
  // Many typefaces draw I like l, and O like 0. Without any digit, "zoo" is a word and not 200.
  const interchangeable = /\d/.test(printedText) ? /[oil]/g : /[il]/g;
  const misreadCount = countDifferences(
    printedText.replace(interchangeable, replaceLookalikes),
    text.replace(interchangeable, replaceLookalikes),
  );
  const isShortWord = text.length < MIN_MISREAD_WORD_LENGTH && !/\d/.test(text + printedText);
  return isShortWord ? misreadCount === 0 : misreadCount * CHARACTERS_PER_MISREAD <= text.length;
}

/** Rates the text of `box` at `start`, which equals `text` except for lookalike characters. */
function getMatchQuality(
  box: CompactText,
  start: number,
  text: string,
  index: StockIndex,
): MatchQuality | null {
  const end = start + text.length;
  const isDelimited =
    isTokenSequence(box, start, end) ||
    (index.embeddableTexts.has(text) && isInsideWord(box, start, end));
  if (!isDelimited) return null;

  const printedText = box.text.slice(start, end);
  if (printedText === text) return 'exact';
  return !isKnownText(printedText, index) && hasFewMisreads(printedText, text) ? 'misread' : null;
}

/** Lists each unknown word, alone and joined with an adjacent name word: "ektor", "ektor100". */
function listSpellingCandidates({ words }: CompactText, index: StockIndex): Set<string> {
  const candidates = new Set<string>();
  words.forEach((word, wordIndex) => {
    if (isFragment(word) || isKnownText(word, index)) return;
    const previousWord = words[wordIndex - 1] ?? '';
    const nextWord = words[wordIndex + 1] ?? '';
    candidates.add(word);
    // An "m" read as "rn" is two edits away.
    candidates.add(word.replace('rn', 'm'));
    if (index.searchKeyByText.has(previousWord)) candidates.add(previousWord + word);
    if (index.searchKeyByText.has(nextWord)) candidates.add(word + nextWord);
  });
  return candidates;
}

/** Finds the phrase texts and brand texts of `index` that occur in `foldedText`. */
export function findPhrases(foldedText: string, index: StockIndex): Map<string, MatchQuality> {
  const box = buildCompactText(foldedText);
  const qualityByText = new Map<string, MatchQuality>();

  for (const candidate of listSpellingCandidates(box, index)) {
    for (const text of findSimilarTexts(candidate, index.spelling))
      qualityByText.set(text, 'misread');
  }

  const boxKey = replaceLookalikes(box.text);
  index.searchKeyByText.forEach((key, text) => {
    for (let start = boxKey.indexOf(key); start !== -1; start = boxKey.indexOf(key, start + 1)) {
      const quality = getMatchQuality(box, start, text, index);
      if (quality) qualityByText.set(text, quality);
      if (quality === 'exact') break;
    }
  });
  return qualityByText;
}
