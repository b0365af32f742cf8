import type { SqlConnection } from '../src/database/SqlConnection';
import {
  createDefaultSettings,
  type DeviceLocale,
  type Settings,
} from '../src/domain/settings/settings';
import { openDeviceDatabase } from '../src/services/openDeviceDatabase';
import { generateCollection } from '../test/builders/generateCollection';
import { injectFailures, isWriteStatement } from '../test/database/injectFailures';
import { seedDatabase, type SeedRecords } from '../test/database/seedDatabase';
import { createDemoRecords } from './demo/createDemoRecords';

function createScenarioRecords(scenario: string | null, settings: Settings): SeedRecords {
  const now = new Date();
  switch (scenario) {
    case 'demo':
      return createDemoRecords(now, settings);
    case 'collector':
      return generateCollection({ rollCount: 150, gearCount: 40, now, settings });
    case 'large':
      return generateCollection({ rollCount: 3_000, now, settings });
    default:
      return { settings };
  }
}

/** A scenario or a failure uses an in-memory database, and leaves the stored one untouched. */
export async function openPreviewDatabase(
  parameters: URLSearchParams,
  locale: DeviceLocale,
): Promise<SqlConnection> {
  const scenario = parameters.get('scenario');
  const failure = parameters.get('database');
  if (scenario === null && failure === null) return openDeviceDatabase();
  if (failure === 'unreadable') throw new Error('Preview failure: database=unreadable');

  const connection = await openDeviceDatabase(':memory:');
  if (failure === 'newer') {
    await connection.executeScript('PRAGMA user_version = 9999');
    return connection;
  }
  await seedDatabase(connection, createScenarioRecords(scenario, createDefaultSettings(locale)));
  if (failure === 'unreadable-frames')
    return injectFailures(connection, (sql) => sql.startsWith('SELECT * FROM frames'));
  return failure === 'full' ? injectFailures(connection, isWriteStatement) : connection;
}
