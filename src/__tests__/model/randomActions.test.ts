import { readdirSync } from 'node:fs';
import path from 'node:path';

import { COMMAND_NAMES } from '../../../test/model/commands';
import { runSimulation } from '../../../test/model/runSimulation';

/** For a longer run: `MODEL_SEED_COUNT=1000 npx jest randomActions --testTimeout 3600000`. */
const SEED_COUNT = Number(process.env.MODEL_SEED_COUNT ?? 10);
const STEP_COUNT = 150;
const STORE_DIRECTORY = path.join(__dirname, '../../store');

describe('random sequences of user actions', () => {
  it('keep the store, the database, the totals and the reminders equal to the model', async () => {
    const logEntries = new Set<string>();

    for (let seed = 1; seed <= SEED_COUNT; seed++) {
      for (const entry of await runSimulation(seed, STEP_COUNT)) logEntries.add(entry);
    }

    // An action that is always refused would satisfy every invariant without being tested.
    expect(COMMAND_NAMES.filter((name) => !logEntries.has(`${name} succeeded`))).toEqual([]);
  });

  it('include every thunk', () => {
    const thunkNames = readdirSync(STORE_DIRECTORY)
      .filter((fileName) => fileName.endsWith('Thunks.ts'))
      .flatMap((fileName) => Object.keys(jest.requireActual(path.join(STORE_DIRECTORY, fileName))));
    const coveredNames = COMMAND_NAMES.map((name) => name.split(':')[0]);

    expect(thunkNames.filter((name) => !coveredNames.includes(name))).toEqual([]);
  });
});
