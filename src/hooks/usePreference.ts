import { useTranslation } from 'react-i18next';

import { useShowSnackbar } from '../context/SnackbarContext';
import type { Preferences } from '../domain/settings/preferences';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { updatePreferences } from '../store/preferencesSlice';
import { selectPreferences } from '../store/selectors';

/** Like `useState`, for a stored device preference. */
export function usePreference<Key extends keyof Preferences>(
  key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const preference = useAppSelector((state) => selectPreferences(state)[key]);

  function setPreference(value: Preferences[Key]): void {
    dispatch(updatePreferences({ [key]: value })).catch(() =>
      showSnackbar(t('errors.preferenceNotSaved')),
    );
  }

  return [preference, setPreference];
}
