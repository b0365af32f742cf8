import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import type { Backup } from '../../domain/backup/backup';
import { BackupError, type BackupViolation } from '../../domain/backup/BackupError';
import { assertBackupSize, parseBackup } from '../../domain/backup/parseBackup';
import { useActionRunner } from '../useActionRunner';

type PickResult =
  { status: 'valid'; backup: Backup } | { status: 'refused'; violation: BackupViolation };

interface BackupPicker {
  result: PickResult | null;
  isPicking: boolean;
  pickBackup: () => Promise<void>;
  clearResult: () => void;
}

/** Picks and validates a backup file. It changes no record. */
export function useBackupPicker(): BackupPicker {
  const { t } = useTranslation();
  const { files } = useServices();
  const { runAction, isRunning } = useActionRunner();
  const [result, setResult] = useState<PickResult | null>(null);

  const pickBackup = (): Promise<void> =>
    runAction(async () => {
      setResult(null);
      const file = await files.pickFile();
      if (!file) return;
      try {
        assertBackupSize(file.sizeBytes);
        setResult({ status: 'valid', backup: parseBackup(await file.readBytes()) });
      } catch (error) {
        if (!(error instanceof BackupError)) throw error;
        setResult({ status: 'refused', violation: error.violation });
      }
    }, t('backup.import.readFailed'));

  return { result, isPicking: isRunning, pickBackup, clearResult: () => setResult(null) };
}
