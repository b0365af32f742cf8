import { formatMonth } from '../../utils/dates';
import { MAX_EXPIRY_YEARS_AHEAD, MIN_EXPIRY_YEAR } from '../limits';
import {
  findExpiryCandidates,
  getMonthIndex,
  PRIORITY,
  type ExpiryCandidate,
} from './expiry/findExpiryCandidates';
import { joinFoldedLines } from './joinFoldedLines';

const MIN_SHELF_LIFE_MONTHS = 12;
const MAX_SHELF_LIFE_MONTHS = 84;
const MAX_CLOSE_UP_LINE_COUNT = 12;

function getMonthsAhead(candidate: ExpiryCandidate, now: Date): number {
  return (
    getMonthIndex(candidate) - getMonthIndex({ year: now.getFullYear(), month: now.getMonth() + 1 })
  );
}

function isInRange(candidate: ExpiryCandidate, now: Date): boolean {
  return (
    candidate.year >= MIN_EXPIRY_YEAR &&
    getMonthsAhead(candidate, now) <= MAX_EXPIRY_YEARS_AHEAD * 12
  );
}

/** Whether `other` has equal priority, and neither repeats `expiry` nor can be its production date. */
function isConflict(expiry: ExpiryCandidate, other: ExpiryCandidate): boolean {
  const monthCount = getMonthIndex(expiry) - getMonthIndex(other);
  const isShelfLife = monthCount >= MIN_SHELF_LIFE_MONTHS && monthCount <= MAX_SHELF_LIFE_MONTHS;
  return other.priority === expiry.priority && monthCount !== 0 && !isShelfLife;
}

/** In the small print of a whole box, an unlabelled year beyond any shelf life is a misread. */
function isLikelyMisread(expiry: ExpiryCandidate, lineCount: number, now: Date): boolean {
  return (
    expiry.priority === PRIORITY.unlabelled &&
    lineCount > MAX_CLOSE_UP_LINE_COUNT &&
    getMonthsAhead(expiry, now) > MAX_SHELF_LIFE_MONTHS
  );
}

/**
 * Returns the expiry month (YYYY-MM) in the recognized `lines` of a film box, or null when there is
 * none or it is in doubt.
 */
export function parseExpiryMonth(lines: readonly string[], now: Date): string | null {
  const [expiry, ...others] = findExpiryCandidates(joinFoldedLines(lines))
    .filter((candidate) => isInRange(candidate, now))
    .sort(
      (left, right) => right.priority - left.priority || getMonthIndex(right) - getMonthIndex(left),
    );

  if (!expiry || isLikelyMisread(expiry, lines.length, now)) return null;
  if (others.some((other) => isConflict(expiry, other))) return null;
  return formatMonth(expiry.year, expiry.month);
}
