import { groupBy } from '../../utils/collections';
import type { Gear } from '../gear/gear';
import type { GearType } from '../gear/gearType';
import type { Roll } from '../rolls/roll';
import { getFilmType, type FilmType } from '../stocks/filmType';
import { getStock, type StocksById } from '../stocks/stock';
import { computeBreakdown, type Breakdown } from './breakdown';

interface Inventory<Type> {
  /** The key of items without a brand is the empty string. */
  byBrand: Breakdown<string>;
  byType: Breakdown<Type>;
}

/** Covers the film in stock. */
export function computeFilmInventory(
  rolls: readonly Roll[],
  stocksById: StocksById,
): Inventory<FilmType | 'unknown'> {
  const inStockRolls = rolls.filter((roll) => roll.stage === 'in_stock');
  const stockCounts = [...groupBy(inStockRolls, (roll) => roll.stockId)].map(
    ([stockId, stockRolls]) => ({ stock: getStock(stocksById, stockId), count: stockRolls.length }),
  );
  return {
    byBrand: computeBreakdown(stockCounts.map(({ stock, count }) => ({ key: stock.brand, count }))),
    byType: computeBreakdown(
      stockCounts.map(({ stock, count }) => ({ key: getFilmType(stock) ?? 'unknown', count })),
    ),
  };
}

/** Covers the owned gear. */
export function computeGearInventory(gear: readonly Gear[]): Inventory<GearType> {
  const ownedGear = gear.filter((item) => item.status === 'owned');
  return {
    byBrand: computeBreakdown(ownedGear.map((item) => ({ key: item.brand, count: 1 }))),
    byType: computeBreakdown(ownedGear.map((item) => ({ key: item.type, count: 1 }))),
  };
}
