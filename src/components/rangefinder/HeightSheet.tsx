import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  convertToMeters,
  formatHeight,
  heightFormSchema,
  type DistanceUnit,
} from '../../domain/rangefinder/lengths';
import { useSheetDismissal } from '../../hooks/useSheetDismissal';
import { AppButton } from '../common/AppButton';
import { BottomSheet } from '../common/BottomSheet';
import { TextField } from '../forms/TextField';

interface HeightSheetProps {
  heightMeters: number;
  unit: DistanceUnit;
  onChange: (heightMeters: number) => void;
  onDismiss: () => void;
}

export function HeightSheet({
  heightMeters,
  unit,
  onChange,
  onDismiss,
}: HeightSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(heightFormSchema),
    defaultValues: { height: formatHeight(heightMeters, unit) },
  });

  const submitHeight = form.handleSubmit(({ height }) => {
    onChange(convertToMeters(height, unit));
    onDismiss();
  });
  const dismissSheet = useSheetDismissal(form, onDismiss);

  return (
    <BottomSheet
      title={t('rangefinder.subjectHeight')}
      footer={<AppButton label={t('common.done')} onPress={submitHeight} />}
      onDismiss={dismissSheet}
    >
      <FormProvider {...form}>
        <TextField
          name="height"
          label={t(`rangefinder.heightField.${unit}`)}
          hint={t('rangefinder.heightHint')}
          inputMode="decimal"
          selectTextOnFocus
        />
      </FormProvider>
    </BottomSheet>
  );
}
