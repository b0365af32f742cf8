import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseBackupText } from '../../../test/builders/backupFiles';
import { createFakeStoreServices } from '../../../test/createTestStore';
import { TestDatabase } from '../../../test/database/TestDatabase';
import catalogIds from '../../../test/fixtures/catalog-ids-v1.json';
import expectedRecords from '../../../test/fixtures/database-v1-records.json';
import { findFilmStock } from '../../catalog/filmCatalog';
import { findGearModel } from '../../catalog/gearCatalog';
import { MIGRATIONS } from '../../database/migrations';
import { prepareDatabase } from '../../database/prepareDatabase';
import { createBackupFile } from '../../store/backupThunks';
import { fetchFrames } from '../../store/frameThunks';
import { openStore } from '../../store/openStore';
import type { AppStore } from '../../store/types';

const DUMP_PATH = path.join(__dirname, '../../../test/fixtures/database-v1.sql');

function restoreDump(): TestDatabase {
  const database = new TestDatabase();
  // SQLite stores the text of a CREATE statement, and Git can check it out with CRLF.
  database.sqlite.exec(readFileSync(DUMP_PATH, 'utf8').replaceAll('\r\n', '\n'));
  return database;
}

function openFixtureStore(): Promise<AppStore> {
  const services = createFakeStoreServices(restoreDump());
  services.notifications.permission = 'granted';
  return openStore(services);
}

function readSchema({ connection }: TestDatabase): Promise<unknown[]> {
  return connection.getRows('SELECT type, name, sql FROM sqlite_schema ORDER BY name');
}

describe('a version 1 database', () => {
  it('opens with its records and settings', async () => {
    const { frames, ...records } = expectedRecords;

    const store = await openFixtureStore();

    expect(store.getState().collection).toEqual({ ...records, frameCounts: { 'roll-2': 2 } });
  });

  it('opens with its frames', async () => {
    const store = await openFixtureStore();

    expect(await store.dispatch(fetchFrames('roll-2'))).toEqual(expectedRecords.frames);
  });

  it('exports a backup that an import accepts', async () => {
    const store = await openFixtureStore();

    const { text } = await store.dispatch(createBackupFile());

    expect(parseBackupText(text).rolls).toHaveLength(expectedRecords.rolls.length);
  });

  it('has the schema that the first migration produces', async () => {
    const migratedDatabase = new TestDatabase();

    await prepareDatabase(migratedDatabase.connection, MIGRATIONS.slice(0, 1));

    expect(await readSchema(migratedDatabase)).toEqual(await readSchema(restoreDump()));
  });

  it('has a fixture with a value in every column', async () => {
    const { connection, sqlite } = restoreDump();
    const columns = await connection.getRows<{ tableName: string; columnName: string }>(
      `SELECT tables.name AS tableName, columns.name AS columnName
       FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns`,
    );

    const emptyColumns = columns.filter(
      ({ tableName, columnName }) =>
        !sqlite.prepare(`SELECT 1 FROM ${tableName} WHERE ${columnName} <> ''`).get(),
    );

    expect(columns).toHaveLength(61);
    expect(emptyColumns).toEqual([]);
  });
});

describe('the catalog ids of version 1, to which stored records refer', () => {
  it('all exist in the film catalog', () => {
    expect(catalogIds.filmStockIds.filter((id) => !findFilmStock(id))).toEqual([]);
  });

  it('all exist in the gear catalog', () => {
    expect(catalogIds.gearModelIds.filter((id) => !findGearModel(id))).toEqual([]);
  });
});
