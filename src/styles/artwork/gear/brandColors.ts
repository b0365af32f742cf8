import { normalizeSearchText } from '../../../utils/text';
import { deriveColor } from '../colors';

/** Keyed by normalized brand. None is near black or silver, the colors of the drawings. */
const BRAND_COLORS = new Map([
  ['bronica', '#A85C28'],
  ['canon', '#A82238'],
  ['contax', '#BFA981'],
  ['fujifilm', '#12804F'],
  ['gossen', '#6BAF5C'],
  ['graflex', '#85583F'],
  ['hasselblad', '#5C6C80'],
  ['konica', '#4DB1DC'],
  ['leica', '#D2282C'],
  ['linhof', '#8C3D5C'],
  ['mamiya', '#3775A6'],
  ['minolta', '#1568CF'],
  ['nikon', '#F5C814'],
  ['olympus', '#30489E'],
  ['pentax', '#C9385A'],
  ['polaroid', '#1478BE'],
  ['ricoh', '#C8452A'],
  ['rollei', '#8A9985'],
  ['sekonic', '#F29A2E'],
  ['yashica', '#177C82'],
]);

/** Returns the color of a known `brand`, or a color derived from its name. */
export function getBrandColor(brand: string): string {
  return BRAND_COLORS.get(normalizeSearchText(brand)) ?? deriveColor(brand);
}
