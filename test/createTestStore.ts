import type { KeyValueStorage } from '../src/services/AppServices';
import { openStore } from '../src/store/openStore';
import type { AppStore, StoreServices } from '../src/store/types';
import { NOW } from './builders';
import { seedDatabase, type SeedRecords } from './database/seedDatabase';
import { TestDatabase } from './database/TestDatabase';
import { FakeNotificationScheduler } from './fakes/FakeNotificationScheduler';

export interface FakeStoreServices extends StoreServices {
  database: TestDatabase;
  /** Assign `now` to move the time that `getNow` returns. */
  clock: { now: Date };
  notifications: FakeNotificationScheduler;
}

function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  };
}

export function createFakeStoreServices(database = new TestDatabase()): FakeStoreServices {
  const clock = { now: NOW };
  const getNow = (): Date => clock.now;
  let idCount = 0;
  return {
    database,
    clock,
    getNow,
    openDatabase: async () => database.connection,
    keyValueStorage: createMemoryStorage(),
    createId: () => `id-${++idCount}`,
    getDeviceLocale: () => ({ languageCode: 'en', currencySymbol: '$' }),
    notifications: new FakeNotificationScheduler(getNow),
  };
}

/** Opens the real store on real SQLite. `openStore(services)` then simulates a restart. */
export async function createTestStore(
  records: SeedRecords = {},
  services = createFakeStoreServices(),
): Promise<{ store: AppStore; services: FakeStoreServices }> {
  await seedDatabase(services.database.connection, records);
  return { store: await openStore(services), services };
}
