/** Maps each catalog word, and each form of it with one character deleted, to the word. */
export type SpellingIndex = ReadonlyMap<string, string>;

/** Shorter words are one edit away from too many ordinary words ("Gold", "sold"). */
const MIN_WORD_LENGTH = 6;

function listDeletions(word: string): string[] {
  return word.split('').map((_, index) => word.slice(0, index) + word.slice(index + 1));
}

export function buildSpellingIndex(words: readonly string[]): SpellingIndex {
  const longWords = words.filter((word) => word.length >= MIN_WORD_LENGTH);
  return new Map(
    longWords.flatMap((word) => [word, ...listDeletions(word)].map((key) => [key, word])),
  );
}

/** Returns the catalog word within one edit of `word`, or else `word`. */
export function correctSpelling(word: string, index: SpellingIndex): string {
  if (word.length < MIN_WORD_LENGTH - 1 || /\d$/.test(word)) return word;
  const key = [word, ...listDeletions(word)].find((variant) => index.has(variant));
  return index.get(key ?? word) ?? word;
}
