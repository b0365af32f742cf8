import { hasRecords, type BackupList } from '../domain/backup/backup';
import { hasRollToRemindOf } from '../domain/reminders/planReminders';
import { createAppSelector, selectRolls, selectToday } from './selectors';
import type { RootState } from './types';

export const selectHasRecords = (state: RootState): boolean => hasRecords(state.collection);

export const selectRecordCounts = createAppSelector(
  [(state) => state.collection],
  ({ rolls, gear, customStocks, frameCounts }): Record<BackupList, number> => ({
    rolls: rolls.length,
    gear: gear.length,
    customStocks: customStocks.length,
    frames: Object.values(frameCounts).reduce((sum, frameCount) => sum + frameCount, 0),
  }),
);

export const selectNeedsReminders = createAppSelector(
  [selectRolls, selectToday],
  hasRollToRemindOf,
);
