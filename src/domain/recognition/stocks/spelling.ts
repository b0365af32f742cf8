/** Maps each catalog text, and each form of it with one character deleted, to those texts. */
export type SpellingIndex = ReadonlyMap<string, string[]>;

/** Shorter texts are one edit away from too many ordinary words ("gold", "sold"). */
const MIN_TEXT_LENGTH = 6;

/** Lists `text` and its one-character deletions. A final number is a speed, and stays intact. */
function listVariants(text: string): string[] {
  const variants = [text];
  const stemLength = text.replace(/\d+$/, '').length;
  for (let index = 0; index < stemLength; index++) {
    variants.push(text.slice(0, index) + text.slice(index + 1));
  }
  return variants;
}

export function buildSpellingIndex(texts: readonly string[]): SpellingIndex {
  const index = new Map<string, string[]>();
  for (const text of texts.filter(({ length }) => length >= MIN_TEXT_LENGTH)) {
    for (const variant of listVariants(text)) {
      index.set(variant, [...(index.get(variant) ?? []), text]);
    }
  }
  return index;
}

/** Finds the catalog texts that equal `printedText` after at most one deletion from each. */
export function findSimilarTexts(printedText: string, index: SpellingIndex): string[] {
  if (printedText.length < MIN_TEXT_LENGTH - 1) return [];
  return listVariants(printedText)
    .filter((variant) => index.has(variant))
    .flatMap((variant) => index.get(variant) ?? []);
}
