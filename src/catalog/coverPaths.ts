import { normalizeSearchText } from '../utils/text';
import type { BodyStyle } from './types';

/** Returns the path of a film's cover, relative to assets/covers/. */
export function getFilmCoverPath(stockId: string): string {
  return `film/${stockId}.webp`;
}

/** Returns the path of a gear cover, relative to assets/covers/. Models share it by body style. */
export function getGearCoverPath(brand: string, bodyStyle: BodyStyle): string {
  return `gear/${normalizeSearchText(brand)}-${bodyStyle}.webp`;
}
