import type { Roll } from '../rolls/roll';
import { wasReminded, type Reminder } from './planReminders';

function getReminderFields(
  roll: Roll,
  reminder: Reminder | undefined,
  nowInstant: string,
): Pick<Roll, 'notifId' | 'reminderAt'> {
  // The expiry differs when the roll was edited after the reminder was planned.
  const isCovered = reminder?.expiry === roll.expiry;
  if (isCovered && reminder.status === 'upcoming')
    return { notifId: reminder.id, reminderAt: reminder.instant };

  // A past instant outlives its reminder, so that undoing a load does not notify again.
  const deliveredAt = wasReminded(roll, nowInstant) ? roll.reminderAt : null;
  if (!isCovered) return { notifId: null, reminderAt: deliveredAt };
  return { notifId: reminder.id, reminderAt: deliveredAt ?? reminder.instant };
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
  const remindersByRollId = new Map<string, Reminder>();
  for (const reminder of reminders) {
    for (const roll of reminder.rolls) remindersByRollId.set(roll.id, reminder);
  }

  const updatedRolls: Roll[] = [];
  for (const roll of rolls) {
    const reminder = remindersByRollId.get(roll.id);
    if (reminder === undefined && roll.reminderAt === null) continue;
    const fields = getReminderFields(roll, reminder, nowInstant);
    if (fields.notifId !== roll.notifId || fields.reminderAt !== roll.reminderAt) {
      updatedRolls.push({ ...roll, ...fields });
    }
  }
  return updatedRolls;
}
