import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getGearName, type Gear } from '../../domain/gear/gear';
import { createSaleFormSchema, type Sale } from '../../domain/gear/gearForms';
import { useSheetFormSubmit } from '../../hooks/useSheetFormSubmit';
import { useShowUndo } from '../../hooks/useShowUndo';
import { revertGearSale, sellGear } from '../../store/gearThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { AppButton } from '../common/AppButton';
import { BottomSheet } from '../common/BottomSheet';
import { SaleFields } from './SaleFields';

export function MarkSoldSheet({
  gear,
  onDismiss,
}: {
  gear: Gear;
  onDismiss: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showUndo = useShowUndo();
  const today = useAppSelector(selectToday);
  const name = getGearName(gear);
  const form = useForm({
    resolver: zodResolver(createSaleFormSchema(gear.purchasedAt)),
    defaultValues: { salePriceCents: '', soldAt: today },
  });

  async function saveSale(sale: Sale): Promise<void> {
    await dispatch(sellGear(gear.id, sale));
    showUndo(t('gear.sale.sold', { name }), () => dispatch(revertGearSale(gear.id)));
  }

  const { submitForm, isSaving, dismissSheet } = useSheetFormSubmit(form, saveSale, onDismiss);

  return (
    <BottomSheet
      title={t('gear.sale.title', { name })}
      footer={
        <AppButton label={t('gear.sale.markSold')} isLoading={isSaving} onPress={submitForm} />
      }
      onDismiss={dismissSheet}
    >
      <FormProvider {...form}>
        <SaleFields purchasePriceCents={gear.purchasePriceCents} purchasedAt={gear.purchasedAt} />
      </FormProvider>
    </BottomSheet>
  );
}
