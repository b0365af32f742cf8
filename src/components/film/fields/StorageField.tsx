import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectStorageNotes } from '../../../store/filmSelectors';
import { useAppSelector } from '../../../store/hooks';
import { TextField } from '../../forms/TextField';

export function StorageField(): ReactNode {
  const { t } = useTranslation();
  const earlierNotes = useAppSelector(selectStorageNotes);
  const commonNotes = [t('film.storage.fridge'), t('film.storage.freezer'), t('film.storage.bag')];
  return (
    <TextField
      name="note"
      label={t('film.fields.note')}
      suggestions={[...new Set([...earlierNotes, ...commonNotes])]}
    />
  );
}
