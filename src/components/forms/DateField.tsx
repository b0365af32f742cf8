import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { CalendarDialog } from './CalendarDialog';
import { Field, type FormFieldProps } from './Field';
import { PickerButton } from './PickerButton';

/** The width at which the longest date fits on one line beside the clear button. */
export const CLEARABLE_DATE_FIELD_WIDTH = 156;

interface DateFieldProps extends FormFieldProps {
  minDate?: string | null;
  /** Today by default. */
  maxDate?: string;
  isClearable?: boolean;
}

/** Holds a calendar date, or null. */
export function DateField({
  name,
  label,
  hint,
  minDate,
  maxDate,
  isClearable = false,
}: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useAppSelector(selectToday);
  const { field, fieldState } = useController<Record<string, string | null>>({ name });
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Field label={label} hint={hint} errorKey={fieldState.error?.message}>
      <PickerButton
        label={label}
        text={field.value && formatDate(field.value)}
        placeholder={t('common.notSet')}
        icon="calendar-blank-outline"
        action={
          isClearable && field.value !== null
            ? {
                icon: 'close',
                label: t('common.clearField', { label }),
                onPress: () => field.onChange(null),
              }
            : undefined
        }
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CalendarDialog
          title={label}
          date={field.value}
          minDate={minDate}
          maxDate={maxDate ?? today}
          onChange={field.onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
