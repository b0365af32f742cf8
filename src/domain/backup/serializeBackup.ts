import type { Collection } from '../collection';
import type { Frame } from '../frames/frame';
import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from './backup';
import { parseBackup } from './parseBackup';

/** Returns the text of a backup file. Throws a `BackupError` when an import would refuse it. */
export function serializeBackup(
  { settings, customStocks, gear, rolls }: Omit<Collection, 'frameCounts'>,
  frames: readonly Frame[],
  now: Date,
): string {
  const backup: Backup = {
    exportedAt: now.toISOString(),
    settings,
    customStocks,
    gear,
    rolls: rolls.map(({ notifId, reminderAt, ...backupRoll }) => backupRoll),
    frames,
  };
  const text = JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup });
  parseBackup(new TextEncoder().encode(text));
  return text;
}
