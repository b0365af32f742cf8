import { computeLuminance } from '../../utils/luminance';
import { normalizeSearchText } from '../../utils/text';

export const WHITE = '#FFFFFF';
export const BLACK = '#17181B';

/** A translucent mid-gray, visible on both black and white covers. */
export const COVER_OUTLINE_COLOR = 'rgba(128, 136, 148, 0.4)';

/** Medium tones: white text, black camera bodies and chrome all stand out on each. */
const DERIVED_COLORS = [
  '#1F7A80',
  '#B5502F',
  '#4F5FB3',
  '#4A7A3F',
  '#94477F',
  '#2C6FA6',
  '#96661C',
  '#B03F56',
  '#6F54A8',
  '#58708A',
] as const;

const HASH_MODULUS = 1_000_003;

/** Returns a stable color for `name`, ignoring its letter case, spacing and punctuation. */
export function deriveColor(name: string): string {
  const hash = Array.from(normalizeSearchText(name)).reduce(
    (value, character) => (value * 31 + character.charCodeAt(0)) % HASH_MODULUS,
    0,
  );
  return DERIVED_COLORS[hash % DERIVED_COLORS.length] ?? DERIVED_COLORS[0];
}

/** Returns the WCAG relative luminance of `color` (#RRGGBB). */
function getLuminance(color: string): number {
  const readChannel = (offset: number): number => parseInt(color.slice(offset, offset + 2), 16);
  return computeLuminance(readChannel(1), readChannel(3), readChannel(5));
}

/** Returns the WCAG contrast ratio (1 to 21) of two #RRGGBB colors. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const ratio = (getLuminance(firstColor) + 0.05) / (getLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Returns white or black, whichever has the higher contrast on `background`. */
export function getTextColor(background: string): string {
  return getContrastRatio(WHITE, background) >= getContrastRatio(BLACK, background) ? WHITE : BLACK;
}
