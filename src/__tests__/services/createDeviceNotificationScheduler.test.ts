import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotificationScheduler } from '../../services/notifications/createDeviceNotificationScheduler';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const notification = { id: 'expiry-2027-06', title: 'Title', body: 'Body' };

function createScheduler(platform: 'ios' | 'android' = 'android') {
  Platform.OS = platform;
  return createDeviceNotificationScheduler();
}

beforeEach(() => jest.resetAllMocks());

describe('the device notification scheduler', () => {
  it.each([
    ['ios', 'undetermined', false, true, 'askable'],
    ['ios', 'denied', false, false, 'blocked'],
    ['ios', 'granted', true, true, 'granted'],
    ['android', 'denied', false, true, 'askable'],
    ['android', 'denied', false, false, 'blocked'],
    ['android', 'denied', true, true, 'blocked'],
    ['android', 'granted', true, true, 'granted'],
  ] as const)(
    'on %s, reads status %s, granted %s and canAskAgain %s as %s',
    async (platform, status, granted, canAskAgain, expectedState) => {
      library.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain });

      expect(await createScheduler(platform).getPermission()).toBe(expectedState);
    },
  );

  it('reports a disabled Android channel as blocked', async () => {
    library.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
    library.getNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });

    expect(await createScheduler().getPermission()).toBe('blocked');
  });

  it.each([
    ['android', 1],
    ['ios', 0],
  ] as const)('on %s, creates %i channels', async (platform, expectedCount) => {
    await createScheduler(platform).setChannelName('Expiry reminders');

    expect(library.setNotificationChannelAsync).toHaveBeenCalledTimes(expectedCount);
  });

  it('schedules with a date trigger under the given id', async () => {
    const date = new Date(2027, 4, 31, 9);

    await createScheduler().scheduleNotification(notification, date);

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'expiry-2027-06',
      content: { title: 'Title', body: 'Body', sound: true },
      trigger: { type: 'date', date, channelId: 'expiry-reminders' },
    });
  });

  it('presents with a channel trigger', async () => {
    await createScheduler().presentNotification(notification);

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith(
      expect.objectContaining({ trigger: { channelId: 'expiry-reminders' } }),
    );
  });

  it('shows a notification while the app is in the foreground', async () => {
    createScheduler();

    const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall;

    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    });
  });

  it('lists pending and delivered notifications', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'pending' }]);
    library.getPresentedNotificationsAsync.mockResolvedValue([
      { request: { identifier: 'delivered' } },
    ]);

    expect(await createScheduler().getNotificationIds()).toEqual(['pending', 'delivered']);
  });

  it('cancels a notification whether it is pending or delivered', async () => {
    await createScheduler().cancelNotification(notification.id);

    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith(notification.id);
    expect(library.dismissNotificationAsync).toHaveBeenCalledWith(notification.id);
  });

  it('reports and clears the tap that launched the app', () => {
    library.getLastNotificationResponse.mockReturnValue({ actionIdentifier: 'default' });
    const listener = jest.fn();

    createScheduler().addTapListener(listener);

    expect(listener).toHaveBeenCalledTimes(1);
    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('reports a tap while the app runs', () => {
    const listener = jest.fn();
    createScheduler().addTapListener(listener);
    const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse({ actionIdentifier: 'default' });

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
