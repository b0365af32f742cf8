import { buildGear, buildRoll } from './builders';
import { createFakeStoreServices, createTestStore } from './createTestStore';
import type { SeedRecords } from './database/seedDatabase';
import { flushReminders } from './flushReminders';
import type { PermissionState } from '../src/services/permissionState';
import { appActivated } from '../src/store/calendarSlice';
import type { AppThunk } from '../src/store/types';
import { getCalendarDate } from '../src/utils/dates';

export const JUNE_EXPIRY = '2027-06-30';
export const JUNE_REMINDER_TIME = new Date(2027, 4, 31, 9);
export const JANUARY_EXPIRY = '2027-01-31';

export const camera = buildGear();
export const juneRoll = buildRoll({ expiry: JUNE_EXPIRY });
export const januaryRoll = buildRoll({ expiry: JANUARY_EXPIRY });

export async function launchReminderStore(
  records: SeedRecords,
  permission: PermissionState = 'granted',
) {
  const services = createFakeStoreServices();
  const { notifications } = services;
  notifications.permission = permission;
  const { store } = await createTestStore({ gear: [camera], ...records }, services);
  await flushReminders();

  return {
    services,
    notifications,
    getRolls: () => store.getState().collection.rolls,
    getPendingDates: () => notifications.pendingNotifications.map(({ date }) => date),
    runThunk: async (thunk: AppThunk<unknown>) => {
      await store.dispatch(thunk);
      await flushReminders();
    },
    activateApp: async () => {
      store.dispatch(appActivated(getCalendarDate(services.clock.now)));
      await flushReminders();
    },
  };
}
