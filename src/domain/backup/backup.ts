import type { z } from 'zod';

import type { Collection } from '../collection';
import type { Frame } from '../frames/frame';
import { rollSchema } from '../rolls/roll';

export const BACKUP_FORMAT = 'silvershelf-backup';
/** A change to a record schema needs a new version, and a conversion from each older one. */
export const BACKUP_VERSION = 1;

/** Reminders belong to the device, and are rebuilt after an import. */
export const backupRollSchema = rollSchema.omit({ notifId: true, reminderAt: true });
export type BackupRoll = z.infer<typeof backupRollSchema>;

export interface Backup extends Pick<Collection, 'settings' | 'customStocks' | 'gear'> {
  exportedAt: string;
  rolls: readonly BackupRoll[];
  frames: readonly Frame[];
}

/** The lists whose records have an `id`. */
export const RECORD_LISTS = ['rolls', 'gear', 'customStocks'] as const;
export type RecordList = (typeof RECORD_LISTS)[number];
export type BackupList = RecordList | 'frames';

export function hasRecords(collection: Collection): boolean {
  return RECORD_LISTS.some((list) => collection[list].length > 0);
}
