import { filmStocks } from '../src/catalog/filmCatalog';
import type { FilmCsvOptions, FilmCsvResult } from '../src/domain/spreadsheet/importTypes';
import { parseFilmCsv } from '../src/domain/spreadsheet/parseFilmCsv';
import { NOW } from './builders';

/** Parses `text` against the bundled catalog, at `NOW`. */
export function parseCsv(text: string, options?: FilmCsvOptions): FilmCsvResult {
  return parseFilmCsv(text, filmStocks, NOW, options);
}
