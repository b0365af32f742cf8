import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Text } from 'react-native-paper';

import { AppBar } from '../../components/common/AppBar';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { SecondaryText } from '../../components/common/SecondaryText';
import { SectionLabel } from '../../components/common/SectionLabel';
import { ExportRow } from '../../components/export/ExportRow';
import { Illustration } from '../../components/illustrations/Illustration';
import { ImportReviewSheet } from '../../components/settings/ImportReviewSheet';
import { RefusedFileSheet } from '../../components/settings/RefusedFileSheet';
import { RowGroup } from '../../components/settings/RowGroup';
import { useBackupExport } from '../../hooks/settings/useBackupExport';
import { useBackupFormatters } from '../../hooks/settings/useBackupFormatters';
import { useBackupPicker } from '../../hooks/settings/useBackupPicker';
import { useAppSelector } from '../../store/hooks';
import { selectHasRecords, selectRecordCounts } from '../../store/settingsSelectors';
import { spacing } from '../../styles/metrics';

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatCounts, formatLastExport } = useBackupFormatters();
  const { lastExportAt, activeDestination, exportBackup } = useBackupExport();
  const { result, isPicking, pickBackup, clearResult } = useBackupPicker();
  const hasRecords = useAppSelector(selectHasRecords);
  const recordCounts = useAppSelector(selectRecordCounts);

  return (
    <Screen isScrollable header={<AppBar title={t('backup.title')} />}>
      <View style={styles.status}>
        {/* The backup illustration has a check mark. */}
        <Illustration name={lastExportAt === null ? 'film' : 'backup'} size={120} />
        <Text variant="headlineSmall" style={styles.statusText}>
          {formatLastExport(lastExportAt)}
        </Text>
        <SecondaryText variant="bodyMedium" style={styles.statusText}>
          {t('backup.explanation')}
        </SecondaryText>
      </View>

      <SectionLabel label={t('backup.export.title')} />
      <RowGroup>
        <ExportRow
          title={t('backup.export.share')}
          destination="shareSheet"
          activeDestination={activeDestination}
          onExport={exportBackup}
        />
        <ExportRow
          title={t('backup.export.save')}
          destination="directory"
          activeDestination={activeDestination}
          onExport={exportBackup}
        />
      </RowGroup>
      <SecondaryText style={styles.footnote}>
        {hasRecords
          ? t('backup.export.contents', { records: formatCounts(recordCounts) })
          : t('backup.export.settingsOnly')}
      </SecondaryText>

      <SectionLabel label={t('backup.import.title')} />
      <RowGroup>
        <ListRow
          icon="file-restore-outline"
          title={t('backup.import.pick')}
          description={t('backup.import.pickHint')}
          trailing={isPicking ? <ActivityIndicator size={22} /> : undefined}
          onPress={pickBackup}
        />
      </RowGroup>

      {result?.status === 'valid' && (
        <ImportReviewSheet backup={result.backup} onDismiss={clearResult} />
      )}
      {result?.status === 'refused' && (
        <RefusedFileSheet
          violation={result.violation}
          onPickAgain={pickBackup}
          onDismiss={clearResult}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  statusText: { textAlign: 'center', maxWidth: 320 },
  footnote: { marginHorizontal: spacing.xs, marginTop: -spacing.xs },
});
