import type { FilmColors, FilmLayout } from '../filmLayouts';

interface FilmDesign {
  stockId: string;
  layout: FilmLayout;
  colors: FilmColors;
  /** The name of the product line, as printed on the cover. */
  line: string;
  /** Replaces the ISO number, as in "500T". */
  speed?: string;
}

type SeriesRow = [stockId: string, line: string, body: string, accent: string, speed?: string];

/** Defines covers that share `layout` and the `header` color. */
export function defineSeries(layout: FilmLayout, header: string, rows: SeriesRow[]): FilmDesign[] {
  return rows.map(([stockId, line, body, accent, speed]) => ({
    stockId,
    layout,
    colors: { header, body, accent },
    line,
    speed,
  }));
}
