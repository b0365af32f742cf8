import { buildPurchase, buildRoll, TODAY } from '../../../test/builders';
import { buildBackup } from '../../../test/builders/backupFiles';
import { flushReminders } from '../../../test/flushReminders';
import type { Roll } from '../../domain/rolls/roll';
import { importBackup } from '../../store/backupThunks';
import { openStore } from '../../store/openStore';
import { addRolls, deleteRolls, editRolls, loadRoll, undoRollStep } from '../../store/rollThunks';
import { updateSettings } from '../../store/settingsThunks';
import type { AppThunk } from '../../store/types';
import {
  camera,
  JANUARY_EXPIRY,
  januaryRoll,
  JUNE_EXPIRY,
  JUNE_REMINDER_TIME,
  juneRoll,
  launchReminderStore,
} from '../../../test/reminderFixtures';

function loadIntoCamera(roll: Roll): AppThunk<unknown> {
  const request = { lensId: null, exposures: 36, exposureIndex: null, date: TODAY };
  return loadRoll(roll.id, { ...request, cameraId: camera.id });
}

function changeExpiry(roll: Roll, expiry: string): AppThunk<unknown> {
  return editRolls([roll.id], { ...roll, exposures: 36, expiry });
}

describe('a scheduled reminder', () => {
  it('covers one expiry month, at 09:00, and names its films', async () => {
    const { notifications, runThunk } = await launchReminderStore({ rolls: [juneRoll] });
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

    const { notifications } = await launchReminderStore({ rolls: [juneRoll, sheet] });

    expect(notifications.pendingNotifications[0]?.title).toMatch(/^1 roll and 1 sheet expire on/);
  });

  it('names four films and counts the others', async () => {
    const models = ['gold-200', 'gold-100', 'ektar-100', 'portra-160', 'portra-400', 'portra-800'];
    const rolls = models.map((model) =>
      buildRoll({ stockId: `kodak-${model}`, expiry: JUNE_EXPIRY }),
    );

    const { notifications } = await launchReminderStore({ rolls });

    expect(notifications.pendingNotifications[0]?.body).toMatch(/Portra 160 and 2 more films$/);
  });

  it('is stored on its rolls without a change to updatedAt', async () => {
    const { services } = await launchReminderStore({ rolls: [juneRoll] });

    expect((await services.database.readCollection()).rolls).toEqual([
      { ...juneRoll, notifId: 'expiry-2027-06', reminderAt: JUNE_REMINDER_TIME.toISOString() },
    ]);
  });

  it.each([
    ['the expiry', changeExpiry(juneRoll, '2027-07-31'), new Date(2027, 6, 1, 9)],
    ['the lead time', updateSettings({ reminderDays: 7 }), new Date(2027, 5, 23, 9)],
  ])('moves with %s', async (_name, thunk, expectedDate) => {
    const { runThunk, getPendingDates } = await launchReminderStore({ rolls: [juneRoll] });

    await runThunk(thunk);

    expect(getPendingDates()).toEqual([expectedDate]);
  });

  it('follows the language', async () => {
    const { notifications, runThunk } = await launchReminderStore({ rolls: [juneRoll] });

    await runThunk(updateSettings({ language: 'zh' }));

    expect(notifications.pendingNotifications[0]?.title).toBe('1 卷胶片将于 2027/6/30 到期');
    expect(notifications.channelName).toBe('到期提醒');
  });

  it.each([
    ['loading the roll', loadIntoCamera(juneRoll)],
    ['deleting the roll', deleteRolls([juneRoll.id])],
  ])('is cancelled by %s', async (_name, thunk) => {
    const { runThunk, getPendingDates, getRolls } = await launchReminderStore({
      rolls: [juneRoll],
    });

    await runThunk(thunk);

    expect(getPendingDates()).toEqual([]);
    expect(getRolls().filter((roll) => roll.notifId ?? roll.reminderAt)).toEqual([]);
  });

  it('returns when the load is undone', async () => {
    const { runThunk, getPendingDates } = await launchReminderStore({ rolls: [juneRoll] });
    await runThunk(loadIntoCamera(juneRoll));

    await runThunk(undoRollStep(juneRoll.id, 'loaded'));

    expect(getPendingDates()).toEqual([JUNE_REMINDER_TIME]);
  });

  it('is rebuilt by an import', async () => {
    const { runThunk, getPendingDates } = await launchReminderStore({});

    await runThunk(importBackup(buildBackup({ rolls: [juneRoll] }), 'replace'));

    expect(getPendingDates()).toEqual([JUNE_REMINDER_TIME]);
  });

  it('is scheduled again in the foreground, although the scheduler still lists it', async () => {
    const { notifications, activateApp } = await launchReminderStore({ rolls: [juneRoll] });
    const scheduleNotification = jest.spyOn(notifications, 'scheduleNotification');

    await activateApp();

    expect(scheduleNotification).toHaveBeenCalledTimes(1);
  });

  it('is neither repeated nor cancelled just after its time', async () => {
    const { services, notifications, activateApp } = await launchReminderStore({
      rolls: [juneRoll],
    });

    services.clock.now = new Date(2027, 4, 31, 9, 5);
    await activateApp();

    expect(notifications.presentedNotifications).toEqual([]);
    expect(notifications.pendingNotifications).toHaveLength(1);
  });
});

describe('an immediate reminder', () => {
  it('is not repeated after a restart', async () => {
    const { services, notifications } = await launchReminderStore({ rolls: [januaryRoll] });

    await openStore(services);
    await flushReminders();

    expect(notifications.presentedNotifications).toHaveLength(1);
  });

  it('is not repeated when a load is undone', async () => {
    const { notifications, runThunk } = await launchReminderStore({ rolls: [januaryRoll] });

    await runThunk(loadIntoCamera(januaryRoll));
    await runThunk(undoRollStep(januaryRoll.id, 'loaded'));

    expect(notifications.presentedNotifications).toHaveLength(1);
  });

  it('replaces the scheduled one when a longer lead time has already begun', async () => {
    const rolls = [buildRoll({ expiry: '2027-02-28' })];
    const { notifications, runThunk } = await launchReminderStore({ rolls });

    await runThunk(updateSettings({ reminderDays: 60 }));

    expect(notifications.presentedNotifications).toHaveLength(1);
    expect(notifications.pendingNotifications).toEqual([]);
  });

  it('leaves no scheduled one for a roll that a restore removed', async () => {
    const { notifications, runThunk } = await launchReminderStore({ rolls: [januaryRoll] });
    await runThunk(loadIntoCamera(januaryRoll));
    await runThunk(updateSettings({ reminderDays: 7 }));
    await runThunk(addRolls(buildPurchase({ expiry: JANUARY_EXPIRY })));

    await runThunk(importBackup(buildBackup({ rolls: [januaryRoll] }), 'replace'));

    expect(notifications.pendingNotifications).toEqual([]);
  });

  it('is not sent for film that has expired', async () => {
    const { notifications } = await launchReminderStore({
      rolls: [buildRoll({ expiry: '2026-12-31' })],
    });

    expect(await notifications.getNotificationIds()).toEqual([]);
  });
});
