import { normalizeSearchText, splitWords } from './text';

/** Builds the text that `filterByQuery` searches from the names of one item. */
export function buildSearchText(names: readonly (string | null)[]): string {
  return names.map((name) => (name ? normalizeSearchText(name) : '')).join('|');
}

/**
 * Keeps the items whose search text contains every word of `query`, ignoring case, spacing and
 * punctuation. When nothing matches, letters and digits count as separate words ("kodak400").
 */
export function filterByQuery<Item>(
  items: readonly Item[],
  query: string,
  getSearchText: (item: Item) => string,
): readonly Item[] {
  const filterByWords = (words: string[]): Item[] =>
    words.reduce<Item[]>(
      (matches, word) => matches.filter((item) => getSearchText(item).includes(word)),
      [...items],
    );

  const queryWords = splitWords(query);
  const matchingItems = filterByWords(queryWords);
  const queryTokens = queryWords.flatMap((word) => word.match(/\d+|\D+/g) ?? []);
  const canRetry = matchingItems.length === 0 && queryTokens.length > queryWords.length;
  // A single character, such as the "f" of "100f", would match almost any name.
  return canRetry && queryTokens.every((token) => token.length > 1)
    ? filterByWords(queryTokens)
    : matchingItems;
}
