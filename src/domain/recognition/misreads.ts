const DIGIT_BY_LOOKALIKE: Record<string, string> = {
  o: '0',
  d: '0',
  q: '0',
  i: '1',
  l: '1',
  t: '1',
  '|': '1',
  '!': '1',
  z: '2',
  s: '5',
  b: '8',
};

const LOOKALIKES = new RegExp(`[${Object.keys(DIGIT_BY_LOOKALIKE).join('')}]`, 'g');

/** Replaces each character of the folded `text` that resembles a digit. Keeps the length. */
export function replaceLookalikes(text: string): string {
  return text.replace(LOOKALIKES, (character) => DIGIT_BY_LOOKALIKE[character] ?? character);
}

/** Counts the indexes at which two strings of equal length differ. */
export function countDifferences(left: string, right: string): number {
  return left.split('').filter((character, index) => character !== right[index]).length;
}
