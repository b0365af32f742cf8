import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowSnackbar } from '../../context/SnackbarContext';
import type { ChangeSet } from '../../domain/collection';
import type { ReviewRow } from '../../domain/spreadsheet/importReview';
import { useAppDispatch } from '../../store/hooks';
import { importRows, undoImport } from '../../store/spreadsheetThunks';
import { useActionRunner } from '../useActionRunner';
import { useConfirmDiscard } from '../useConfirmDiscard';
import { useShowUndo } from '../useShowUndo';
import { useStackNavigation } from '../useStackNavigation';

interface ImportSubmit {
  submitImport: (rows: readonly ReviewRow[], successMessage: string) => Promise<void>;
  isImporting: boolean;
}

/** Imports once, then shows the Film list with Undo. Leaving with `hasChanges` asks first. */
export function useImportSubmit(hasChanges: boolean): ImportSubmit {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const confirmDiscard = useConfirmDiscard();
  const showSnackbar = useShowSnackbar();
  const showUndo = useShowUndo();
  const { runAction, isRunning } = useActionRunner();
  const isImported = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isImported.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  async function revertImport(changes: ChangeSet): Promise<void> {
    const keptRollCount = await dispatch(undoImport(changes));
    showSnackbar(
      keptRollCount === 0
        ? t('spreadsheet.review.undone')
        : t('spreadsheet.review.partlyUndone', { count: keptRollCount }),
    );
  }

  const submitImport: ImportSubmit['submitImport'] = (rows, successMessage) =>
    runAction(async () => {
      // The screen still receives taps during its closing transition.
      if (isImported.current) return;
      const changes = await dispatch(importRows(rows));
      isImported.current = true;
      navigation.popTo('Tabs', { screen: 'Film', params: { show: 'all' } });
      showUndo(successMessage, () => revertImport(changes));
    });

  return { submitImport, isImporting: isRunning };
}
