import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { currencySchema } from '../../domain/fieldSchemas';
import { useCurrencyChange } from '../../hooks/settings/useCurrencyChange';
import { useSheetDismissal } from '../../hooks/useSheetDismissal';
import { AppButton } from '../common/AppButton';
import { BottomSheet } from '../common/BottomSheet';
import { ChipGrid } from '../forms/ChipGrid';
import { TextField } from '../forms/TextField';

const COMMON_SYMBOLS = ['¥', '$', '€', '£', '₩', 'HK$', 'NT$', 'A$', 'C$', 'CHF'];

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
  const dismissSheet = useSheetDismissal(form, onDismiss);

  return (
    <BottomSheet
      title={t('settings.currency.title')}
      footer={<AppButton label={t('common.save')} onPress={submitForm} />}
      onDismiss={dismissSheet}
    >
      <ChipGrid
        label={t('settings.currency.common')}
        columnCount={5}
        options={COMMON_SYMBOLS.map((symbol) => ({ value: symbol, label: symbol }))}
        selectedValues={[currency]}
        onPress={changeCurrency}
      />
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
