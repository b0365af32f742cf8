import type { ChangeSet, Collection } from '../domain/collection';
import type { Settings } from '../domain/settings/settings';
import { frameRepository } from './repositories/frameRepository';
import {
  customStockRepository,
  gearRepository,
  rollRepository,
} from './repositories/recordRepositories';
import { settingsRepository } from './repositories/settingsRepository';
import type { SqlConnection } from './SqlConnection';

/** Reads the collection. The first launch stores `defaultSettings`, which fixes the currency. */
export async function loadCollection(
  connection: SqlConnection,
  defaultSettings: Settings,
): Promise<Collection> {
  const storedSettings = await settingsRepository.findSettings(connection);
  if (!storedSettings) await settingsRepository.saveSettings(connection, defaultSettings);
  return {
    rolls: await rollRepository.getAll(connection),
    gear: await gearRepository.getAll(connection),
    customStocks: await customStockRepository.getAll(connection),
    frameCounts: await frameRepository.countByRoll(connection),
    settings: storedSettings ?? defaultSettings,
  };
}

/** Writes `changes` in an order that satisfies the foreign keys. Call it in a transaction. */
export async function writeChangeSet(connection: SqlConnection, changes: ChangeSet): Promise<void> {
  if (changes.clearsRecords) {
    await rollRepository.deleteAll(connection);
    await gearRepository.deleteAll(connection);
    await customStockRepository.deleteAll(connection);
  }
  await customStockRepository.saveMany(connection, changes.savedCustomStocks);
  await gearRepository.saveMany(connection, changes.savedGear);
  await rollRepository.saveMany(connection, changes.savedRolls);
  await frameRepository.replaceLogs(connection, changes.frameLogs);
  await rollRepository.deleteMany(connection, changes.deletedRollIds);
  await gearRepository.deleteMany(connection, changes.deletedGearIds);
  await customStockRepository.deleteMany(connection, changes.deletedCustomStockIds);
  if (changes.settings) await settingsRepository.saveSettings(connection, changes.settings);
}
