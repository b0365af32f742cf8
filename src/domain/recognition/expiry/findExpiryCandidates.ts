import { findDateLabels, followsDateWord, isReferenceNumber, type DateLabel } from './dateLabels';
import { findPrintedDates, type PrintedDate } from './findPrintedDates';
import { getLineDistance, type TextSpan } from './textSpan';

export interface ExpiryCandidate extends PrintedDate {
  /** A value of `PRIORITY`. A candidate overrides all candidates with a lower value. */
  priority: number;
}

/** A "code" is a date that needs a label, such as "20247" or "09/91". */
export const PRIORITY = {
  dateOnLabelLine: 5,
  codeOnLabelLine: 4,
  dateNearLabel: 3,
  codeNextToLabel: 2,
  unlabelled: 1,
  rejected: 0,
};

/** Translations and batch numbers come between a label and its date. */
const MAX_LABEL_DISTANCE_LINES = 3;

export function getMonthIndex({ year, month }: { year: number; month: number }): number {
  return year * 12 + month;
}

function getDistanceToNearest(span: TextSpan, others: readonly TextSpan[]): number {
  return Math.min(...others.map((other) => getLineDistance(span, other)));
}

function assignPriorities(
  text: string,
  dates: readonly PrintedDate[],
  expiryLabels: readonly DateLabel[],
): ExpiryCandidate[] {
  const labelsWithoutDate = expiryLabels.filter((label) => getDistanceToNearest(label, dates) > 0);

  function getPriority(date: PrintedDate): number {
    if (getDistanceToNearest(date, expiryLabels) === 0) {
      return date.needsLabel ? PRIORITY.codeOnLabelLine : PRIORITY.dateOnLabelLine;
    }
    // Without an expiry label, "date:" may be the end of a misread production label.
    if (followsDateWord(text, date)) return PRIORITY.rejected;

    const distance = getDistanceToNearest(date, labelsWithoutDate);
    if (date.needsLabel) return distance === 1 ? PRIORITY.codeNextToLabel : PRIORITY.rejected;
    return distance <= MAX_LABEL_DISTANCE_LINES ? PRIORITY.dateNearLabel : PRIORITY.unlabelled;
  }

  return dates.map((date) => ({ ...date, priority: getPriority(date) }));
}

/** Returns the date of a production `label`: on its line, else nearby, else any unlabelled one. */
function findProductionDate(
  label: DateLabel,
  dates: readonly ExpiryCandidate[],
): ExpiryCandidate | undefined {
  const lineDates = dates.filter((date) => getLineDistance(label, date) === 0);
  if (lineDates.length > 0) {
    return lineDates.find((date) => date.start >= label.end) ?? lineDates.at(-1);
  }

  const earliestFirst = dates
    .filter((date) => date.priority < PRIORITY.codeOnLabelLine)
    .sort((left, right) => getMonthIndex(left) - getMonthIndex(right));
  return (
    earliestFirst.find((date) => getLineDistance(label, date) <= MAX_LABEL_DISTANCE_LINES) ??
    earliestFirst.find((date) => date.priority === PRIORITY.unlabelled)
  );
}

/** Finds the dates of the folded `text` that can be its expiry: those after any production date. */
export function findExpiryCandidates(text: string): ExpiryCandidate[] {
  const labels = findDateLabels(text);
  const dates = assignPriorities(
    text,
    findPrintedDates(text).filter((date) => !isReferenceNumber(text, date)),
    labels.filter((label) => label.kind === 'expiry'),
  );
  const productionDates = labels
    .filter((label) => label.kind === 'production')
    .flatMap((label) => findProductionDate(label, dates) ?? []);

  return dates
    .filter((date) => date.priority !== PRIORITY.rejected)
    .filter((date) => productionDates.every((other) => getMonthIndex(date) > getMonthIndex(other)));
}
