import { indexById } from '../../utils/collections';
import type { ChangeContext, ChangeSet, Collection } from '../collection';
import { createRolls } from '../rolls/createRolls';
import type { CustomStock } from '../stocks/customStock';
import type { ReviewRow } from './importReview';
import type { FilmName } from './importTypes';
import { getFilmKey } from './stocks/customStockNames';

/** The reminder scheduler and the currency setting write these; they are not an edit of a roll. */
const AUTOMATIC_FIELDS = ['notifId', 'reminderAt', 'currency'];

/** Adds the rolls of `rows`, and one custom stock for each distinct film that has no stock. */
export function planSpreadsheetImport(
  rows: readonly ReviewRow[],
  collection: Collection,
  context: ChangeContext,
): ChangeSet {
  const createdAt = context.now.toISOString();
  const newStocksByKey = new Map<string, CustomStock>();

  function getNewStockId(film: FilmName): string {
    const key = getFilmKey(film);
    const stock = newStocksByKey.get(key) ?? {
      id: context.createId(),
      ...film,
      kind: null,
      createdAt,
      updatedAt: createdAt,
    };
    newStocksByKey.set(key, stock);
    return stock.id;
  }

  const purchases = rows.map(({ purchase, stock, customFilm }) => ({
    ...purchase,
    stockId: stock?.id ?? getNewStockId(customFilm),
  }));
  const savedCustomStocks = [...newStocksByKey.values()];
  const customStocks = [...collection.customStocks, ...savedCustomStocks];
  return {
    savedCustomStocks,
    savedRolls: createRolls(purchases, { ...collection, customStocks }, context),
  };
}

function listUnchangedIds<Item extends { id: string }>(
  importedRecords: readonly Item[],
  currentRecords: readonly Item[],
): string[] {
  const currentById = indexById(currentRecords);
  const isUnchanged = (record: Item): boolean =>
    (Object.keys(record) as (keyof Item & string)[]).every(
      (field) =>
        AUTOMATIC_FIELDS.includes(field) || currentById.get(record.id)?.[field] === record[field],
    );
  return importedRecords.filter(isUnchanged).map(({ id }) => id);
}

/** Deletes what an import added, except changed records and the stocks that remain in use. */
export function planImportUndo(
  { savedRolls = [], savedCustomStocks = [] }: ChangeSet,
  { rolls, customStocks }: Collection,
): ChangeSet {
  const deletedRollIds = new Set(listUnchangedIds(savedRolls, rolls));
  const usedStockIds = new Set(
    rolls.filter(({ id }) => !deletedRollIds.has(id)).map(({ stockId }) => stockId),
  );
  return {
    deletedRollIds: [...deletedRollIds],
    deletedCustomStockIds: listUnchangedIds(savedCustomStocks, customStocks).filter(
      (id) => !usedStockIds.has(id),
    ),
  };
}
