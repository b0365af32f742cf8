import type { PermissionState } from '../permissionState';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
}

export interface NotificationScheduler {
  /** Creates or renames the Android channel. Call it before asking for permission or scheduling. */
  setChannelName: (name: string) => Promise<void>;
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
  /** Returns the ids of the pending notifications and of those in the notification center. */
  getNotificationIds: () => Promise<string[]>;
  /** Replaces a pending notification that has the same id. `date` must be in the future. */
  scheduleNotification: (notification: LocalNotification, date: Date) => Promise<void>;
  presentNotification: (notification: LocalNotification) => Promise<void>;
  /** Removes a notification, pending or delivered. An unknown `id` is ignored. */
  cancelNotification: (id: string) => Promise<void>;
  /** Calls `listener` for each tap, the one that launched the app included. Returns its remover. */
  addTapListener: (listener: () => void) => () => void;
}
