import { useEffect } from 'react';
import { useFormContext } from 'react-hook-form';

import type { PurchaseFormValues } from '../../domain/rolls/rollForms';
import type { Stock } from '../../domain/stocks/stock';
import { getMonthEnd } from '../../utils/dates';
import { useStackNavigation } from '../useStackNavigation';

/** Copies the results of the film picker and of the expiry scan into the enclosing roll form. */
export function useRollFormResults(stock: Stock, expiryMonth: string | undefined): void {
  const navigation = useStackNavigation();
  const { getValues, setValue } = useFormContext<PurchaseFormValues>();

  useEffect(() => {
    if (stock.id === getValues('stockId')) return;
    setValue('stockId', stock.id, { shouldDirty: true });
    if (!stock.formats.includes(getValues('format')))
      setValue('format', stock.formats[0] ?? 'other');
  }, [getValues, setValue, stock]);

  useEffect(() => {
    if (expiryMonth === undefined) return;
    setValue('expiry', getMonthEnd(expiryMonth), { shouldDirty: true });
    // Clearing the parameter lets a second scan deliver the same month.
    navigation.setParams({ expiryMonth: undefined });
  }, [expiryMonth, navigation, setValue]);
}
