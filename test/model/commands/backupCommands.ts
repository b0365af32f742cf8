import type { TextFile } from '../../../src/services/files/FileService';
import { createBackupFile, importBackup } from '../../../src/store/backupThunks';
import { parseBackupText } from '../../builders/backupFiles';
import type { Command, CommandContext, CommandGenerators } from '../Command';
import { cloneValue, findById, hasId, type ModelRecords } from '../Model';
import { canHoldRoll } from '../modelRules';

/** Recent backups share records with the collection, so that a merge has conflicts to resolve. */
const RECENT_BACKUP_COUNT = 3;

function mergeById<Item extends { id: string; updatedAt: string }>(
  localItems: Item[],
  backupItems: Item[],
): Item[] {
  const latestItems = localItems.map((localItem) => {
    const backupItem = findById(backupItems, localItem.id);
    return backupItem && backupItem.updatedAt > localItem.updatedAt ? backupItem : localItem;
  });
  return [...latestItems, ...backupItems.filter(({ id }) => !hasId(localItems, id))];
}

/** Returns null when the app must refuse the merge. */
function mergeRecords(local: ModelRecords, backup: ModelRecords): ModelRecords | null {
  if (local.rolls.length + local.gear.length + local.customStocks.length === 0) return backup;
  if (local.settings.currency !== backup.settings.currency) return null;

  const rolls = mergeById(local.rolls, backup.rolls);
  const gear = mergeById(local.gear, backup.gear);
  const customStocks = mergeById(local.customStocks, backup.customStocks);
  const hasCameraConflict = rolls.some(
    ({ stage, cameraId }) => stage === 'loaded' && !canHoldRoll(findById(gear, cameraId)),
  );
  return hasCameraConflict ? null : { rolls, gear, customStocks, settings: local.settings };
}

function drawExport({ model, records }: CommandContext): Command {
  return {
    thunk: createBackupFile(),
    handleSuccess: ({ text }: TextFile) => {
      const backup = { text, records: cloneValue(records) };
      model.backups = [...model.backups, backup].slice(-RECENT_BACKUP_COUNT);
    },
  };
}

function drawReplace({ model, records, random }: CommandContext): Command | null {
  if (model.backups.length === 0) return null;
  const backup = random.drawItem(model.backups);
  return {
    thunk: importBackup(parseBackupText(backup.text), 'replace'),
    handleSuccess: () => Object.assign(records, cloneValue(backup.records)),
  };
}

function drawMerge({ model, records, random }: CommandContext): Command | null {
  if (model.backups.length === 0) return null;
  const backup = random.drawItem(model.backups);
  return {
    thunk: importBackup(parseBackupText(backup.text), 'merge'),
    isAllowed: () => mergeRecords(records, backup.records) !== null,
    handleSuccess: () => Object.assign(records, mergeRecords(records, cloneValue(backup.records))),
  };
}

export const BACKUP_COMMANDS: CommandGenerators = {
  createBackupFile: { weight: 6, drawCommand: drawExport },
  'importBackup:replace': { weight: 2, drawCommand: drawReplace },
  'importBackup:merge': { weight: 6, drawCommand: drawMerge },
};
