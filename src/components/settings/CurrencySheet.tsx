import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { currencySchema } from '../../domain/fieldSchemas';
import { useCurrencyChange } from '../../hooks/settings/useCurrencyChange';
import { AppButton } from '../common/AppButton';
import { BottomSheet } from '../common/BottomSheet';
import { ChoiceChips } from '../common/ChoiceChips';
import { Field } from '../forms/Field';
import { TextField } from '../forms/TextField';

const SYMBOL_ROWS = [
  ['¥', '$', '€', '£', '₩'],
  ['HK$', 'NT$', 'A$', 'C$', 'CHF'],
];

const currencyFormSchema = z.object({ symbol: currencySchema });

interface CurrencySheetProps {
  currency: string;
  onDismiss: () => void;
}

export function CurrencySheet({ currency, onDismiss }: CurrencySheetProps): ReactNode {
  const { t } = useTranslation();
  const changeCurrency = useCurrencyChange(onDismiss);
  const form = useForm({
    resolver: zodResolver(currencyFormSchema),
    defaultValues: { symbol: currency },
  });
  const submitForm = form.handleSubmit(({ symbol }) => changeCurrency(symbol));

  return (
    <BottomSheet
      title={t('settings.currency.title')}
      footer={<AppButton label={t('common.save')} onPress={submitForm} />}
      onDismiss={onDismiss}
    >
      <Field label={t('settings.currency.common')}>
        {SYMBOL_ROWS.map((symbols) => (
          <ChoiceChips
            key={symbols[0]}
            layout="fill"
            options={symbols.map((symbol) => ({ value: symbol, label: symbol }))}
            selectedValues={[currency]}
            onPress={changeCurrency}
          />
        ))}
      </Field>
      <FormProvider {...form}>
        <TextField
          name="symbol"
          label={t('settings.currency.custom')}
          hint={t('settings.currency.customHint')}
          placeholder="kr, zł, ₹"
          autoCapitalize="none"
          selectTextOnFocus
        />
      </FormProvider>
    </BottomSheet>
  );
}
