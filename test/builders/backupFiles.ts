import type { Backup } from '../../src/domain/backup/backup';
import { parseBackup } from '../../src/domain/backup/parseBackup';
import { serializeBackup } from '../../src/domain/backup/serializeBackup';
import type { SeedRecords } from '../database/seedDatabase';
import { buildSettings, NOW } from '.';

export function buildBackupText({
  rolls = [],
  gear = [],
  customStocks = [],
  frames = [],
  settings = buildSettings(),
}: SeedRecords): string {
  return serializeBackup({ rolls, gear, customStocks, settings }, frames, NOW);
}

export function parseBackupText(text: string): Backup {
  return parseBackup(new TextEncoder().encode(text));
}

export function buildBackup(records: SeedRecords): Backup {
  return parseBackupText(buildBackupText(records));
}
