import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { useAskChoice } from '../../context/DialogContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectHasRecords, selectRecordCounts } from '../../store/settingsSelectors';
import { deleteAllRecords } from '../../store/settingsThunks';
import { useActionRunner } from '../useActionRunner';
import { useBackupFormatters } from './useBackupFormatters';

/** Returns a function that states the counts, offers an export, and deletes on confirmation. */
export function useDeleteAllData(): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const askChoice = useAskChoice();
  const showSnackbar = useShowSnackbar();
  const { runAction } = useActionRunner();
  const { formatCounts } = useBackupFormatters();
  const hasRecords = useAppSelector(selectHasRecords);
  const recordCounts = useAppSelector(selectRecordCounts, shallowEqual);

  return () =>
    runAction(async () => {
      if (!hasRecords) return showSnackbar(t('settings.deleteAll.nothingToDelete'));

      const choice = await askChoice<'delete' | 'export'>({
        title: t('settings.deleteAll.confirmTitle'),
        message: t('settings.deleteAll.confirmMessage', { records: formatCounts(recordCounts) }),
        choices: [
          { value: 'delete', label: t('settings.deleteAll.confirm'), isDestructive: true },
          { value: 'export', label: t('settings.deleteAll.exportFirst') },
        ],
      });
      if (choice === 'export') navigation.navigate('Backup');
      if (choice === 'delete') {
        await dispatch(deleteAllRecords());
        showSnackbar(t('settings.deleteAll.done'));
      }
    }, t('settings.deleteAll.failed'));
}
