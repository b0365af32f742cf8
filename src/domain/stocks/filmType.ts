import { FILM_KINDS } from './filmKind';
import type { Stock } from './stock';

/** The kinds as users see them. Instant film has no kind of its own, only a process. */
export const FILM_TYPES = [...FILM_KINDS, 'instant'] as const;
export type FilmType = (typeof FILM_TYPES)[number];

export function getFilmType(stock: Pick<Stock, 'kind' | 'process'>): FilmType | null {
  return stock.process === 'Instant' ? 'instant' : stock.kind;
}
