import { groupBy } from '../../utils/collections';
import type { Collection } from '../collection';
import { getRollGroupKey } from '../rolls/groupRolls';
import type { RollPurchase } from '../rolls/rollForms';
import type { Stock, StocksById } from '../stocks/stock';
import type { Assumption, FilmName, FilmRow } from './importTypes';
import { getDefaultFormat } from './parseFilmRow';
import { createCustomStockFinder, getFilmKey, normalizeBrand } from './stocks/customStockNames';

export type StockChoice = { stockId: string } | { customFilm: FilmName };

/** The matches that the user changed, by `getFilmKey` of the name in the file. */
export type StockChoices = Partial<Record<string, StockChoice>>;

/** A row of the file, resolved against the collection and the user's choices. */
export interface ReviewRow {
  source: FilmRow;
  /** Null when the import creates a custom stock from `customFilm`. */
  stock: Stock | null;
  customFilm: FilmName;
  purchase: Omit<RollPurchase, 'stockId'>;
  assumptions: Assumption[];
  status: 'duplicate' | 'invalid' | 'uncertain' | 'ready';
}

const NAME_ASSUMPTIONS: Assumption[] = ['partialName', 'ambiguousName', 'differentIso'];

export function isNameAssumption(assumption: Assumption): boolean {
  return NAME_ASSUMPTIONS.includes(assumption);
}

function getStatus(source: FilmRow, isKnownFilm: boolean, isInStock: boolean): ReviewRow['status'] {
  if (isInStock) return 'duplicate';
  if (source.omittedCells.length > 0) return 'invalid';
  // The status ignores the user's choice, so that a card stays in its section after a change.
  return isKnownFilm && !source.assumptions.some(isNameAssumption) ? 'ready' : 'uncertain';
}

export function buildReviewRows(
  rows: readonly FilmRow[],
  choices: StockChoices,
  { rolls, customStocks }: Pick<Collection, 'rolls' | 'customStocks'>,
  stocksById: StocksById,
): ReviewRow[] {
  const findCustomStock = createCustomStockFinder(customStocks);
  const inStockKeys = new Set(
    rolls.filter(({ stage }) => stage === 'in_stock').map(getRollGroupKey),
  );

  const rowsByFilm = groupBy(rows, ({ film, stockId }) => JSON.stringify([film, stockId]));
  const reviewRows = [...rowsByFilm.values()].flatMap((filmRows) => {
    const [{ film, stockId }] = filmRows;
    const matchedId = findCustomStock(film)?.id ?? stockId;
    const userChoice = choices[getFilmKey(film)];
    const choice: StockChoice =
      userChoice ?? (matchedId ? { stockId: matchedId } : { customFilm: film });
    const customFilm = normalizeBrand('customFilm' in choice ? choice.customFilm : film);
    const chosenId = 'stockId' in choice ? choice.stockId : findCustomStock(customFilm)?.id;
    const stock = stocksById.get(chosenId ?? '') ?? null;
    const isNameSettled = userChoice !== undefined || stock?.source === 'custom';

    return filmRows.map((source): ReviewRow => {
      const { quantity, unitPriceCents, purchasedAt, expiry, note, assumptions } = source;
      const format = assumptions.includes('defaultFormat')
        ? getDefaultFormat(stock)
        : source.format;
      const purchase = { quantity, format, unitPriceCents, purchasedAt, expiry, note };
      const isInStock =
        stock !== null && inStockKeys.has(getRollGroupKey({ ...purchase, stockId: stock.id }));
      return {
        source,
        stock,
        customFilm,
        purchase,
        assumptions: assumptions.filter((item) => !(isNameSettled && isNameAssumption(item))),
        status: getStatus(source, matchedId !== null, isInStock),
      };
    });
  });
  return reviewRows.sort((left, right) => left.source.rowNumber - right.source.rowNumber);
}
