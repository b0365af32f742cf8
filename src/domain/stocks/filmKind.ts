export const FILM_KINDS = ['color_neg', 'slide', 'bw', 'cine'] as const;
export type FilmKind = (typeof FILM_KINDS)[number];
