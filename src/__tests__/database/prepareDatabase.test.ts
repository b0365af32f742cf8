import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildGear, buildRoll } from '../../../test/builders';
import { seedDatabase, type SeedRecords } from '../../../test/database/seedDatabase';
import { TestDatabase } from '../../../test/database/TestDatabase';
import { NewerDatabaseError, prepareDatabase } from '../../database/prepareDatabase';

const FIRST_MIGRATION = 'CREATE TABLE samples (value INTEGER); INSERT INTO samples VALUES (1)';

describe('prepareDatabase', () => {
  it('applies only the pending migrations', async () => {
    const { connection } = new TestDatabase();
    await prepareDatabase(connection, [FIRST_MIGRATION]);

    await prepareDatabase(connection, [FIRST_MIGRATION, 'INSERT INTO samples VALUES (2)']);

    expect(await connection.getRows('SELECT * FROM samples')).toEqual([{ value: 1 }, { value: 2 }]);
  });

  it('rolls back a migration that fails', async () => {
    const { connection, sqlite } = new TestDatabase();

    await expect(
      prepareDatabase(connection, [FIRST_MIGRATION, 'DELETE FROM samples; INVALID']),
    ).rejects.toThrow('syntax error');

    expect(await connection.getRows('SELECT * FROM samples')).toEqual([{ value: 1 }]);
    expect(sqlite.pragma('user_version', { simple: true })).toBe(1);
  });

  it('refuses a database from a newer version', async () => {
    const { connection, sqlite } = new TestDatabase();
    sqlite.pragma('user_version = 99');

    await expect(prepareDatabase(connection)).rejects.toThrow(NewerDatabaseError);
  });

  it('enables write-ahead logging', async () => {
    const directory = mkdtempSync(path.join(tmpdir(), 'silvershelf-'));
    const { connection, sqlite } = new TestDatabase(path.join(directory, 'test.db'));

    await prepareDatabase(connection);

    expect(sqlite.pragma('journal_mode', { simple: true })).toBe('wal');
    sqlite.close();
    rmSync(directory, { recursive: true });
  });
});

describe('table constraints', () => {
  it.each<[string, SeedRecords]>([
    ['a loaded roll without a camera', { rolls: [buildRoll({ stage: 'loaded' })] }],
    [
      'a roll in an unknown camera',
      { rolls: [buildRoll({ stage: 'loaded', cameraId: 'unknown' })] },
    ],
    [
      'a finished roll without its date',
      { rolls: [buildRoll({ stage: 'finished', finishedAt: null })] },
    ],
    ['a negative price', { rolls: [buildRoll({ unitPriceCents: -1 })] }],
    ['fractional cents', { rolls: [buildRoll({ unitPriceCents: 1.5 })] }],
    ['a sale before the purchase', { gear: [buildGear({ status: 'sold', soldAt: '2000-01-01' })] }],
  ])('reject %s', async (_description, records) => {
    await expect(seedDatabase(new TestDatabase().connection, records)).rejects.toThrow(
      /constraint failed|cannot store/,
    );
  });
});
