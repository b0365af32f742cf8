import { useMemo } from 'react';

import { formatCalendarDate } from '../i18n/dateFormats';
import { useAppSelector } from '../store/hooks';
import { selectSettings } from '../store/selectors';
import { formatMoney } from '../utils/money';

interface Formatters {
  /** Formats cents in the collection's currency; "—" for null. */
  formatPrice: (cents: number | null) => string;
  /** Formats a calendar date, or the local date of an instant; "—" for null. */
  formatDate: (date: string | null) => string;
}

export function useFormatters(): Formatters {
  const { currency, language } = useAppSelector(selectSettings);
  return useMemo<Formatters>(
    () => ({
      formatPrice: (cents) => formatMoney(cents, currency),
      formatDate: (date) => (date === null ? '—' : formatCalendarDate(date, 'date', language)),
    }),
    [currency, language],
  );
}
