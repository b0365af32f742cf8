import type { Label } from './shapes';

/** Where a label goes and how far it may shrink. */
export interface LabelBox {
  x: number;
  y: number;
  maxWidth: number;
  maxFontSize: number;
  minFontSize: number;
  /** Letter spacing in em. */
  tracking: number;
}

export const ELLIPSIS = '…';

/** Upper bounds of the advance widths of Barlow Condensed Bold, in em. The first match applies. */
const GLYPH_WIDTHS: [RegExp, number][] = [
  [/[ I.,:;'!|]/, 0.24],
  [/[1()-]/, 0.34],
  [/[W%@ÆŒ…]/, 0.8],
  [/[M&#]/, 0.62],
  [/N/, 0.52],
  [/[\u0020-\u017f]/, 0.485],
];
/** Other scripts use the system font, in which a Chinese character is 1 em wide. */
const FALLBACK_GLYPH_WIDTH = 1;

function getGlyphWidth(character: string): number {
  return GLYPH_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? FALLBACK_GLYPH_WIDTH;
}

/** Estimates a width in em. SVG text cannot be measured before it is rendered. */
function estimateWidth(characters: string[], tracking: number): number {
  return characters.reduce((width, character) => width + getGlyphWidth(character) + tracking, 0);
}

function truncateText(text: string, maxEmWidth: number, tracking: number): string {
  const characters = Array.from(text);
  if (estimateWidth(characters, tracking) <= maxEmWidth) return text;

  const overflowIndex = characters.findIndex(
    (_, index) =>
      estimateWidth([...characters.slice(0, index + 1), ELLIPSIS], tracking) > maxEmWidth,
  );
  return characters.slice(0, overflowIndex).join('').trimEnd() + ELLIPSIS;
}

/** Shrinks `text` to fit `box`, and truncates it if it is still too wide at `minFontSize`. */
export function fitLabel(text: string, box: LabelBox, fill: string): Label {
  const visibleText = truncateText(text, box.maxWidth / box.minFontSize, box.tracking);
  const emWidth = estimateWidth(Array.from(visibleText), box.tracking);
  const fontSize = Math.min(box.maxFontSize, box.maxWidth / emWidth);
  const letterSpacing = box.tracking * fontSize;
  return { text: visibleText, x: box.x, y: box.y, fontSize, letterSpacing, fill };
}
