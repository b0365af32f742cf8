import type {
  LocalNotification,
  NotificationScheduler,
} from '../../src/services/notifications/NotificationScheduler';
import type { PermissionState } from '../../src/services/permissionState';

const MAX_PENDING_COUNT = 64;

/** Has the limits of iOS: it rejects a past date and a 65th pending notification. */
export class FakeNotificationScheduler implements NotificationScheduler {
  permission: PermissionState = 'askable';
  /** The state that the user's answer to the system prompt leads to. */
  permissionAfterRequest: PermissionState = 'granted';
  permissionRequestCount = 0;
  /** Scheduling or presenting rejects for each id for which this returns true. */
  shouldFail: (id: string) => boolean = () => false;
  channelName: string | null = null;
  pendingNotifications: (LocalNotification & { date: Date })[] = [];
  /** Every immediate notification so far, in order. */
  readonly presentedNotifications: LocalNotification[] = [];

  private readonly getNow: () => Date;
  private readonly visibleIds = new Set<string>();
  private tapListener: (() => void) | null = null;
  private hasUnhandledTap = false;

  constructor(getNow: () => Date) {
    this.getNow = getNow;
  }

  /** Before the app has launched, this is the tap that launches it. */
  tapNotification(): void {
    this.hasUnhandledTap = this.tapListener === null;
    this.tapListener?.();
  }

  async setChannelName(name: string): Promise<void> {
    this.channelName = name;
  }

  async getPermission(): Promise<PermissionState> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionState> {
    this.permissionRequestCount += 1;
    if (this.permission === 'askable') this.permission = this.permissionAfterRequest;
    return this.permission;
  }

  async getNotificationIds(): Promise<string[]> {
    return [...this.pendingNotifications.map(({ id }) => id), ...this.visibleIds];
  }

  async scheduleNotification(notification: LocalNotification, date: Date): Promise<void> {
    this.throwInjectedFailure(notification.id);
    if (date <= this.getNow()) throw new Error(`date ${date.toISOString()} is not in the future`);
    this.removePending(notification.id);
    if (this.pendingNotifications.length >= MAX_PENDING_COUNT) {
      throw new Error(`Cannot schedule ${notification.id}: ${MAX_PENDING_COUNT} are pending`);
    }
    this.pendingNotifications.push({ ...notification, date });
  }

  async presentNotification(notification: LocalNotification): Promise<void> {
    this.throwInjectedFailure(notification.id);
    this.presentedNotifications.push(notification);
    this.visibleIds.add(notification.id);
  }

  async cancelNotification(id: string): Promise<void> {
    this.removePending(id);
    this.visibleIds.delete(id);
  }

  addTapListener(listener: () => void): () => void {
    this.tapListener = listener;
    if (this.hasUnhandledTap) this.tapNotification();
    return () => {
      this.tapListener = null;
    };
  }

  private removePending(id: string): void {
    this.pendingNotifications = this.pendingNotifications.filter((pending) => pending.id !== id);
  }

  private throwInjectedFailure(id: string): void {
    if (this.shouldFail(id)) throw new Error(`Injected scheduler failure for ${id}`);
  }
}
