import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';

import type { Backup } from '../../domain/backup/backup';
import { useBackupFormatters } from '../../hooks/settings/useBackupFormatters';
import { useImportReview } from '../../hooks/settings/useImportReview';
import { useFormatters } from '../../hooks/useFormatters';
import { AppButton } from '../common/AppButton';
import { BottomSheet } from '../common/BottomSheet';
import { Notice } from '../common/Notice';
import { SecondaryText } from '../common/SecondaryText';
import { ImportCountsTable } from './ImportCountsTable';
import { ImportModeCard } from './ImportModeCard';

interface ImportReviewSheetProps {
  backup: Backup;
  onDismiss: () => void;
}

export function ImportReviewSheet({ backup, onDismiss }: ImportReviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatCounts } = useBackupFormatters();
  const { previews, mode, setMode, isImporting, applyImport } = useImportReview(backup, onDismiss);
  const selection = { selectedMode: mode, onSelect: setMode };
  const backupCounts = {
    rolls: backup.rolls.length,
    gear: backup.gear.length,
    customStocks: backup.customStocks.length,
    frames: backup.frames.length,
  };

  return (
    <BottomSheet
      title={t('backup.import.pick')}
      footer={
        <AppButton
          label={t(`backup.import.${previews.merge ? mode : 'restore'}`)}
          isDestructive={previews.merge !== null && mode === 'replace'}
          isLoading={isImporting}
          onPress={applyImport}
        />
      }
      onDismiss={onDismiss}
    >
      <View accessible>
        <Text variant="titleSmall">
          {t('backup.import.exportedOn', { date: formatDate(backup.exportedAt) })}
        </Text>
        <SecondaryText>{formatCounts(backupCounts)}</SecondaryText>
      </View>
      {previews.merge ? (
        <>
          <ImportModeCard mode="merge" preview={previews.merge} {...selection} />
          <ImportModeCard mode="replace" preview={previews.replace} {...selection} />
        </>
      ) : (
        <>
          {previews.replace.counts && <ImportCountsTable counts={previews.replace.counts} />}
          <Notice message={t('backup.import.restoreHint')} />
        </>
      )}
    </BottomSheet>
  );
}
