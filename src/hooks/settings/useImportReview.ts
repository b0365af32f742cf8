import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { hasRecords, type Backup } from '../../domain/backup/backup';
import type { ImportMode } from '../../domain/backup/planBackupImport';
import { previewImport, type ImportPreview } from '../../domain/backup/previewImport';
import { importBackup } from '../../store/backupThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectRecordCounts } from '../../store/settingsSelectors';
import { useActionRunner } from '../useActionRunner';
import { useBackupFormatters } from './useBackupFormatters';

interface ImportReview {
  /** `merge` is null when there are no local records, and so nothing to choose. */
  previews: { merge: ImportPreview | null; replace: ImportPreview };
  mode: ImportMode;
  setMode: (mode: ImportMode) => void;
  isImporting: boolean;
  applyImport: () => Promise<void>;
}

export function useImportReview(backup: Backup, onImported: () => void): ImportReview {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { playHaptic } = useServices();
  const confirmAction = useConfirm();
  const showSnackbar = useShowSnackbar();
  const { runAction, isRunning } = useActionRunner();
  const { formatCounts } = useBackupFormatters();
  const collection = useAppSelector((state) => state.collection);
  const recordCounts = useAppSelector(selectRecordCounts);
  // Computed once: the user cannot change a record while the review is open.
  const [previews] = useState(() => ({
    merge: hasRecords(collection) ? previewImport(collection, backup, 'merge') : null,
    replace: previewImport(collection, backup, 'replace'),
  }));
  const [mode, setMode] = useState<ImportMode>(previews.merge?.counts ? 'merge' : 'replace');

  const confirmReplace = (): Promise<boolean> =>
    confirmAction({
      title: t('backup.import.confirmTitle'),
      message: t('backup.import.confirmMessage', { records: formatCounts(recordCounts) }),
      confirmLabel: t('backup.import.replace'),
      isDestructive: true,
    });

  async function applyImport(): Promise<void> {
    if (isRunning) return;
    if (mode === 'replace' && hasRecords(collection) && !(await confirmReplace())) return;
    await runAction(async () => {
      const { settings = collection.settings } = await dispatch(importBackup(backup, mode));
      const messageKey = mode === 'merge' ? 'backup.import.merged' : 'backup.import.restored';
      playHaptic('success');
      // A restore can change the language.
      showSnackbar(t(messageKey, { lng: settings.language }));
      onImported();
    });
  }

  return { previews, mode, setMode, isImporting: isRunning, applyImport };
}
