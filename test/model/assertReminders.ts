import type { Collection } from '../../src/domain/collection';
import type { Roll } from '../../src/domain/rolls/roll';
import type { FakeStoreServices } from '../createTestStore';
import { findById } from './Model';

interface ExpectedReminder {
  id: string;
  date: Date;
  rolls: Roll[];
}

/** One per month of unexpired in-stock film, at 09:00, `reminderDays` before the month ends. */
function listExpectedReminders({ rolls, settings }: Collection, now: Date): ExpectedReminder[] {
  const inStockRolls = rolls.filter(({ stage }) => stage === 'in_stock');
  return [...new Set(inStockRolls.flatMap(({ expiry }) => expiry ?? []))]
    .filter((expiry) => now <= new Date(`${expiry}T23:59:59.999`))
    .map((expiry) => {
      const date = new Date(`${expiry}T09:00`);
      date.setDate(date.getDate() - settings.reminderDays);
      const monthRolls = inStockRolls.filter((roll) => roll.expiry === expiry);
      return { id: `expiry-${expiry.slice(0, 7)}`, date, rolls: monthRolls };
    });
}

function formatTriggers(notifications: { id: string; date: Date }[]): string[] {
  return notifications.map(({ id, date }) => `${id} at ${date.toISOString()}`).sort();
}

function assertTitleCounts(title: string | undefined, rolls: Roll[]): void {
  const sheetCount = rolls.filter(({ format }) => format === 'sheet').length;
  const rollCount = rolls.length - sheetCount;
  if (rollCount > 0) expect(title).toMatch(new RegExp(`\\b${rollCount}\\s?(roll|卷)`));
  if (sheetCount > 0) expect(title).toMatch(new RegExp(`\\b${sheetCount}\\s?(sheet|张)`));
}

/** `firedIds` has the id of each scheduled notification whose time the clock has passed. */
export function assertReminders(
  collection: Collection,
  { notifications, clock: { now } }: FakeStoreServices,
  firedIds: readonly string[],
): void {
  const reminders =
    notifications.permission === 'granted' ? listExpectedReminders(collection, now) : [];
  const pendingNotifications = notifications.pendingNotifications.filter(({ date }) => date > now);
  const deliveredIds = [...firedIds, ...notifications.presentedNotifications.map(({ id }) => id)];

  expect(formatTriggers(pendingNotifications)).toEqual(
    formatTriggers(reminders.filter(({ date }) => date > now)),
  );
  for (const { id, date, rolls } of reminders) {
    const isUpcoming = date > now;
    if (isUpcoming) assertTitleCounts(findById(pendingNotifications, id)?.title, rolls);
    else expect(deliveredIds).toContain(id);

    const hasExpectedInstant = ({ reminderAt }: Roll): boolean =>
      isUpcoming
        ? reminderAt === date.toISOString()
        : reminderAt !== null && new Date(reminderAt) <= now;
    expect(rolls.filter((roll) => roll.notifId !== id || !hasExpectedInstant(roll))).toEqual([]);
  }
  expect(collection.rolls.filter((roll) => roll.stage !== 'in_stock' && roll.notifId)).toEqual([]);
}
