import type { ChangeSet } from '../domain/collection';
import type { Settings } from '../domain/settings/settings';
import { commitChanges } from './commitChanges';
import type { AppThunk } from './types';

/**
 * A new currency is also written to every roll. Their `updatedAt` stays, so that relabeling the
 * prices does not make these rolls win a later merge.
 */
export function updateSettings(changes: Partial<Settings>): AppThunk<ChangeSet> {
  return commitChanges((collection) => {
    const settings = { ...collection.settings, ...changes };
    const { currency } = settings;
    const savedRolls = collection.rolls
      .filter((roll) => roll.currency !== currency)
      .map((roll) => ({ ...roll, currency }));
    return { settings, savedRolls };
  });
}

/** Keeps the settings. */
export function deleteAllRecords(): AppThunk<ChangeSet> {
  return commitChanges(() => ({ clearsRecords: true }));
}
