import { indexById } from '../../utils/collections';
import { applyChangeSet } from '../applyChangeSet';
import type { Collection } from '../collection';
import type { Backup, RecordList } from './backup';
import { BackupError, type BackupViolation } from './BackupError';
import { planBackupImport, type ImportMode } from './planBackupImport';

export const CHANGE_KINDS = ['added', 'changed', 'removed'] as const;
type ChangeCounts = Record<(typeof CHANGE_KINDS)[number], number>;

export type ImportCounts = Record<RecordList, ChangeCounts>;
export type ImportPreview =
  { counts: ImportCounts; violation: null } | { counts: null; violation: BackupViolation };

function hasEqualFields<Item extends object>(left: Item, right: Item): boolean {
  return (
    left === right || (Object.keys(left) as (keyof Item)[]).every((key) => left[key] === right[key])
  );
}

function countChanges<Item extends { id: string }>(
  previousRecords: readonly Item[],
  nextRecords: readonly Item[],
): ChangeCounts {
  const previousRecordsById = indexById(previousRecords);
  let added = 0;
  let changed = 0;
  for (const record of nextRecords) {
    const previousRecord = previousRecordsById.get(record.id);
    if (!previousRecord) added += 1;
    else if (!hasEqualFields(previousRecord, record)) changed += 1;
  }
  return { added, changed, removed: previousRecords.length + added - nextRecords.length };
}

/** Counts what importing `backup` would add, change and remove, or says why it is refused. */
export function previewImport(
  collection: Collection,
  backup: Backup,
  mode: ImportMode,
): ImportPreview {
  try {
    const nextCollection = applyChangeSet(collection, planBackupImport(collection, backup, mode));
    const counts = {
      rolls: countChanges(collection.rolls, nextCollection.rolls),
      gear: countChanges(collection.gear, nextCollection.gear),
      customStocks: countChanges(collection.customStocks, nextCollection.customStocks),
    };
    return { counts, violation: null };
  } catch (error) {
    if (error instanceof BackupError) return { counts: null, violation: error.violation };
    throw error;
  }
}
