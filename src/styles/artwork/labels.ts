import type { Label } from './shapes';

/** The position of a label and the limits of its size. */
export interface LabelBox {
  x: number;
  y: number;
  maxWidth: number;
  maxFontSize: number;
  minFontSize: number;
  /** Letter spacing in em. */
  tracking: number;
}

const ELLIPSIS = '…';

/** Upper bounds of the advance widths of Barlow Condensed Bold, in em. The first match applies. */
const GLYPH_WIDTHS: [RegExp, number][] = [
  [/[ I.,;'|]/, 0.24],
  [/[1!:()-]/, 0.34],
  [/[02356789EFJLSZ]/, 0.46],
  [/[4AKNV]/, 0.52],
  [/[M&#]/, 0.62],
  [/[W%@ÆŒ…]/, 0.8],
  [/[\u0020-\u017f]/, 0.48],
];
/** Other scripts use the system font, in which a Chinese character is 1 em wide. */
const FALLBACK_GLYPH_WIDTH = 1;

function getGlyphWidth(character: string): number {
  return GLYPH_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? FALLBACK_GLYPH_WIDTH;
}

/** Estimates a width in em, because SVG text cannot be measured before it is rendered. */
function estimateWidth(text: string, tracking: number): number {
  return Array.from(text).reduce(
    (width, character) => width + getGlyphWidth(character) + tracking,
    0,
  );
}

function canFitText(text: string, box: LabelBox): boolean {
  return estimateWidth(text, box.tracking) * box.minFontSize <= box.maxWidth;
}

/** Returns the longest prefix of `text` that fits `box` together with `suffix`. */
function getFittingPrefix(text: string, box: LabelBox, suffix = ''): string {
  let prefix = '';
  for (const character of text) {
    if (!canFitText(prefix + character + suffix, box)) break;
    prefix += character;
  }
  return prefix;
}

/** Splits `text` in two if it does not fit `box`, at a space or else near the middle. */
export function wrapText(text: string, box: LabelBox): [string] | [string, string] {
  if (canFitText(text, box)) return [text];

  const prefixLength = getFittingPrefix(text, box).length;
  const spaceIndex = text.lastIndexOf(' ', prefixLength);
  const characters = Array.from(text);
  const middleIndex = characters.slice(0, Math.ceil(characters.length / 2)).join('').length;
  const breakIndex = spaceIndex > 0 ? spaceIndex : Math.min(middleIndex, prefixLength);
  return [text.slice(0, breakIndex), text.slice(breakIndex).trimStart()];
}

/** Shrinks `text` to fit `box`, and truncates it if it is still too wide at `minFontSize`. */
export function fitLabel(text: string, box: LabelBox, fill: string): Label {
  const visibleText = canFitText(text, box)
    ? text
    : getFittingPrefix(text, box, ELLIPSIS).trimEnd() + ELLIPSIS;
  const fontSize = Math.min(
    box.maxFontSize,
    box.maxWidth / estimateWidth(visibleText, box.tracking),
  );
  const letterSpacing = box.tracking * fontSize;
  return { text: visibleText, x: box.x, y: box.y, fontSize, letterSpacing, fill };
}
