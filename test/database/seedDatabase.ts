import { writeChangeSet } from '../../src/database/collectionStorage';
import { prepareDatabase } from '../../src/database/prepareDatabase';
import type { SqlConnection } from '../../src/database/SqlConnection';
import type { ChangeSet } from '../../src/domain/collection';
import type { Frame } from '../../src/domain/frames/frame';
import { groupBy } from '../../src/utils/collections';

export interface SeedRecords {
  rolls?: ChangeSet['savedRolls'];
  gear?: ChangeSet['savedGear'];
  customStocks?: ChangeSet['savedCustomStocks'];
  frames?: readonly Frame[];
  settings?: ChangeSet['settings'];
}

export async function seedDatabase(connection: SqlConnection, records: SeedRecords): Promise<void> {
  const framesByRollId = groupBy(records.frames ?? [], (frame) => frame.rollId);
  const database = await prepareDatabase(connection);
  await database.runTransaction((transaction) =>
    writeChangeSet(transaction, {
      savedRolls: records.rolls,
      savedGear: records.gear,
      savedCustomStocks: records.customStocks,
      frameLogs: [...framesByRollId].map(([rollId, frames]) => ({ rollId, frames })),
      settings: records.settings,
    }),
  );
}
