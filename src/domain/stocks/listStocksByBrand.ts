import { groupBy } from '../../utils/collections';
import { filterByQuery } from '../../utils/search';
import type { Stock } from './stock';

export type StockCategory = 'all' | 'cine' | 'custom' | `brand:${string}`;

/** A section's stocks; `brand` is null for the custom stocks. */
export interface StockSection {
  brand: string | null;
  stocks: Stock[];
}

function isInCategory(stock: Stock, category: StockCategory): boolean {
  switch (category) {
    case 'all':
      return true;
    case 'cine':
      return stock.kind === 'cine';
    case 'custom':
      return stock.source === 'custom';
    default:
      return category === `brand:${stock.brand}`;
  }
}

export function listStocksByBrand(
  stocks: readonly Stock[],
  query: string,
  category: StockCategory,
): StockSection[] {
  const categoryStocks = stocks.filter((stock) => isInCategory(stock, category));
  const matchingStocks = filterByQuery(categoryStocks, query, (stock) => stock.searchText);
  const stocksByBrand = groupBy(matchingStocks, (stock) =>
    stock.source === 'custom' ? null : stock.brand,
  );
  return [...stocksByBrand].map(([brand, brandStocks]) => ({ brand, stocks: brandStocks }));
}
