import { splitNameWords, splitTokens } from './nameTokens';

/** The text of a box without separators, so that split and run-together names read alike. */
export interface CompactText {
  text: string;
  words: string[];
  /** The strongest separator that preceded the character at each index of `text`. */
  boundaries: Map<number, 'token' | 'word' | 'line'>;
}

/** Shorter phrases form by chance from the fragments on adjacent lines. */
const MIN_MULTILINE_PHRASE_LENGTH = 5;

export function buildCompactText(foldedText: string): CompactText {
  const box: CompactText = { text: '', words: [], boundaries: new Map([[0, 'line']]) };
  for (const line of foldedText.split('\n')) {
    for (const word of splitNameWords(line)) {
      for (const token of splitTokens(word)) {
        box.text += token;
        box.boundaries.set(box.text.length, 'token');
      }
      box.words.push(word);
      box.boundaries.set(box.text.length, 'word');
    }
    box.boundaries.set(box.text.length, 'line');
  }
  return box;
}

function containsBoundary(
  box: CompactText,
  start: number,
  end: number,
  kind: 'word' | 'line',
): boolean {
  for (let index = start + 1; index < end; index++) {
    if (box.boundaries.get(index) === kind) return true;
  }
  return false;
}

/** Whether the range from `start` to `end` consists of whole tokens that can form one phrase. */
export function isTokenSequence(box: CompactText, start: number, end: number): boolean {
  if (!box.boundaries.has(start) || !box.boundaries.has(end)) return false;
  return end - start >= MIN_MULTILINE_PHRASE_LENGTH || !containsBoundary(box, start, end, 'line');
}

function splitsNumber(box: CompactText, index: number): boolean {
  return !box.boundaries.has(index) && /\d/.test(box.text.charAt(index));
}

/** Whether the range from `start` to `end` lies in one word and cuts no number. */
export function isInsideWord(box: CompactText, start: number, end: number): boolean {
  if (splitsNumber(box, start) || splitsNumber(box, end)) return false;
  return !containsBoundary(box, start, end, 'word') && !containsBoundary(box, start, end, 'line');
}
