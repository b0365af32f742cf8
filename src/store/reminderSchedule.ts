import type { Reminder } from '../domain/reminders/planReminders';
import type { Language } from '../domain/settings/settings';
import { getStock, type StocksById } from '../domain/stocks/stock';
import type {
  LocalNotification,
  NotificationScheduler,
} from '../services/notifications/NotificationScheduler';
import { createReminderNotification } from './reminderNotification';

/** Two equal keys give the same notification. A key is much cheaper than the translated text. */
function getContentKey(reminder: Reminder, stocksById: StocksById, language: Language): string {
  const films = reminder.rolls.map((roll) => getStock(stocksById, roll.stockId).name + roll.format);
  return `${reminder.instant} ${language} ${films.join()}`;
}

/** Caches the scheduler's state, so that a change calls it only for the affected months. */
export class ReminderSchedule {
  private readonly scheduler: NotificationScheduler;
  /** By notification id. An empty key means that the content is unknown. */
  private contentKeys = new Map<string, string>();
  /** By notification id, for the notifications that this instance scheduled. */
  private readonly triggerInstants = new Map<string, string>();
  private isStale = true;
  /** By notification id. Translating 60 texts on each return to the foreground would drop frames. */
  private readonly texts = new Map<
    string,
    { contentKey: string; notification: LocalNotification }
  >();

  constructor(scheduler: NotificationScheduler) {
    this.scheduler = scheduler;
  }

  /** Makes the next update schedule everything: a force-stop on Android clears the alarms. */
  invalidateSchedule(): void {
    this.isStale = true;
  }

  /**
   * Makes the scheduler hold exactly `reminders`, and returns those that it accepted. One rejected
   * call does not stop the others; the next update repeats it.
   */
  async updateNotifications(
    reminders: readonly Reminder[],
    stocksById: StocksById,
    language: Language,
  ): Promise<Reminder[]> {
    if (this.isStale) {
      const ids = await this.scheduler.getNotificationIds();
      this.contentKeys = new Map(ids.map((id) => [id, '']));
      this.isStale = false;
    }

    const expectedIds = new Set(reminders.map(({ id }) => id));
    const obsoleteIds = [...this.contentKeys.keys()].filter((id) => !expectedIds.has(id));
    await Promise.allSettled(obsoleteIds.map((id) => this.cancelNotification(id)));

    const results = await Promise.allSettled(
      reminders.map((reminder) => this.submitReminder(reminder, stocksById, language)),
    );
    return reminders.filter((_reminder, index) => results[index]?.status === 'fulfilled');
  }

  private async cancelNotification(id: string): Promise<void> {
    await this.scheduler.cancelNotification(id);
    this.contentKeys.delete(id);
    this.triggerInstants.delete(id);
  }

  private async submitReminder(
    reminder: Reminder,
    stocksById: StocksById,
    language: Language,
  ): Promise<void> {
    if (reminder.status === 'delivered') {
      // A future trigger remains from a shorter lead time. A past one is left alone: an inexact
      // Android alarm can still be pending after its time.
      const triggerInstant = this.triggerInstants.get(reminder.id) ?? '';
      if (triggerInstant > reminder.instant) await this.cancelNotification(reminder.id);
      return;
    }

    const contentKey = getContentKey(reminder, stocksById, language);
    if (reminder.status === 'upcoming' && this.contentKeys.get(reminder.id) === contentKey) return;

    const cachedText = this.texts.get(reminder.id);
    const notification =
      cachedText?.contentKey === contentKey
        ? cachedText.notification
        : createReminderNotification(reminder, stocksById, language);
    this.texts.set(reminder.id, { contentKey, notification });

    if (reminder.status === 'upcoming') {
      await this.scheduler.scheduleNotification(notification, new Date(reminder.instant));
      this.triggerInstants.set(reminder.id, reminder.instant);
    } else {
      // A request from a shorter lead time can be pending under the same id.
      await this.cancelNotification(reminder.id);
      await this.scheduler.presentNotification(notification);
    }
    this.contentKeys.set(reminder.id, contentKey);
  }
}
