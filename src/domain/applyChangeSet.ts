import { indexById } from '../utils/collections';
import type { ChangeSet, Collection } from './collection';

/** Keeps the identity of unchanged records, and of `records` itself when nothing changes. */
function applyToRecords<Item extends { id: string }>(
  records: readonly Item[],
  savedRecords: readonly Item[] = [],
  deletedIds: readonly string[] = [],
): readonly Item[] {
  if (savedRecords.length === 0 && deletedIds.length === 0) return records;

  const unappliedRecords = indexById(savedRecords);
  const nextRecords = records
    .map((record) => {
      const savedRecord = unappliedRecords.get(record.id);
      if (savedRecord) unappliedRecords.delete(record.id);
      return savedRecord ?? record;
    })
    .concat([...unappliedRecords.values()]);
  if (deletedIds.length === 0) return nextRecords;

  const deletedIdSet = new Set(deletedIds);
  return nextRecords.filter((record) => !deletedIdSet.has(record.id));
}

function applyToFrameCounts(
  frameCounts: Collection['frameCounts'],
  { frameLogs = [], deletedRollIds = [] }: ChangeSet,
): Collection['frameCounts'] {
  if (frameLogs.length === 0 && deletedRollIds.length === 0) return frameCounts;

  const nextCounts = { ...frameCounts };
  for (const { rollId, frames } of frameLogs) {
    if (frames.length > 0) nextCounts[rollId] = frames.length;
    else delete nextCounts[rollId];
  }
  for (const rollId of deletedRollIds) delete nextCounts[rollId];
  return nextCounts;
}

/** The in-memory counterpart of `writeChangeSet`. */
export function applyChangeSet(collection: Collection, changes: ChangeSet): Collection {
  const base: Omit<Collection, 'settings'> = changes.clearsRecords
    ? { rolls: [], gear: [], customStocks: [], frameCounts: {} }
    : collection;
  return {
    rolls: applyToRecords(base.rolls, changes.savedRolls, changes.deletedRollIds),
    gear: applyToRecords(base.gear, changes.savedGear, changes.deletedGearIds),
    customStocks: applyToRecords(
      base.customStocks,
      changes.savedCustomStocks,
      changes.deletedCustomStockIds,
    ),
    frameCounts: applyToFrameCounts(base.frameCounts, changes),
    settings: changes.settings ?? collection.settings,
  };
}
