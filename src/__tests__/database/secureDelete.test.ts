import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildCustomStock, buildFrames, buildGear, buildRoll } from '../../../test/builders';
import { createFakeStoreServices, createTestStore } from '../../../test/createTestStore';
import type { SeedRecords } from '../../../test/database/seedDatabase';
import { TestDatabase } from '../../../test/database/TestDatabase';
import { deleteCustomStock } from '../../store/customStockThunks';
import { deleteGear } from '../../store/gearThunks';
import { deleteRolls } from '../../store/rollThunks';
import { deleteAllRecords } from '../../store/settingsThunks';
import type { AppThunk } from '../../store/types';

const PRIVATE_TEXT = 'N7654321';
const gear = buildGear({ serialNumber: PRIVATE_TEXT });
const stock = buildCustomStock({ model: PRIVATE_TEXT });
const roll = buildRoll({ stage: 'finished', note: PRIVATE_TEXT });
const frames = buildFrames(roll, 1, { note: PRIVATE_TEXT });

describe('a deletion', () => {
  let directory: string;
  let database: TestDatabase;

  function listFilesWithPrivateText(): string[] {
    return readdirSync(directory).filter((fileName) =>
      readFileSync(path.join(directory, fileName)).includes(PRIVATE_TEXT),
    );
  }

  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'silvershelf-'));
    database = new TestDatabase(path.join(directory, 'test.db'));
  });

  afterEach(() => {
    database.sqlite.close();
    rmSync(directory, { recursive: true });
  });

  it.each<[string, SeedRecords, AppThunk<unknown>]>([
    ['a roll and its frames', { rolls: [roll], frames }, deleteRolls([roll.id])],
    ['gear', { gear: [gear] }, deleteGear(gear.id)],
    ['a custom stock', { customStocks: [stock] }, deleteCustomStock(stock.id)],
    ['all records', { rolls: [roll], frames, gear: [gear] }, deleteAllRecords()],
  ])('removes %s from the database files', async (_description, records, thunk) => {
    const { store } = await createTestStore(records, createFakeStoreServices(database));
    expect(listFilesWithPrivateText()).not.toEqual([]);

    await store.dispatch(thunk);

    expect(listFilesWithPrivateText()).toEqual([]);
  });

  it('succeeds when the checkpoint after its commit fails', async () => {
    const { store } = await createTestStore({ gear: [gear] }, createFakeStoreServices(database));
    database.shouldFail = (sql) => sql.includes('wal_checkpoint');

    await store.dispatch(deleteGear(gear.id));

    expect(store.getState().collection.gear).toEqual([]);
  });
});
