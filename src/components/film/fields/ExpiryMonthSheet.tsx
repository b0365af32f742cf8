import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_EXPIRY_YEARS_AHEAD, MIN_EXPIRY_YEAR } from '../../../domain/limits';
import { formatCalendarDate } from '../../../i18n/dateFormats';
import { useAppSelector } from '../../../store/hooks';
import { selectSettings, selectToday } from '../../../store/selectors';
import { formatMonth } from '../../../utils/dates';
import { listIntegers } from '../../../utils/numbers';
import { AppButton } from '../../common/AppButton';
import { BottomSheet } from '../../common/BottomSheet';
import { ChipGrid } from '../../forms/ChipGrid';

function getDecade(year: number): number {
  return year - (year % 10);
}

interface ExpiryMonthSheetProps {
  month: string | null;
  onChange: (month: string | null) => void;
  onDismiss: () => void;
}

/** Any year is two taps away, without scrolling. A tap on a month completes the choice. */
export function ExpiryMonthSheet({ month, onChange, onDismiss }: ExpiryMonthSheetProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useAppSelector(selectSettings);
  const today = useAppSelector(selectToday);
  const [year, setYear] = useState(parseInt(month ?? today, 10));

  const maxYear = parseInt(today, 10) + MAX_EXPIRY_YEARS_AHEAD;
  const years = listIntegers(MIN_EXPIRY_YEAR, maxYear);
  const decadeYears = years.filter((candidate) => getDecade(candidate) === getDecade(year));
  const months = listIntegers(1, 12).map((monthNumber) => formatMonth(year, monthNumber));

  function selectMonth(selectedMonth: string | null): void {
    onDismiss();
    onChange(selectedMonth);
  }

  return (
    <BottomSheet title={t('film.expiry.sheetTitle')} onDismiss={onDismiss}>
      <ChipGrid
        label={t('film.expiry.decade')}
        columnCount={5}
        options={[...new Set(years.map(getDecade))].map((value) => ({
          value,
          label: t('film.expiry.decadeOption', { year: value }),
        }))}
        selectedValues={[getDecade(year)]}
        onPress={(decade) => setYear(Math.min(decade + (year % 10), maxYear))}
      />
      <ChipGrid
        label={t('film.expiry.year')}
        columnCount={5}
        options={decadeYears.map((value) => ({ value, label: String(value) }))}
        selectedValues={[year]}
        onPress={setYear}
      />
      <ChipGrid
        label={t('film.expiry.month')}
        columnCount={6}
        options={months.map((value) => ({
          value,
          label: formatCalendarDate(value, 'month', language),
          accessibilityLabel: formatCalendarDate(value, 'monthAndYear', language),
        }))}
        selectedValues={[month]}
        onPress={selectMonth}
      />
      {month !== null && (
        <AppButton
          variant="text"
          label={t('film.expiry.clear')}
          onPress={() => selectMonth(null)}
        />
      )}
    </BottomSheet>
  );
}
