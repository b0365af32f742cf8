import { filterByQuery } from '../../../utils/search';
import { catalogStocks } from '../../stocks/stock';
import type { FilmName } from '../importTypes';
import { normalizeBrand } from './customStockNames';

/** Returns a catalog search that finds stocks similar to `film`: its product line, else its brand. */
export function suggestQuery(film: FilmName): string {
  const { brand, model } = normalizeBrand(film);
  const [productLine = ''] = model.split(' ');
  const hasResults = (query: string): boolean =>
    filterByQuery(catalogStocks, query, (stock) => stock.searchText).length > 0;
  return [productLine, brand].find(hasResults) ?? '';
}
