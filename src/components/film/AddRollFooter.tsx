import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { computeReminderTime } from '../../domain/reminders/computeReminderTime';
import type { AddRollFormValues } from '../../domain/rolls/rollForms';
import { useFormatters } from '../../hooks/useFormatters';
import type { FormSubmit } from '../../hooks/useFormSubmit';
import { formatQuantity } from '../../i18n/filmText';
import { useAppSelector } from '../../store/hooks';
import { selectSettings, selectToday } from '../../store/selectors';
import { AppButton } from '../common/AppButton';
import { TotalSummary } from './TotalSummary';

export function AddRollFooter({ submitForm, isSaving }: FormSubmit): ReactNode {
  const { t } = useTranslation();
  const { getNow } = useServices();
  const { formatDate } = useFormatters();
  const { reminderDays } = useAppSelector(selectSettings);
  const today = useAppSelector(selectToday);
  const { quantity = 0, format, unitPriceCents = '', expiry } = useWatch<AddRollFormValues>();
  const amount = formatQuantity(t, quantity, format === 'sheet');

  function describeReminder(): string {
    if (!expiry) return t('film.add.noReminder');
    if (expiry < today) return t('film.add.alreadyExpired');
    const reminderTime = computeReminderTime(expiry, reminderDays);
    if (reminderTime <= getNow()) return t('film.add.expiresSoon');
    return t('film.add.reminderOn', { date: formatDate(reminderTime.toISOString()) });
  }

  return (
    <>
      <TotalSummary
        quantity={quantity}
        amount={amount}
        priceText={unitPriceCents}
        caption={describeReminder()}
      />
      <AppButton
        label={t('film.add.submit', { amount })}
        isLoading={isSaving}
        onPress={submitForm}
      />
    </>
  );
}
