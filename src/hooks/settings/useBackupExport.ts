import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAskChoice } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { BackupError } from '../../domain/backup/BackupError';
import type { ExportDestination } from '../../services/files/FileService';
import { createBackupFile } from '../../store/backupThunks';
import { useAppDispatch } from '../../store/hooks';
import { useActionRunner } from '../useActionRunner';
import { usePreference } from '../usePreference';
import { useBackupFormatters } from './useBackupFormatters';

interface BackupExport {
  lastExportAt: string | null;
  /** The destination of the export that is running. */
  activeDestination: ExportDestination | null;
  exportBackup: (destination: ExportDestination) => Promise<void>;
}

export function useBackupExport(): BackupExport {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { files, getNow } = useServices();
  const askChoice = useAskChoice();
  const showSnackbar = useShowSnackbar();
  const { runAction } = useActionRunner();
  const { formatViolation } = useBackupFormatters();
  const [lastExportAt, setLastExportAt] = usePreference('lastExportAt');
  const [activeDestination, setActiveDestination] = useState<ExportDestination | null>(null);

  async function writeBackup(destination: ExportDestination): Promise<void> {
    const file = await dispatch(createBackupFile());
    if (destination === 'shareSheet') {
      // The share sheet does not report a cancellation, so no message claims success.
      await files.shareTextFile(file);
    } else {
      if (!(await files.saveTextFile(file))) return;
      showSnackbar(t('backup.export.saved'));
    }
    setLastExportAt(getNow().toISOString());
  }

  const exportBackup = (destination: ExportDestination): Promise<void> =>
    runAction(async () => {
      setActiveDestination(destination);
      try {
        await writeBackup(destination);
      } catch (error) {
        if (!(error instanceof BackupError)) throw error;
        void askChoice({
          title: t('backup.export.refused'),
          message: formatViolation(error.violation),
          choices: [],
          cancelLabel: t('common.close'),
        });
      } finally {
        setActiveDestination(null);
      }
    }, t('backup.export.failed'));

  return { lastExportAt, activeDestination, exportBackup };
}
