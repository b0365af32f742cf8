import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useMemo, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { DatePickerModal, en, registerTranslation, zh } from 'react-native-paper-dates';

import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import { useAppTheme } from '../../styles/theme';
import { getCalendarDate } from '../../utils/dates';

registerTranslation('en', en);
registerTranslation('zh', zh);

const FIRST_YEAR = 1930;

interface CalendarDialogProps {
  title: string;
  date: string | null;
  minDate?: string | null;
  maxDate: string;
  onChange: (calendarDate: string) => void;
  onDismiss: () => void;
}

/** Picks a calendar date. It is open while it is mounted. */
export function CalendarDialog({
  title,
  date,
  minDate,
  maxDate,
  onChange,
  onDismiss,
}: CalendarDialogProps): ReactNode {
  const { language } = useAppSelector(selectSettings);
  const theme = useAppTheme();
  // The month title has 70% opacity, at which the secondary text color fails the contrast minimum.
  const calendarTheme = {
    ...theme,
    colors: { ...theme.colors, onSurfaceVariant: theme.colors.onSurface },
  };
  // The modal resets its selection whenever it receives a new Date object.
  const initialDate = useMemo(() => parseISO(date ?? maxDate), [date, maxDate]);
  const endDate = endOfDay(parseISO(maxDate));

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <ThemeProvider theme={calendarTheme}>
      <DatePickerModal
        visible
        mode="single"
        locale={language}
        label={title}
        date={initialDate}
        validRange={{ startDate: minDate ? parseISO(minDate) : undefined, endDate }}
        startYear={FIRST_YEAR}
        endYear={endDate.getFullYear()}
        // The text mode reads 25/03/2020 as 3 January 2022, and saves the old date after an error.
        allowEditing={false}
        presentationStyle="pageSheet"
        onDismiss={onDismiss}
        onConfirm={({ date: selectedDate }) => {
          onDismiss();
          if (selectedDate) onChange(getCalendarDate(selectedDate));
        }}
      />
    </ThemeProvider>
  );
}
