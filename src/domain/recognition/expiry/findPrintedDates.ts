import { MIN_EXPIRY_YEAR } from '../../limits';
import { DATE_FORMATS, parseDigits, type DateFormat } from './dateFormats';
import { getLinePrefix, getMatchSpan, type TextSpan } from './textSpan';

export interface PrintedDate extends TextSpan {
  year: number;
  /** 1 to 12. */
  month: number;
  /** True when the text may as well be a code, unless an expiry label is adjacent. */
  needsLabel: boolean;
}

/** A word, or a number too short for a batch number. */
const NON_BATCH_TEXT = /(?:^| )(?:[a-z©]{3,}|©|\d{1,2})[.,]?(?: |$)/;

function parseYear(text: string): number {
  const year = parseDigits(text);
  if (text.length === 4) return year;
  return 1900 + year >= MIN_EXPIRY_YEAR ? 1900 + year : 2000 + year;
}

/** Whether the line of `span` holds nothing else but batch numbers. */
function isOnOwnLine(text: string, span: TextSpan): boolean {
  const [lineSuffix = ''] = text.slice(span.end).split('\n', 1);
  return !NON_BATCH_TEXT.test(getLinePrefix(text, span)) && !NON_BATCH_TEXT.test(lineSuffix);
}

function parseDate(text: string, match: RegExpExecArray, format: DateFormat): PrintedDate | null {
  const month = format.parseMonth(match.groups?.month ?? '');
  if (!month) return null;

  const span = getMatchSpan(match);
  const needsLabel =
    format.requiredContext === 'label' ||
    (format.requiredContext === 'ownLine' && !isOnOwnLine(text, span));
  return { ...span, year: parseYear(match.groups?.year ?? ''), month, needsLabel };
}

/** Finds everything in the folded `text` that has the form of a date. */
export function findPrintedDates(text: string): PrintedDate[] {
  const dates: PrintedDate[] = [];
  for (const format of DATE_FORMATS) {
    for (const match of text.matchAll(format.pattern)) {
      const date = parseDate(text, match, format);
      if (date && !dates.some((other) => other.start < date.end && date.start < other.end)) {
        dates.push(date);
      }
    }
  }
  return dates.sort((left, right) => left.start - right.start);
}
