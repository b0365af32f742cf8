import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';

import { buildGear, buildPurchase, buildRoll, NOW, TODAY } from '../../../test/builders';
import { buildBackup } from '../../../test/builders/backupFiles';
import { createFakeStoreServices, createTestStore } from '../../../test/createTestStore';
import type { SeedRecords } from '../../../test/database/seedDatabase';
import { flushReminders } from '../../../test/flushReminders';
import type { Roll } from '../../domain/rolls/roll';
import type { PermissionState } from '../../services/permissionState';
import { importBackup } from '../../store/backupThunks';
import { appActivated } from '../../store/calendarSlice';
import { openStore } from '../../store/openStore';
import { addRolls, deleteRolls, editRolls, loadRoll, undoRollStep } from '../../store/rollThunks';
import { deleteAllRecords, updateSettings } from '../../store/settingsThunks';
import type { AppThunk } from '../../store/types';
import { getCalendarDate } from '../../utils/dates';

const JUNE_EXPIRY = '2027-06-30';
const JUNE_REMINDER_TIME = new Date(2027, 4, 31, 9);
const JANUARY_EXPIRY = '2027-01-31';

const camera = buildGear();
const juneRoll = buildRoll({ expiry: JUNE_EXPIRY });
const januaryRoll = buildRoll({ expiry: JANUARY_EXPIRY });

