import type { RollStep } from '../../src/domain/rolls/stageFields';
import { getCalendarDate } from '../../src/utils/dates';
import type { CommandContext } from './Command';
import { findById } from './Model';

/** Returns the expected instant of `step` on `date`, or null when the app must refuse `date`. */
export function findStepInstant(
  { records, nowInstant, today }: CommandContext,
  rollId: string,
  step: RollStep,
  date: string,
): string | null {
  const roll = findById(records.rolls, rollId);
  if (!roll) return null;
  const previous = { loaded: null, finished: roll.loadedAt, developed: roll.finishedAt }[step];
  const next = { loaded: roll.finishedAt, finished: roll.developedAt, developed: null }[step];

  const minDate = previous ? getCalendarDate(previous) : (roll.purchasedAt ?? '');
  const maxDate = next ? getCalendarDate(next) : today;
  // `maxDate` stays valid when an edit has moved the purchase date past it.
  if (date > maxDate || (date < minDate && date !== maxDate)) return null;

  const instant = date === today ? nowInstant : new Date(`${date}T12:00`).toISOString();
  if (previous && instant < previous) return previous;
  return next && instant > next ? next : instant;
}
