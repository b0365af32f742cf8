import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PurchaseFormValues } from '../../../domain/rolls/rollForms';
import { getMonthEnd, getMonthOfDate } from '../../../utils/dates';
import { Field } from '../../forms/Field';
import { PickerButton } from '../../forms/PickerButton';
import { ExpiryMonthSheet } from './ExpiryMonthSheet';

export function ExpiryField({ onScan }: { onScan: () => void }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController<PurchaseFormValues, 'expiry'>({ name: 'expiry' });
  const [isOpen, setIsOpen] = useState(false);
  const month = field.value && getMonthOfDate(field.value);

  return (
    <Field label={t('film.fields.expiry')}>
      <PickerButton
        label={t('film.fields.expiry')}
        text={month}
        placeholder={t('common.notSet')}
        icon="calendar-blank-outline"
        action={{ icon: 'camera-outline', label: t('film.expiry.scan'), onPress: onScan }}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ExpiryMonthSheet
          month={month}
          onChange={(selectedMonth) => field.onChange(selectedMonth && getMonthEnd(selectedMonth))}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
