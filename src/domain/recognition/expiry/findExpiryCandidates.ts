import { findDateLabels, isReferenceNumber, type DateLabel } from './dateLabels';
import { findPrintedDates, type PrintedDate } from './findPrintedDates';
import { getLineDistance } from './textSpan';

export interface ExpiryCandidate {
  year: number;
  month: number;
  /** Ordinal: a candidate overrides all candidates with a lower value. */
  priority: number;
}

/** Translations and batch numbers come between a label and its date. */
const MAX_LABEL_DISTANCE_LINES = 3;

const PRIORITY = { labelOnSameLine: 4, labelNearby: 3, codeNextToLabel: 2, unlabelled: 1 };

export function getMonthIndex({ year, month }: { year: number; month: number }): number {
  return year * 12 + month;
}

/** Returns the date on the line of `label`: the next one, else the one that it follows. */
function findDateOnSameLine(
  text: string,
  label: DateLabel,
  labels: readonly DateLabel[],
  dates: readonly PrintedDate[],
): PrintedDate | undefined {
  const lineDates = dates.filter((date) => getLineDistance(text, label, date) === 0);
  const nextDates = lineDates.filter((date) => date.start >= label.end);
  const [firstDate] = lineDates;
  if (!firstDate) return undefined;

  // In "MFG/EXP 05/2024 05/2027", the dates follow in the order of the labels.
  const followsOtherLabel = labels.some(
    (other) =>
      other.kind !== label.kind &&
      other.start < label.start &&
      label.start < firstDate.start &&
      getLineDistance(text, other, label) === 0,
  );
  return followsOtherLabel ? nextDates[1] : (nextDates[0] ?? lineDates.at(-1));
}

/** Finds the dates of the folded `text` that can be its expiry date. */
export function findExpiryCandidates(text: string): ExpiryCandidate[] {
  const dates = findPrintedDates(text).filter((date) => !isReferenceNumber(text, date));
  if (dates.length === 0) return [];

  const labels = findDateLabels(text);
  const candidates: ExpiryCandidate[] = dates
    .filter((date) => !date.needsLabel)
    .map((date) => ({ ...date, priority: PRIORITY.unlabelled }));
  let productionMonthIndex = 0;

  for (const label of labels) {
    const sameLineDate = findDateOnSameLine(text, label, labels, dates);
    const nearbyDates = dates.filter(
      (date) =>
        getLineDistance(text, label, date) <= (date.needsLabel ? 1 : MAX_LABEL_DISTANCE_LINES) &&
        !labels.some((other) => getLineDistance(text, other, date) === 0),
    );
    const labelledDates = sameLineDate ? [sameLineDate] : nearbyDates;
    if (labelledDates.length === 0) continue;
    if (label.kind === 'production') {
      const earliest = Math.min(...labelledDates.map(getMonthIndex));
      productionMonthIndex = Math.max(productionMonthIndex, earliest);
      continue;
    }
    for (const date of labelledDates) {
      const nearbyPriority = date.needsLabel ? PRIORITY.codeNextToLabel : PRIORITY.labelNearby;
      candidates.push({
        ...date,
        priority: sameLineDate ? PRIORITY.labelOnSameLine : nearbyPriority,
      });
    }
  }
  return candidates.filter((candidate) => getMonthIndex(candidate) > productionMonthIndex);
}
