import { compareAscending, groupBy, indexById } from '../../utils/collections';
import { getCalendarDate, getMonthOfDate } from '../../utils/dates';
import type { Roll } from '../rolls/roll';
import { computeReminderTime } from './computeReminderTime';

/** iOS keeps 64 pending notifications per app. */
const MAX_UPCOMING_COUNT = 60;

/** The notification of one expiry month. */
export interface Reminder {
  id: string;
  expiry: string;
  /** `due`: the reminder time has passed, and at least one of `rolls` has had no notification. */
  status: 'upcoming' | 'due' | 'delivered';
  /** The reminder time when it is upcoming, otherwise now. */
  instant: string;
  rolls: readonly Roll[];
}

function isInStockWithExpiry(roll: Roll): roll is Roll & { expiry: string } {
  return roll.stage === 'in_stock' && roll.expiry !== null;
}

export function wasReminded(roll: Roll, nowInstant: string): boolean {
  return roll.reminderAt !== null && roll.reminderAt <= nowInstant;
}

/** Returns one reminder per expiry month of the unexpired in-stock `rolls`, nearest first. */
export function planReminders(rolls: readonly Roll[], reminderDays: number, now: Date): Reminder[] {
  const today = getCalendarDate(now);
  const nowInstant = now.toISOString();
  const months = [...groupBy(rolls.filter(isInStockWithExpiry), (roll) => roll.expiry)]
    .filter(([expiry]) => expiry >= today)
    .sort((left, right) => compareAscending(left[0], right[0]));

  const reminders = months.map(([expiry, monthRolls]): Reminder => {
    const fields = { id: `expiry-${getMonthOfDate(expiry)}`, expiry, rolls: monthRolls };
    const instant = computeReminderTime(expiry, reminderDays).toISOString();
    if (instant > nowInstant) return { ...fields, status: 'upcoming', instant };

    const isDelivered = monthRolls.every((roll) => wasReminded(roll, nowInstant));
    return { ...fields, status: isDelivered ? 'delivered' : 'due', instant: nowInstant };
  });

  const pastCount = reminders.filter((reminder) => reminder.status !== 'upcoming').length;
  return reminders.slice(0, pastCount + MAX_UPCOMING_COUNT);
}

/** True when `savedRolls` gives an in-stock roll an expiry that it lacks in `previousRolls`. */
export function hasNewExpiry(savedRolls: readonly Roll[], previousRolls: readonly Roll[]): boolean {
  const candidates = savedRolls.filter(isInStockWithExpiry);
  if (candidates.length === 0) return false;
  const previousRollsById = indexById(previousRolls);
  return candidates.some((roll) => previousRollsById.get(roll.id)?.expiry !== roll.expiry);
}

export function hasRollToRemindOf(rolls: readonly Roll[], today: string): boolean {
  return rolls.some((roll) => isInStockWithExpiry(roll) && roll.expiry >= today);
}
