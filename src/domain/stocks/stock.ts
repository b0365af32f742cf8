import { filmStocks, findFilmStock } from '../../catalog/filmCatalog';
import type { FilmProcess, FilmStock } from '../../catalog/types';
import { buildSearchText } from '../../utils/search';
import { joinBrandAndName } from '../../utils/text';
import { getRecord } from '../collection';
import { FILM_FORMATS, type FilmFormat } from '../formats';
import type { Roll } from '../rolls/roll';
import { RuleError } from '../RuleError';
import type { CustomStock } from './customStock';
import type { FilmKind } from './filmKind';

/** A catalog stock or a custom stock, in the one shape that lists and forms use. */
export interface Stock {
  id: string;
  source: Roll['stockSource'];
  brand: string;
  model: string;
  /** Brand and model. */
  name: string;
  iso: number | null;
  kind: FilmKind | null;
  process: FilmProcess | null;
  formats: readonly FilmFormat[];
  coverAsset: string | null;
  searchText: string;
}

export type StocksById = ReadonlyMap<string, Stock>;

function convertCatalogStock(stock: FilmStock): Stock {
  const { id, brand, model, iso, kind, process, formats, coverAsset } = stock;
  // Every pair is indexed, because Chinese is typed without a space: "柯达炮塔".
  const names = [brand, ...stock.brandAliases].flatMap((brandName) =>
    [model, ...stock.aliases].map((modelName) => brandName + modelName),
  );
  const searchText = buildSearchText([...names, String(iso)]);
  const name = joinBrandAndName(brand, model);
  return {
    id,
    source: 'catalog',
    brand,
    model,
    name,
    iso,
    kind,
    process,
    formats,
    coverAsset,
    searchText,
  };
}

export const catalogStocks: readonly Stock[] = filmStocks.map(convertCatalogStock);

export function convertCustomStock({ id, brand, model, iso, kind }: CustomStock): Stock {
  const name = joinBrandAndName(brand, model);
  return {
    id,
    source: 'custom',
    brand,
    model,
    name,
    iso,
    kind,
    process: null,
    formats: FILM_FORMATS,
    coverAsset: null,
    searchText: buildSearchText([name, String(iso ?? '')]),
  };
}

export function getStock(stocksById: StocksById, stockId: string): Stock {
  const stock = stocksById.get(stockId);
  if (!stock) throw new RuleError('recordMissing', `No stock has id ${stockId}`);
  return stock;
}

/** Throws when `stockId` is in neither the catalog nor `customStocks`. */
export function getStockSource(
  stockId: string,
  customStocks: readonly CustomStock[],
): Roll['stockSource'] {
  if (findFilmStock(stockId)) return 'catalog';
  getRecord(customStocks, stockId);
  return 'custom';
}

/** Returns the model, or the full name where the model is a bare number ("Fujifilm 400"). */
export function getShortStockName(stock: Stock): string {
  return /^\d+$/.test(stock.model) ? stock.name : stock.model;
}
