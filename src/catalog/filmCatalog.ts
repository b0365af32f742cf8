import { getFilmCoverPath } from './coverPaths';
import brandAliasesJson from './film/brandAliases.json';
import { getFilmDescription } from './film/descriptions';
import stocksJson from './film/stocks.json';
import type { FilmStock } from './types';

type FilmFacts = Omit<FilmStock, 'brandAliases' | 'coverAsset' | 'description'>;

const aliasesByBrand: Partial<Record<string, string[]>> = brandAliasesJson;

// The catalog tests validate the JSON, so that startup does not have to.
export const filmStocks: readonly FilmStock[] = (stocksJson as FilmFacts[]).map((facts) => ({
  ...facts,
  brandAliases: aliasesByBrand[facts.brand] ?? [],
  coverAsset: getFilmCoverPath(facts.id),
  description: getFilmDescription(facts.id),
}));

const filmStocksById = new Map(filmStocks.map((stock) => [stock.id, stock]));

export function findFilmStock(stockId: string): FilmStock | undefined {
  return filmStocksById.get(stockId);
}