async function launchStore(records: SeedRecords, permission: PermissionState = 'granted') {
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

function loadIntoCamera(roll: Roll): AppThunk<unknown> {
  const request = { lensId: null, exposures: 36, exposureIndex: null, date: TODAY };
  return loadRoll(roll.id, { ...request, cameraId: camera.id });
}

function changeExpiry(roll: Roll, expiry: string): AppThunk<unknown> {
  return editRolls([roll.id], { ...roll, exposures: 36, expiry });
}

describe('a scheduled reminder', () => {
  it('covers one expiry month, at 09:00, and names its films', async () => {
    const { notifications, runThunk } = await launchStore({ rolls: [juneRoll] });
    const purchase = buildPurchase({ stockId: 'kodak-gold-200', quantity: 2, expiry: JUNE_EXPIRY });

    await runThunk(addRolls(purchase));

    expect(notifications.pendingNotifications).toEqual([
      {
        id: 'expiry-2027-06',
        title: '3 rolls expire on 30 Jun 2027',
        body: 'Kodak Gold 200 ×2, Kodak Portra 400',
        date: JUNE_REMINDER_TIME,
      },
    ]);
  });

  it('counts sheets apart from rolls', async () => {
    const sheet = buildRoll({ expiry: JUNE_EXPIRY, format: 'sheet' });

    const { notifications } = await launchStore({ rolls: [juneRoll, sheet] });

    expect(notifications.pendingNotifications[0]?.title).toMatch(/^1 roll and 1 sheet expire on/);
  });

  it('names four films and counts the others', async () => {
    const models = ['gold-200', 'gold-100', 'ektar-100', 'portra-160', 'portra-400', 'portra-800'];
    const rolls = models.map((model) =>
      buildRoll({ stockId: `kodak-${model}`, expiry: JUNE_EXPIRY }),
    );

    const { notifications } = await launchStore({ rolls });

    expect(notifications.pendingNotifications[0]?.body).toMatch(/Portra 160 and 2 more films$/);
  });

  it('is stored on its rolls without a change to updatedAt', async () => {
    const { services } = await launchStore({ rolls: [juneRoll] });

    expect((await services.database.readCollection()).rolls).toEqual([
      { ...juneRoll, notifId: 'expiry-2027-06', reminderAt: JUNE_REMINDER_TIME.toISOString() },
    ]);
  });

  it.each([
    ['the expiry', changeExpiry(juneRoll, '2027-07-31'), new Date(2027, 6, 1, 9)],
    ['the lead time', updateSettings({ reminderDays: 7 }), new Date(2027, 5, 23, 9)],
  ])('moves with %s', async (_name, thunk, expectedDate) => {
    const { runThunk, getPendingDates } = await launchStore({ rolls: [juneRoll] });

    await runThunk(thunk);

    expect(getPendingDates()).toEqual([expectedDate]);
  });

  it('follows the language', async () => {
    const { notifications, runThunk } = await launchStore({ rolls: [juneRoll] });

    await runThunk(updateSettings({ language: 'zh' }));

    expect(notifications.pendingNotifications[0]?.title).toBe('1 卷胶片将于 2027/6/30 到期');
    expect(notifications.channelName).toBe('到期提醒');
  });

  it.each([
    ['loading the roll', loadIntoCamera(juneRoll)],
    ['deleting the roll', deleteRolls([juneRoll.id])],
  ])('is cancelled by %s', async (_name, thunk) => {
    const { runThunk, getPendingDates, getRolls } = await launchStore({ rolls: [juneRoll] });

    await runThunk(thunk);

    expect(getPendingDates()).toEqual([]);
    expect(getRolls().filter((roll) => roll.notifId ?? roll.reminderAt)).toEqual([]);
  });

  it('returns when the load is undone', async () => {
    const { runThunk, getPendingDates } = await launchStore({ rolls: [juneRoll] });
    await runThunk(loadIntoCamera(juneRoll));

    await runThunk(undoRollStep(juneRoll.id, 'loaded'));

    expect(getPendingDates()).toEqual([JUNE_REMINDER_TIME]);
  });

  it('is rebuilt by an import', async () => {
    const { runThunk, getPendingDates } = await launchStore({});

    await runThunk(importBackup(buildBackup({ rolls: [juneRoll] }), 'replace'));

    expect(getPendingDates()).toEqual([JUNE_REMINDER_TIME]);
  });

  it('is scheduled again in the foreground, although the scheduler still lists it', async () => {
    const { notifications, activateApp } = await launchStore({ rolls: [juneRoll] });
    const scheduleNotification = jest.spyOn(notifications, 'scheduleNotification');

    await activateApp();

    expect(scheduleNotification).toHaveBeenCalledTimes(1);
  });

  it('is neither repeated nor cancelled just after its time', async () => {
    const { services, notifications, activateApp } = await launchStore({ rolls: [juneRoll] });

    services.clock.now = new Date(2027, 4, 31, 9, 5);
    await activateApp();

    expect(notifications.presentedNotifications).toEqual([]);
    expect(notifications.pendingNotifications).toHaveLength(1);
  });
});

describe('an immediate reminder', () => {
  it('is not repeated after a restart', async () => {
    const { services, notifications } = await launchStore({ rolls: [januaryRoll] });

    await openStore(services);
    await flushReminders();

    expect(notifications.presentedNotifications).toHaveLength(1);
  });

  it('is not repeated when a load is undone', async () => {
    const { notifications, runThunk } = await launchStore({ rolls: [januaryRoll] });

    await runThunk(loadIntoCamera(januaryRoll));
    await runThunk(undoRollStep(januaryRoll.id, 'loaded'));

    expect(notifications.presentedNotifications).toHaveLength(1);
  });

  it('replaces the scheduled one when a longer lead time has already begun', async () => {
    const rolls = [buildRoll({ expiry: '2027-02-28' })];
    const { notifications, runThunk } = await launchStore({ rolls });

    await runThunk(updateSettings({ reminderDays: 60 }));

    expect(notifications.presentedNotifications).toHaveLength(1);
    expect(notifications.pendingNotifications).toEqual([]);
  });

  it('leaves no scheduled one for a roll that a restore removed', async () => {
    const { notifications, runThunk } = await launchStore({ rolls: [januaryRoll] });
    await runThunk(loadIntoCamera(januaryRoll));
    await runThunk(updateSettings({ reminderDays: 7 }));
    await runThunk(addRolls(buildPurchase({ expiry: JANUARY_EXPIRY })));

    await runThunk(importBackup(buildBackup({ rolls: [januaryRoll] }), 'replace'));

    expect(notifications.pendingNotifications).toEqual([]);
  });

  it('is not sent for film that has expired', async () => {
    const { notifications } = await launchStore({ rolls: [buildRoll({ expiry: '2026-12-31' })] });

    expect(await notifications.getNotificationIds()).toEqual([]);
  });
});

describe('the reconciliation', () => {
  const manyRolls = Array.from({ length: 500 }, (_, index) =>
    buildRoll({ expiry: getCalendarDate(endOfMonth(addMonths(NOW, 80 - (index % 80)))) }),
  );

  it('keeps the nearest 60 of 80 months pending', async () => {
    const { notifications } = await launchStore({ rolls: manyRolls });

    const ids = (await notifications.getNotificationIds()).sort();
    expect(ids).toHaveLength(60);
    expect([ids[0], ids[59]]).toEqual(['expiry-2027-02', 'expiry-2032-01']);
  });

  it('schedules later months as earlier ones pass', async () => {
    const { services, notifications, activateApp } = await launchStore({ rolls: manyRolls });

    services.clock.now = addMonths(NOW, 12);
    await activateApp();

    expect(await notifications.getNotificationIds()).toContain('expiry-2033-01');
  });

  it('removes pending and delivered notifications after delete all', async () => {
    const { notifications, runThunk } = await launchStore({ rolls: [januaryRoll, juneRoll] });

    await runThunk(deleteAllRecords());

    expect(await notifications.getNotificationIds()).toEqual([]);
  });

  it('runs no statement when nothing changed', async () => {
    const { services, activateApp } = await launchStore({ rolls: [januaryRoll, juneRoll] });
    services.database.shouldFail = jest.fn(() => false);

    await activateApp();

    expect(services.database.shouldFail).not.toHaveBeenCalled();
  });

  it('schedules nothing for an unrelated change', async () => {
    const { notifications, runThunk } = await launchStore({ rolls: [juneRoll] });
    const scheduleNotification = jest.spyOn(notifications, 'scheduleNotification');

    await runThunk(addRolls(buildPurchase()));

    expect(scheduleNotification).not.toHaveBeenCalled();
  });

  it('keeps a save when the scheduler fails', async () => {
    const { notifications, runThunk, getRolls } = await launchStore({});
    notifications.shouldFail = () => true;

    await runThunk(addRolls(buildPurchase({ expiry: JUNE_EXPIRY })));

    expect(getRolls()).toMatchObject([{ expiry: JUNE_EXPIRY, notifId: null }]);
  });

  it('retries a failed notification in the foreground', async () => {
    const { notifications, runThunk, activateApp } = await launchStore({});
    notifications.shouldFail = () => true;
    await runThunk(addRolls(buildPurchase({ expiry: JANUARY_EXPIRY })));

    notifications.shouldFail = () => false;
    await activateApp();

    expect(notifications.presentedNotifications).toHaveLength(1);
  });

  it('does not restore a roll that is deleted while the scheduler is busy', async () => {
    const { notifications, runThunk, getRolls } = await launchStore({});
    jest
      .spyOn(notifications, 'scheduleNotification')
      .mockImplementationOnce(() => runThunk(deleteAllRecords()));

    await runThunk(addRolls(buildPurchase({ expiry: JUNE_EXPIRY })));
    await flushReminders();

    expect(getRolls()).toEqual([]);
  });
});

describe('the notification permission', () => {
  it('is not requested before a save sets an expiry', async () => {
    const { notifications, runThunk } = await launchStore({ rolls: [juneRoll] }, 'askable');

    await runThunk(addRolls(buildPurchase()));
    await runThunk(updateSettings({ currency: '€' }));

    expect(notifications.permissionRequestCount).toBe(0);
  });

  it('is requested once, although Android allows a second prompt', async () => {
    const { notifications, runThunk } = await launchStore({}, 'askable');
    notifications.permissionAfterRequest = 'askable';

    await runThunk(addRolls(buildPurchase({ expiry: JUNE_EXPIRY })));
    await runThunk(addRolls(buildPurchase({ expiry: JUNE_EXPIRY })));

    expect(notifications.permissionRequestCount).toBe(1);
  });

  it('does not block a save while its prompt is open', async () => {
    const { notifications, runThunk, getRolls } = await launchStore({}, 'askable');
    jest.spyOn(notifications, 'requestPermission').mockReturnValue(new Promise(() => undefined));

    await runThunk(addRolls(buildPurchase({ expiry: JUNE_EXPIRY })));
    await runThunk(addRolls(buildPurchase()));

    expect(getRolls()).toHaveLength(2);
  });

  it('leads to reminders when it is granted later', async () => {
    const app = await launchStore({ rolls: [juneRoll] }, 'blocked');
    expect(app.getPendingDates()).toEqual([]);

    app.notifications.permission = 'granted';
    await app.activateApp();

    expect(app.getPendingDates()).toEqual([JUNE_REMINDER_TIME]);
  });
});
