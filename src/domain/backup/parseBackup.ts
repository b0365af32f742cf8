import { z } from 'zod';

import { instantSchema } from '../fieldSchemas';
import { frameSchema } from '../frames/frame';
import { gearSchema } from '../gear/gear';
import { MAX_BACKUP_BYTES, MAX_ROLL_COUNT } from '../limits';
import { settingsSchema } from '../settings/settings';
import { customStockSchema } from '../stocks/customStock';
import { assertConsistency } from './assertConsistency';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupRollSchema,
  type Backup,
  type BackupList,
} from './backup';
import { BackupError } from './BackupError';

const signatureSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });

const headerSchema = z.object({
  exportedAt: instantSchema,
  settings: settingsSchema,
  customStocks: z.array(z.unknown()),
  gear: z.array(z.unknown()),
  rolls: z.array(z.unknown()),
  frames: z.array(z.unknown()),
});

export function assertBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_BYTES) throw new BackupError({ code: 'tooLarge' });
}

function decodeJson(bytes: Uint8Array): unknown {
  try {
    // The decoder removes a byte order mark.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    const leadingText = new TextDecoder().decode(bytes.subarray(0, 1024)).trim();
    if (leadingText === '') throw new BackupError({ code: 'empty' });
    throw new BackupError({ code: leadingText.startsWith('{') ? 'truncated' : 'foreign' });
  }
}

function getIssuePath(error: z.ZodError): string {
  // The path is empty when the record is not an object, and so lacks even an id.
  return error.issues[0]?.path.join('.') || 'id';
}

/** Stops at the first invalid record, where an array schema would collect every issue. */
function parseRecords<Item>(list: BackupList, values: unknown[], schema: z.ZodType<Item>): Item[] {
  return values.map((value, index) => {
    const result = schema.safeParse(value);
    if (result.success) return result.data;
    throw new BackupError({ code: 'invalidField', field: getIssuePath(result.error), list, index });
  });
}

/** Validates a whole backup file. Throws a `BackupError` that names the first violation. */
export function parseBackup(bytes: Uint8Array): Backup {
  assertBackupSize(bytes.length);
  const json = decodeJson(bytes);

  const signature = signatureSchema.safeParse(json);
  if (!signature.success) throw new BackupError({ code: 'foreign' });
  if (signature.data.version > BACKUP_VERSION) throw new BackupError({ code: 'newerVersion' });

  const header = headerSchema.safeParse(json);
  if (!header.success) {
    throw new BackupError({ code: 'invalidHeader', field: getIssuePath(header.error) });
  }
  const { exportedAt, settings, customStocks, gear, rolls, frames } = header.data;
  if (rolls.length > MAX_ROLL_COUNT) throw new BackupError({ code: 'tooManyRolls' });

  const backup: Backup = {
    exportedAt,
    settings,
    customStocks: parseRecords('customStocks', customStocks, customStockSchema),
    gear: parseRecords('gear', gear, gearSchema),
    rolls: parseRecords('rolls', rolls, backupRollSchema),
    frames: parseRecords('frames', frames, frameSchema),
  };
  assertConsistency(backup);
  return backup;
}
