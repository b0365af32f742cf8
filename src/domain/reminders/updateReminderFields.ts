import type { Roll } from '../rolls/roll';
import { wasReminded, type Reminder } from './planReminders';

function getRollKey(roll: Roll): string {
  return `${roll.id} ${roll.expiry}`;
}

/**
 * Returns updated copies of those `rolls` whose `notifId` or `reminderAt` disagrees with
 * `reminders`, the reminders that the scheduler accepted. `updatedAt` never changes.
 */
export function updateReminderFields(
  rolls: readonly Roll[],
  reminders: readonly Reminder[],
  now: Date,
): Roll[] {
  const nowInstant = now.toISOString();
  const remindersByExpiry = new Map<string | null, Reminder>(
    reminders.map((reminder) => [reminder.expiry, reminder]),
  );
  // A roll that was saved after its month's notification went out still needs its own.
  const notifiedRollKeys = new Set(
    reminders
      .filter(({ status }) => status !== 'upcoming')
      .flatMap((reminder) => reminder.rolls.map(getRollKey)),
  );

  const updatedRolls: Roll[] = [];
  function setFields(roll: Roll, notifId: string | null, reminderAt: string | null): void {
    if (notifId !== roll.notifId || reminderAt !== roll.reminderAt) {
      updatedRolls.push({ ...roll, notifId, reminderAt });
    }
  }

  for (const roll of rolls) {
    const reminder = roll.stage === 'in_stock' ? remindersByExpiry.get(roll.expiry) : undefined;
    if (reminder?.status === 'upcoming') {
      setFields(roll, reminder.id, reminder.instant);
    } else if (reminder && notifiedRollKeys.has(getRollKey(roll))) {
      setFields(
        roll,
        reminder.id,
        wasReminded(roll, nowInstant) ? roll.reminderAt : reminder.instant,
      );
    } else if (roll.reminderAt !== null) {
      // A past instant outlives its reminder, so that undoing a load does not notify again.
      setFields(roll, null, wasReminded(roll, nowInstant) ? roll.reminderAt : null);
    }
  }
  return updatedRolls;
}
