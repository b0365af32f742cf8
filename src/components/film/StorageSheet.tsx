import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Roll } from '../../domain/rolls/roll';
import { storageFormSchema } from '../../domain/rolls/rollForms';
import { useSheetFormSubmit } from '../../hooks/useSheetFormSubmit';
import { useShowUndo } from '../../hooks/useShowUndo';
import { formatFilmCount } from '../../i18n/filmText';
import { useAppDispatch } from '../../store/hooks';
import { setStorageNotes } from '../../store/rollThunks';
import { AppButton } from '../common/AppButton';
import { BottomSheet } from '../common/BottomSheet';
import { StorageField } from './fields/StorageField';

interface StorageSheetProps {
  rolls: readonly Roll[];
  onSaved: () => void;
  onDismiss: () => void;
}

export function StorageSheet({ rolls, onSaved, onDismiss }: StorageSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showUndo = useShowUndo();
  const firstNote = rolls[0]?.note ?? '';
  const form = useForm({
    resolver: zodResolver(storageFormSchema),
    defaultValues: { note: rolls.every((roll) => roll.note === firstNote) ? firstNote : '' },
  });

  const { submitForm, isSaving, dismissSheet } = useSheetFormSubmit(
    form,
    async ({ note }) => {
      await dispatch(setStorageNotes(new Map(rolls.map((roll) => [roll.id, note]))));
      showUndo(t('film.selection.storageChanged', { amount: formatFilmCount(t, rolls) }), () =>
        dispatch(setStorageNotes(new Map(rolls.map((roll) => [roll.id, roll.note])))),
      );
      onSaved();
    },
    onDismiss,
  );

  return (
    <BottomSheet
      title={t('film.selection.changeStorage')}
      onDismiss={dismissSheet}
      footer={<AppButton label={t('common.save')} isLoading={isSaving} onPress={submitForm} />}
    >
      <FormProvider {...form}>
        <StorageField />
      </FormProvider>
    </BottomSheet>
  );
}
