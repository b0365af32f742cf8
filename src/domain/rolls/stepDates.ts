import { parseISO } from 'date-fns/parseISO';

import { getCalendarDate } from '../../utils/dates';
import { RuleError } from '../RuleError';
import type { Roll } from './roll';
import type { RollStep } from './stageFields';

interface StepDateRange {
  minDate: string | null;
  maxDate: string;
}

function getAdjacentInstants(
  roll: Roll,
  step: RollStep,
): { previous: string | null; next: string | null } {
  switch (step) {
    case 'loaded':
      return { previous: null, next: roll.finishedAt };
    case 'finished':
      return { previous: roll.loadedAt, next: roll.developedAt };
    case 'developed':
      return { previous: roll.finishedAt, next: null };
  }
}

/** Returns the calendar dates that `step` may have: from the previous step to the next, or today. */
export function getStepDateRange(roll: Roll, step: RollStep, today: string): StepDateRange {
  const { previous, next } = getAdjacentInstants(roll, step);
  const maxDate = next ? getCalendarDate(next) : today;
  const previousDate = previous ? getCalendarDate(previous) : roll.purchasedAt;
  // After a time zone change, the previous step can lie on a later local date than today.
  return { minDate: previousDate && previousDate > maxDate ? maxDate : previousDate, maxDate };
}

/** Returns the instant to store for `step` on `calendarDate`: now for today, otherwise noon. */
export function computeStepInstant(
  roll: Roll,
  step: RollStep,
  calendarDate: string,
  now: Date,
): string {
  const today = getCalendarDate(now);
  const { minDate, maxDate } = getStepDateRange(roll, step, today);
  if (calendarDate > maxDate || (minDate !== null && calendarDate < minDate)) {
    throw new RuleError(
      'stepDateOutOfRange',
      `Cannot date step "${step}" of roll ${roll.id}: ${calendarDate} is outside ${minDate} to ${maxDate}`,
    );
  }

  const instant = (calendarDate === today ? now : parseISO(`${calendarDate}T12:00`)).toISOString();
  const { previous, next } = getAdjacentInstants(roll, step);
  if (previous !== null && instant < previous) return previous;
  if (next !== null && instant > next) return next;
  return instant;
}

/** Returns the first date on which all of `rolls` can have been developed together. */
export function findEarliestDevelopmentDate(rolls: readonly Roll[], today: string): string | null {
  const minDates = rolls.flatMap(
    (roll) => getStepDateRange(roll, 'developed', today).minDate ?? [],
  );
  return minDates.sort().at(-1) ?? null;
}
