import { MAX_EXPIRY_YEARS_AHEAD, MIN_EXPIRY_YEAR } from '../limits';
import {
  findExpiryCandidates,
  getMonthIndex,
  type ExpiryCandidate,
} from './expiry/findExpiryCandidates';
import { joinFoldedLines } from './joinFoldedLines';

const MIN_SHELF_LIFE_MONTHS = 12;
const MAX_SHELF_LIFE_MONTHS = 72;

function isInRange(candidate: ExpiryCandidate, now: Date): boolean {
  const limit = { year: now.getFullYear() + MAX_EXPIRY_YEARS_AHEAD, month: now.getMonth() + 1 };
  return candidate.year >= MIN_EXPIRY_YEAR && getMonthIndex(candidate) <= getMonthIndex(limit);
}

/** Whether `other` repeats `expiry` or can be its production date. Otherwise one is a misread. */
function isConsistent(expiry: ExpiryCandidate, other: ExpiryCandidate): boolean {
  const monthCount = getMonthIndex(expiry) - getMonthIndex(other);
  return (
    monthCount === 0 || (monthCount >= MIN_SHELF_LIFE_MONTHS && monthCount <= MAX_SHELF_LIFE_MONTHS)
  );
}

/**
 * Returns the expiry month (YYYY-MM) in the recognized `lines` of a film box, or null when there is
 * none or the dates conflict.
 */
export function parseExpiryMonth(lines: readonly string[], now: Date): string | null {
  const [expiry, ...others] = findExpiryCandidates(joinFoldedLines(lines))
    .filter((candidate) => isInRange(candidate, now))
    .sort(
      (left, right) => right.priority - left.priority || getMonthIndex(right) - getMonthIndex(left),
    );
  if (!expiry) return null;

  const hasConflict = others.some(
    (other) => other.priority === expiry.priority && !isConsistent(expiry, other),
  );
  return hasConflict ? null : `${expiry.year}-${String(expiry.month).padStart(2, '0')}`;
}
