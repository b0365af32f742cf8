import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';

import { buildPurchase, buildRoll, NOW } from '../../../test/builders';
import { flushReminders } from '../../../test/flushReminders';
import {
  JANUARY_EXPIRY,
  januaryRoll,
  JUNE_EXPIRY,
  JUNE_REMINDER_TIME,
  juneRoll,
  launchReminderStore,
} from '../../../test/reminderFixtures';
import { addRolls } from '../../store/rollThunks';
import { deleteAllRecords, updateSettings } from '../../store/settingsThunks';
import { getCalendarDate } from '../../utils/dates';

describe('the reconciliation', () => {
  const manyRolls = Array.from({ length: 500 }, (_, index) =>
    buildRoll({ expiry: getCalendarDate(endOfMonth(addMonths(NOW, 80 - (index % 80)))) }),
  );

  it('keeps the nearest 60 of 80 months pending', async () => {
    const { notifications } = await launchReminderStore({ rolls: manyRolls });

    const ids = (await notifications.getNotificationIds()).sort();
    expect(ids).toHaveLength(60);
    expect([ids[0], ids[59]]).toEqual(['expiry-2027-02', 'expiry-2032-01']);
  });

  it('schedules later months as earlier ones pass', async () => {
    const { services, notifications, activateApp } = await launchReminderStore({
      rolls: manyRolls,
    });

    services.clock.now = addMonths(NOW, 12);
    await activateApp();

    expect(await notifications.getNotificationIds()).toContain('expiry-2033-01');
  });

  it('removes pending and delivered notifications after delete all', async () => {
    const { notifications, runThunk } = await launchReminderStore({
      rolls: [januaryRoll, juneRoll],
    });

    await runThunk(deleteAllRecords());

    expect(await notifications.getNotificationIds()).toEqual([]);
  });

  it('runs no statement when nothing changed', async () => {
    const { services, activateApp } = await launchReminderStore({ rolls: [januaryRoll, juneRoll] });
    services.database.shouldFail = jest.fn(() => false);

    await activateApp();

    expect(services.database.shouldFail).not.toHaveBeenCalled();
  });

  it('schedules nothing for an unrelated change', async () => {
    const { notifications, runThunk } = await launchReminderStore({ rolls: [juneRoll] });
    const scheduleNotification = jest.spyOn(notifications, 'scheduleNotification');

    await runThunk(addRolls(buildPurchase()));

    expect(scheduleNotification).not.toHaveBeenCalled();
  });

  it('keeps a save when the scheduler fails', async () => {
    const { notifications, runThunk, getRolls } = await launchReminderStore({});
    notifications.shouldFail = () => true;

    await runThunk(addRolls(buildPurchase({ expiry: JUNE_EXPIRY })));

    expect(getRolls()).toMatchObject([{ expiry: JUNE_EXPIRY, notifId: null }]);
  });

  it('retries a failed notification in the foreground', async () => {
    const { notifications, runThunk, activateApp } = await launchReminderStore({});
    notifications.shouldFail = () => true;
    await runThunk(addRolls(buildPurchase({ expiry: JANUARY_EXPIRY })));

    notifications.shouldFail = () => false;
    await activateApp();

    expect(notifications.presentedNotifications).toHaveLength(1);
  });

  it('does not restore a roll that is deleted while the scheduler is busy', async () => {
    const { notifications, runThunk, getRolls } = await launchReminderStore({});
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
    const { notifications, runThunk } = await launchReminderStore({ rolls: [juneRoll] }, 'askable');

    await runThunk(addRolls(buildPurchase()));
    await runThunk(updateSettings({ currency: '€' }));

    expect(notifications.permissionRequestCount).toBe(0);
  });

  it('is requested once, although Android allows a second prompt', async () => {
    const { notifications, runThunk } = await launchReminderStore({}, 'askable');
    notifications.permissionAfterRequest = 'askable';

    await runThunk(addRolls(buildPurchase({ expiry: JUNE_EXPIRY })));
    await runThunk(addRolls(buildPurchase({ expiry: JUNE_EXPIRY })));

    expect(notifications.permissionRequestCount).toBe(1);
  });

  it('does not block a save while its prompt is open', async () => {
    const { notifications, runThunk, getRolls } = await launchReminderStore({}, 'askable');
    jest.spyOn(notifications, 'requestPermission').mockReturnValue(new Promise(() => undefined));

    await runThunk(addRolls(buildPurchase({ expiry: JUNE_EXPIRY })));
    await runThunk(addRolls(buildPurchase()));

    expect(getRolls()).toHaveLength(2);
  });

  it('leads to reminders when it is granted later', async () => {
    const app = await launchReminderStore({ rolls: [juneRoll] }, 'blocked');
    expect(app.getPendingDates()).toEqual([]);

    app.notifications.permission = 'granted';
    await app.activateApp();

    expect(app.getPendingDates()).toEqual([JUNE_REMINDER_TIME]);
  });
});
