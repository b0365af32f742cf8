import type { FilmStock } from '../../../catalog/types';

export type Emulsion = 'colorNegative' | 'colorSlide' | 'blackAndWhite';

const SPEED = '(20|25|32|50|64|80|100|125|160|200|250|320|400|500|640|800|1000|1600|3200)';
const SPEED_PATTERNS = [
  new RegExp(`\\b(?:[il1][s5][o0]|asa|e\\.?[il1]\\.|ei)[ :]*${SPEED}(?!\\d)`, 'g'),
  new RegExp(`\\b${SPEED} ?(?:iso|asa|/ ?[1-3]\\d ?°)`, 'g'),
];
const WORD_WITH_SPEED = new RegExp(`\\b([a-z]{3,}) ?${SPEED}(?!\\d)`, 'g');

const EMULSION_PATTERNS: readonly [Emulsion, RegExp][] = [
  ['colorNegative', /colou?r (?:negative|print)|farbnegativ|彩色负片|カラーネガ/],
  ['colorSlide', /colou?r (?:reversal|slide|transparenc)|fujichrome|\be-6\b|反转片|リバーサル/],
  ['blackAndWhite', /black.{1,5}white|\bb ?[&/] ?w\b|noir.et.blanc|schwarz.?wei|黑白|黒白/],
];

/** Finds the film speeds in the folded `text`: "ISO 400", "400/27°", or after one of `keywords`. */
export function findSpeeds(text: string, keywords: ReadonlySet<string>): number[] {
  const labelledSpeeds = SPEED_PATTERNS.flatMap((pattern) =>
    Array.from(text.matchAll(pattern), ([, speed]) => Number(speed)),
  );
  const namedSpeeds = Array.from(text.matchAll(WORD_WITH_SPEED))
    .filter(([, word = '']) => keywords.has(word))
    .map(([, , speed]) => Number(speed));
  return [...labelledSpeeds, ...namedSpeeds];
}

/** Finds the emulsion types that the folded `text` mentions. */
export function findEmulsions(text: string): Emulsion[] {
  return EMULSION_PATTERNS.filter(([, pattern]) => pattern.test(text)).map(
    ([emulsion]) => emulsion,
  );
}

export function getEmulsion({ kind, process }: FilmStock): Emulsion {
  if (kind === 'bw' || process === 'B&W' || process === 'B&W reversal') return 'blackAndWhite';
  return kind === 'slide' || process === 'E-6' ? 'colorSlide' : 'colorNegative';
}
