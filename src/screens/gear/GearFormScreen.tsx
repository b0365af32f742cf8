import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppBar } from '../../components/common/AppBar';
import { AppButton } from '../../components/common/AppButton';
import { Screen } from '../../components/common/Screen';
import { TextField } from '../../components/forms/TextField';
import { GearPurchaseFields } from '../../components/gear/GearPurchaseFields';
import { IdentityFields } from '../../components/gear/IdentityFields';
import { ModelField } from '../../components/gear/ModelField';
import { StatusFields } from '../../components/gear/StatusFields';
import { TypeField } from '../../components/gear/TypeField';
import { useGearForm } from '../../hooks/gear/useGearForm';
import type { StackScreenProps } from '../../navigation/types';

export function GearFormScreen(props: StackScreenProps<'GearForm'>): ReactNode {
  const { t } = useTranslation();
  const { form, submitForm, isSaving } = useGearForm(props);
  const { gearId, returnTo } = props.route.params ?? {};
  const isTypeFixed = returnTo !== undefined;
  const addTitle = isTypeFixed ? t('gear.form.addCamera') : t('gear.add');

  return (
    <FormProvider {...form}>
      <Screen
        isScrollable
        header={<AppBar title={gearId === undefined ? addTitle : t('gear.form.editTitle')} />}
        footer={<AppButton label={t('common.save')} isLoading={isSaving} onPress={submitForm} />}
      >
        {!isTypeFixed && <TypeField gearId={gearId} />}
        <ModelField isTypeFixed={isTypeFixed} />
        <IdentityFields />
        <GearPurchaseFields />
        <StatusFields gearId={gearId} />
        <TextField name="notes" label={t('gear.fields.notes')} multiline />
      </Screen>
    </FormProvider>
  );
}
