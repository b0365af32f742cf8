import { groupBy, indexById } from '../../utils/collections';
import { applyChangeSet } from '../applyChangeSet';
import type { ChangeSet, Collection } from '../collection';
import type { Frame } from '../frames/frame';
import { getGearName } from '../gear/gear';
import { MAX_ROLL_COUNT } from '../limits';
import { catalogStocks, convertCustomStock, getStock } from '../stocks/stock';
import { findUnavailableCamera } from './assertConsistency';
import { hasRecords, type Backup, type BackupRoll } from './backup';
import { BackupError } from './BackupError';
import { repairGearLinks } from './repairGearLinks';

export type ImportMode = 'merge' | 'replace';

/** Saves `rolls`, each with its frames from `backup`. */
function planRolls(
  rolls: readonly BackupRoll[],
  backup: Backup,
  collection: Collection,
): Pick<ChangeSet, 'savedRolls' | 'frameLogs'> {
  const localRollsById = indexById(collection.rolls);
  const framesByRollId = groupBy(backup.frames, (frame) => frame.rollId);
  return {
    savedRolls: rolls.map((roll) => {
      // A roll that keeps its expiry keeps its reminder, so that a delivered one is not repeated.
      const localRoll = localRollsById.get(roll.id);
      return localRoll?.expiry === roll.expiry
        ? { ...roll, notifId: localRoll.notifId, reminderAt: localRoll.reminderAt }
        : { ...roll, notifId: null, reminderAt: null };
    }),
    frameLogs: rolls.map(({ id }) => ({ rollId: id, frames: framesByRollId.get(id) ?? [] })),
  };
}

function planReplace(collection: Collection, backup: Backup): ChangeSet {
  return {
    clearsRecords: true,
    settings: backup.settings,
    savedCustomStocks: backup.customStocks,
    savedGear: backup.gear,
    ...planRolls(backup.rolls, backup, collection),
  };
}

/** Returns the `records` that `localRecords` lacks, or has with an earlier `updatedAt`. */
function filterNewerRecords<Item extends { id: string; updatedAt: string }>(
  records: readonly Item[],
  localRecords: readonly Item[],
): Item[] {
  const localRecordsById = indexById(localRecords);
  return records.filter(
    ({ id, updatedAt }) => updatedAt > (localRecordsById.get(id)?.updatedAt ?? ''),
  );
}

/** Each side is valid by itself, but a roll and its camera can come from different sides. */
function assertMergedCollection({ rolls, gear, customStocks }: Collection): void {
  if (rolls.length > MAX_ROLL_COUNT) throw new BackupError({ code: 'tooManyRolls' });

  const gearById = indexById(gear);
  for (const roll of rolls) {
    const camera = findUnavailableCamera(roll, gearById);
    if (!camera) continue;
    const stocksById = indexById([...catalogStocks, ...customStocks.map(convertCustomStock)]);
    throw new BackupError({
      code: 'cameraConflict',
      stockName: getStock(stocksById, roll.stockId).name,
      cameraName: getGearName(camera),
    });
  }
}

function planMerge(
  collection: Collection,
  backup: Backup,
  localFrames: readonly Frame[],
): ChangeSet {
  const backupCurrency = backup.settings.currency;
  const localCurrency = collection.settings.currency;
  if (backupCurrency !== localCurrency) {
    throw new BackupError({ code: 'currencyMismatch', backupCurrency, localCurrency });
  }

  const changes: ChangeSet = {
    savedCustomStocks: filterNewerRecords(backup.customStocks, collection.customStocks),
    savedGear: filterNewerRecords(backup.gear, collection.gear),
    ...planRolls(filterNewerRecords(backup.rolls, collection.rolls), backup, collection),
  };
  const mergedCollection = applyChangeSet(collection, changes);
  assertMergedCollection(mergedCollection);
  return repairGearLinks(changes, mergedCollection, localFrames);
}

/**
 * An empty collection is always replaced. Throws a `BackupError` when a merge is refused. Only a
 * merge that is written needs `localFrames`; a preview counts no frames.
 */
export function planBackupImport(
  collection: Collection,
  backup: Backup,
  mode: ImportMode,
  localFrames: readonly Frame[] = [],
): ChangeSet {
  return mode === 'merge' && hasRecords(collection)
    ? planMerge(collection, backup, localFrames)
    : planReplace(collection, backup);
}
