import { useNavigation } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowSnackbar } from '../../context/SnackbarContext';
import { useRollGroupActions } from '../../hooks/film/useRollGroupActions';
import type { RollSelection } from '../../hooks/film/useRollSelection';
import { AppBar } from '../common/AppBar';
import { StorageSheet } from './StorageSheet';

export function SelectionAppBar({
  selection,
  children,
}: PropsWithChildren<{ selection: RollSelection }>): ReactNode {
  const { rolls, clearSelection } = selection;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();
  const { deleteSelection } = useRollGroupActions();
  const [isStorageSheetOpen, setIsStorageSheetOpen] = useState(false);

  function developSelection(): void {
    if (rolls.some((roll) => roll.stage !== 'finished')) {
      showSnackbar(t('film.selection.onlyFinished'));
      return;
    }
    navigation.navigate('DevelopRolls', { rollIds: rolls.map((roll) => roll.id) });
    clearSelection();
  }

  return (
    <AppBar
      title={t('film.selection.title', { total: rolls.length })}
      leading={{ icon: 'close', label: t('film.selection.clear'), onPress: clearSelection }}
      actions={[
        {
          icon: 'fridge-outline',
          label: t('film.selection.changeStorage'),
          onPress: () => setIsStorageSheetOpen(true),
        },
        { icon: 'flask-outline', label: t('film.selection.develop'), onPress: developSelection },
        {
          icon: 'trash-can-outline',
          label: t('common.delete'),
          onPress: () => deleteSelection(rolls),
        },
      ]}
    >
      {children}
      {isStorageSheetOpen && (
        <StorageSheet
          rolls={rolls}
          onSaved={clearSelection}
          onDismiss={() => setIsStorageSheetOpen(false)}
        />
      )}
    </AppBar>
  );
}
