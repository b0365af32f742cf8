import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupViolation } from '../../domain/backup/BackupError';
import { useBackupFormatters } from '../../hooks/settings/useBackupFormatters';
import { AppButton } from '../common/AppButton';
import { BottomSheet } from '../common/BottomSheet';
import { EmptyState } from '../common/EmptyState';

interface RefusedFileSheetProps {
  violation: BackupViolation;
  onPickAgain: () => void;
  onDismiss: () => void;
}

export function RefusedFileSheet({
  violation,
  onPickAgain,
  onDismiss,
}: RefusedFileSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatViolation } = useBackupFormatters();
  return (
    <BottomSheet
      title={t('backup.import.pick')}
      footer={<AppButton label={t('backup.import.pickAgain')} onPress={onPickAgain} />}
      onDismiss={onDismiss}
    >
      <EmptyState
        illustration="error"
        title={t('backup.import.refused')}
        message={formatViolation(violation)}
      />
    </BottomSheet>
  );
}
