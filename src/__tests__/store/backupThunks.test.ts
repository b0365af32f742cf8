import fc from 'fast-check';

import { buildCustomStock, buildRoll, buildSettings, NOW } from '../../../test/builders';
import { buildBackup, parseBackupText } from '../../../test/builders/backupFiles';
import { generateCollection } from '../../../test/builders/generateCollection';
import { createTestStore } from '../../../test/createTestStore';
import type { SeedRecords } from '../../../test/database/seedDatabase';
import fixture from '../../../test/fixtures/backup-v1.json';
import { flushReminders } from '../../../test/flushReminders';
import type { Roll } from '../../domain/rolls/roll';
import { LANGUAGES, REMINDER_DAY_OPTIONS } from '../../domain/settings/settings';
import { createBackupFile, importBackup } from '../../store/backupThunks';
import { deleteAllRecords } from '../../store/settingsThunks';

const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 10 }).map((text) => text.trim());

const recordsArbitrary = fc
  .record({
    seed: fc.integer({ min: 1, max: 1_000_000 }),
    rollCount: fc.integer({ min: 0, max: 40 }),
    text: textArbitrary,
    settings: fc.record({
      currency: fc.constantFrom('$', '¥', 'CHF'),
      reminderDays: fc.constantFrom(...REMINDER_DAY_OPTIONS),
      language: fc.constantFrom(...LANGUAGES),
    }),
  })
  .map(({ text, ...options }) => {
    const records = generateCollection({ ...options, gearCount: 6, now: NOW });
    const stock = buildCustomStock({ brand: text, iso: null });
    const { currency } = options.settings;
    const roll = buildRoll({ stockId: stock.id, stockSource: 'custom', note: text, currency });
    return { ...records, customStocks: [stock], rolls: [...records.rolls, roll] };
  });

/** Notifications are blocked, so that only the thunk under test writes. */
async function openCollection(records: SeedRecords = {}) {
  const { store, services } = await createTestStore(records);
  services.notifications.permission = 'blocked';

  async function readSnapshot() {
    await flushReminders();
    return {
      state: store.getState().collection,
      collection: await services.database.readCollection(),
      frames: await services.database.readFrames(),
    };
  }

  return { store, services, readSnapshot };
}

/** Drops some rolls and edits others, as the use of a second phone would. */
function divergeRecords(records: SeedRecords & { rolls: Roll[] }, interval: number): SeedRecords {
  const edit = { note: `Edit ${interval}`, updatedAt: new Date(2027, 0, interval).toISOString() };
  const rolls = records.rolls
    .filter((_roll, index) => index % interval !== 1)
    .map((roll, index) => (index % interval === 0 ? { ...roll, ...edit } : roll));
  const frames = records.frames?.filter(
    ({ rollId, frameNumber }) => frameNumber <= interval && rolls.some(({ id }) => id === rollId),
  );
  return { ...records, rolls, frames };
}

describe('backup', () => {
  it('imports the version 1 fixture and exports it unchanged', async () => {
    const { store, services } = await openCollection();
    services.clock.now = new Date(fixture.exportedAt);

    await store.dispatch(importBackup(parseBackupText(JSON.stringify(fixture)), 'replace'));

    expect(JSON.parse((await store.dispatch(createBackupFile())).text)).toEqual(fixture);
  });

  it('names the file by the local date and time', async () => {
    const { store } = await openCollection();

    const { name } = await store.dispatch(createBackupFile());

    expect(name).toBe('silvershelf-backup-2027-01-09-1200.json');
  });

  it('restores any collection after export and delete all', async () => {
    const property = fc.asyncProperty(recordsArbitrary, async (records) => {
      const { store, readSnapshot } = await openCollection(records);
      const expectedSnapshot = await readSnapshot();

      const { text } = await store.dispatch(createBackupFile());
      await store.dispatch(deleteAllRecords());
      await store.dispatch(importBackup(parseBackupText(text), 'replace'));

      expect(await readSnapshot()).toEqual(expectedSnapshot);
    });

    await fc.assert(property, { seed: 12, numRuns: 40 });
  });

  it('gives the same result for a second merge of one file', async () => {
    const interval = fc.integer({ min: 2, max: 6 });
    const property = fc.asyncProperty(
      recordsArbitrary,
      interval,
      interval,
      async (records, localInterval, fileInterval) => {
        const { store, readSnapshot } = await openCollection(
          divergeRecords(records, localInterval),
        );
        const backup = buildBackup(divergeRecords(records, fileInterval));
        await store.dispatch(importBackup(backup, 'merge'));
        const expectedSnapshot = await readSnapshot();

        await store.dispatch(importBackup(backup, 'merge'));

        expect(await readSnapshot()).toEqual(expectedSnapshot);
      },
    );

    await fc.assert(property, { seed: 13, numRuns: 40 });
  });

  it.each(['replace', 'merge'] as const)(
    'changes nothing when any one statement of a %s fails',
    async (mode) => {
      const backup = parseBackupText(JSON.stringify(fixture));
      const settings = buildSettings({ currency: backup.settings.currency });
      const records = generateCollection({ rollCount: 30, now: NOW, settings });
      const reference = await openCollection(records);
      const recordStatement = jest.fn((_sql: string) => false);
      reference.services.database.shouldFail = recordStatement;
      await reference.store.dispatch(importBackup(backup, mode));
      const statementCount = recordStatement.mock.calls.flat().lastIndexOf('COMMIT') + 1;
      expect(statementCount).toBeGreaterThan(5);

      const { store, services, readSnapshot } = await openCollection(records);
      const expectedSnapshot = await readSnapshot();
      for (let failingIndex = 0; failingIndex < statementCount; failingIndex++) {
        let statementIndex = 0;
        services.database.shouldFail = () => statementIndex++ === failingIndex;

        await expect(store.dispatch(importBackup(backup, mode))).rejects.toThrow('Injected');

        expect(await readSnapshot()).toEqual(expectedSnapshot);
      }
    },
  );
});
