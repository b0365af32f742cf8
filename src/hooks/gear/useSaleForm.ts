import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getGearName, type Gear } from '../../domain/gear/gear';
import { createSaleFormSchema, type Sale, type SaleFormValues } from '../../domain/gear/gearForms';
import { revertGearSale, sellGear } from '../../store/gearThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { useActionRunner } from '../useActionRunner';
import { useConfirmDiscard } from '../useConfirmDiscard';
import type { FormSubmit } from '../useFormSubmit';
import { useShowUndo } from '../useShowUndo';

interface SaleForm extends FormSubmit {
  form: UseFormReturn<SaleFormValues, unknown, Sale>;
  /** Closes the sheet, after a question when it has unsaved input. */
  dismissForm: () => Promise<void>;
}

export function useSaleForm(gear: Gear, closeSheet: () => void): SaleForm {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirmDiscard = useConfirmDiscard();
  const showUndo = useShowUndo();
  const { runAction, isRunning } = useActionRunner();
  const today = useAppSelector(selectToday);
  const form = useForm({
    resolver: zodResolver(createSaleFormSchema(gear.purchasedAt)),
    defaultValues: { salePriceCents: '', soldAt: today },
  });
  const { isDirty } = form.formState;

  const saveSale = (sale: Sale): Promise<void> =>
    runAction(async () => {
      await dispatch(sellGear(gear.id, sale));
      closeSheet();
      showUndo(t('gear.sale.sold', { name: getGearName(gear) }), () =>
        dispatch(revertGearSale(gear.id)),
      );
    });

  async function dismissForm(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) closeSheet();
  }

  return {
    form,
    isSaving: isRunning,
    submitForm: async () => {
      await form.handleSubmit(saveSale)();
    },
    dismissForm,
  };
}
