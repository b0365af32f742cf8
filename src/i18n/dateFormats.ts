import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from '../domain/settings/settings';

const DATE_PATTERNS = {
  date: { en: 'd MMM yyyy', zh: 'yyyy/M/d' },
  dayAndTime: { en: 'd MMM, HH:mm', zh: 'M月d日 HH:mm' },
  monthAndYear: { en: 'MMMM yyyy', zh: 'yyyy年M月' },
  month: { en: 'MMM', zh: 'M月' },
  narrowMonth: { en: 'MMMMM', zh: 'M' },
} as const;

/** Formats a month, a calendar date or an instant in local time. */
export function formatCalendarDate(
  isoText: string,
  style: keyof typeof DATE_PATTERNS,
  language: Language,
): string {
  return format(parseISO(isoText), DATE_PATTERNS[style][language]);
}
