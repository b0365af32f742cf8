import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  customStockFormSchema,
  type CustomStockFields,
  type CustomStockFormValues,
} from '../../domain/stocks/customStock';
import type { StackScreenProps } from '../../navigation/types';
import { addCustomStock, editCustomStock } from '../../store/customStockThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCustomStocks } from '../../store/selectors';
import { useFormSubmit, type FormSubmit } from '../useFormSubmit';
import { useChooseStock } from './useChooseStock';

interface CustomStockForm extends FormSubmit {
  form: UseFormReturn<CustomStockFormValues, unknown, CustomStockFields>;
}

export function useCustomStockForm({
  navigation,
  route,
}: StackScreenProps<'CustomStockForm'>): CustomStockForm {
  const { stockId, initialName = '', returnTo, format, expiryMonth } = route.params ?? {};
  const dispatch = useAppDispatch();
  const chooseStock = useChooseStock(returnTo);
  const stock = useAppSelector(selectCustomStocks).find(({ id }) => id === stockId);

  const form = useForm({
    resolver: zodResolver(customStockFormSchema),
    defaultValues: {
      brand: stock?.brand ?? '',
      model: stock?.model ?? initialName,
      iso: String(stock?.iso ?? ''),
      kind: stock?.kind ?? null,
    },
  });

  async function saveStock(fields: CustomStockFields): Promise<string> {
    if (stockId === undefined) return dispatch(addCustomStock(fields));
    await dispatch(editCustomStock(stockId, fields));
    return stockId;
  }

  function leaveScreen(savedId: string): void {
    if (stockId !== undefined) navigation.goBack();
    else if (returnTo) chooseStock(savedId);
    else navigation.replace('AddRoll', { stockId: savedId, format, expiryMonth });
  }

  return { form, ...useFormSubmit(form, saveStock, leaveScreen) };
}
