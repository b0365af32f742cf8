import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FilmFormat } from '../../domain/formats';
import { findLastFormat, findLastPriceCents } from '../../domain/rolls/purchaseHistory';
import {
  addRollFormSchema,
  type AddRollFormValues,
  type RollPurchase,
} from '../../domain/rolls/rollForms';
import type { Stock } from '../../domain/stocks/stock';
import { formatFilmCount } from '../../i18n/filmText';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { addRolls, deleteRolls } from '../../store/rollThunks';
import { selectRolls, selectToday } from '../../store/selectors';
import { formatAmount } from '../../utils/money';
import { useFormSubmit, type FormSubmit } from '../useFormSubmit';
import { useShowUndo } from '../useShowUndo';
import { useStackNavigation } from '../useStackNavigation';

interface AddRollForm extends FormSubmit {
  form: UseFormReturn<AddRollFormValues, unknown, RollPurchase>;
  /** The last price paid for the chosen stock and format. */
  lastPriceCents: number | null;
}

export function useAddRollForm(stock: Stock, initialFormat?: FilmFormat): AddRollForm {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const showUndo = useShowUndo();
  const rolls = useAppSelector(selectRolls);
  const today = useAppSelector(selectToday);

  const form = useForm({
    resolver: zodResolver(addRollFormSchema),
    defaultValues: {
      stockId: stock.id,
      quantity: 1,
      format: initialFormat ?? findLastFormat(rolls, stock.id) ?? stock.formats[0],
      unitPriceCents: '',
      purchasedAt: today,
      expiry: null,
      note: '',
    },
  });
  const { control, getFieldState, resetField } = form;
  const format = useWatch({ control, name: 'format' });
  const lastPriceCents = useMemo(
    () => findLastPriceCents(rolls, stock.id, format),
    [format, rolls, stock.id],
  );

  useEffect(() => {
    if (getFieldState('unitPriceCents').isDirty) return;
    resetField('unitPriceCents', { defaultValue: formatAmount(lastPriceCents) });
  }, [getFieldState, lastPriceCents, resetField]);

  const submit = useFormSubmit(
    form,
    (purchase) => dispatch(addRolls(purchase)),
    ({ savedRolls = [] }) => {
      navigation.popTo('Tabs', { screen: 'Film', params: { show: 'all' } });
      showUndo(t('film.add.done', { amount: formatFilmCount(t, savedRolls) }), () =>
        dispatch(deleteRolls(savedRolls.map((roll) => roll.id))),
      );
    },
  );

  return { form, lastPriceCents, ...submit };
}
