import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getGearName, type Gear } from '../../domain/gear/gear';
import { useSaleForm } from '../../hooks/gear/useSaleForm';
import { AppButton } from '../common/AppButton';
import { BottomSheet } from '../common/BottomSheet';
import { SaleFields } from './SaleFields';

export function MarkSoldSheet({ gear, onClose }: { gear: Gear; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { form, submitForm, isSaving, dismissForm } = useSaleForm(gear, onClose);
  return (
    <BottomSheet
      title={t('gear.sale.title', { name: getGearName(gear) })}
      footer={
        <AppButton label={t('gear.sale.markSold')} isLoading={isSaving} onPress={submitForm} />
      }
      onDismiss={dismissForm}
    >
      <FormProvider {...form}>
        <SaleFields purchasePriceCents={gear.purchasePriceCents} purchasedAt={gear.purchasedAt} />
      </FormProvider>
    </BottomSheet>
  );
}
