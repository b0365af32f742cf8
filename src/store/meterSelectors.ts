import { findFilmStock } from '../catalog/filmCatalog';
import type { Reciprocity } from '../catalog/types';
import type { Roll } from '../domain/rolls/roll';
import { getStock, type Stock } from '../domain/stocks/stock';
import { compareAscending } from '../utils/collections';
import { createAppSelector, selectLoadedRolls, selectStocksById } from './selectors';

export interface MeterRoll extends Pick<Roll, 'id' | 'cameraName' | 'exposures'> {
  stock: Stock;
  /** The shot ISO, else the box speed; null for a custom stock without one. */
  iso: number | null;
  reciprocity: Reciprocity | null;
}

/** The loaded rolls, the most recently loaded first. */
export const selectMeterRolls = createAppSelector(
  [selectLoadedRolls, selectStocksById],
  (rolls, stocksById): MeterRoll[] =>
    [...rolls]
      .sort((left, right) => compareAscending(right.loadedAt ?? '', left.loadedAt ?? ''))
      .map(({ id, cameraName, exposures, exposureIndex, stockId }) => {
        const stock = getStock(stocksById, stockId);
        const reciprocity = findFilmStock(stockId)?.reciprocity ?? null;
        return { id, cameraName, exposures, stock, iso: exposureIndex ?? stock.iso, reciprocity };
      }),
);
