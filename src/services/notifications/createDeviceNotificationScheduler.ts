import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { getPermissionState, type PermissionState } from '../permissionState';
import type { LocalNotification, NotificationScheduler } from './NotificationScheduler';

const CHANNEL_ID = 'expiry-reminders';

async function isChannelDisabled(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function convertPermission(
  response: Notifications.NotificationPermissionsStatus,
): Promise<PermissionState> {
  // Android keeps `granted` true when the app's notifications or the channel are switched off.
  if (response.granted && (response.status === 'denied' || (await isChannelDisabled()))) {
    return 'blocked';
  }
  return getPermissionState(response);
}

async function submitRequest(
  { id, title, body }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger,
  });
}

function addTapListener(listener: () => void): () => void {
  function handleTap(): void {
    Notifications.clearLastNotificationResponse();
    listener();
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
  if (Notifications.getLastNotificationResponse()) handleTap();
  return () => subscription.remove();
}

export function createDeviceNotificationScheduler(): NotificationScheduler {
  // Without a handler, nothing is shown while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    setChannelName: async (name) => {
      if (Platform.OS !== 'android') return;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    },
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => convertPermission(await Notifications.requestPermissionsAsync()),
    getNotificationIds: async () => {
      const pendingRequests = await Notifications.getAllScheduledNotificationsAsync();
      const presentedNotifications = await Notifications.getPresentedNotificationsAsync();
      return [...pendingRequests, ...presentedNotifications.map(({ request }) => request)].map(
        (request) => request.identifier,
      );
    },
    scheduleNotification: (notification, date) =>
      submitRequest(notification, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      }),
    // A trigger that names only a channel is immediate on both platforms.
    presentNotification: (notification) => submitRequest(notification, { channelId: CHANNEL_ID }),
    cancelNotification: async (id) => {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },
    addTapListener,
  };
}
