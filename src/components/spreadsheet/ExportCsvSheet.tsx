import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCsvExport } from '../../hooks/spreadsheet/useCsvExport';
import { useAppSelector } from '../../store/hooks';
import { selectExportRecordCount, type CsvExport } from '../../store/spreadsheetSelectors';
import { SCREEN_MARGIN, spacing } from '../../styles/metrics';
import { BottomSheet } from '../common/BottomSheet';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { SecondaryText } from '../common/SecondaryText';
import { ExportRow } from '../export/ExportRow';

const ILLUSTRATION_BY_KIND = { rolls: 'film', gear: 'gear', frames: 'frames' } as const;

interface ExportCsvSheetProps {
  csvExport: CsvExport;
  onDismiss: () => void;
}

export function ExportCsvSheet({ csvExport, onDismiss }: ExportCsvSheetProps): ReactNode {
  const { t } = useTranslation();
  const count = useAppSelector((state) => selectExportRecordCount(state, csvExport));
  const { activeDestination, hasFailed, exportFile } = useCsvExport(csvExport, onDismiss);
  const title = t(`spreadsheet.export.titles.${csvExport.kind}`);

  if (count === 0) {
    return (
      <BottomSheet title={title} onDismiss={onDismiss}>
        <EmptyState
          illustration={ILLUSTRATION_BY_KIND[csvExport.kind]}
          title={t('spreadsheet.export.emptyTitle')}
          message={t(`spreadsheet.export.empty.${csvExport.kind}`)}
        />
      </BottomSheet>
    );
  }

  const items = t(`spreadsheet.export.counts.${csvExport.kind}`, { count });
  return (
    <BottomSheet title={title} isFullWidth onDismiss={onDismiss}>
      <View style={styles.summary}>
        <SecondaryText variant="bodyMedium">
          {t('spreadsheet.export.contents', { items })}
        </SecondaryText>
        {hasFailed && <Notice tone="error" message={t('spreadsheet.export.failed')} />}
      </View>
      <ExportRow
        title={t('spreadsheet.export.share')}
        destination="shareSheet"
        activeDestination={activeDestination}
        onExport={exportFile}
      />
      <ExportRow
        title={t('spreadsheet.export.save')}
        destination="directory"
        activeDestination={activeDestination}
        onExport={exportFile}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, marginHorizontal: SCREEN_MARGIN, marginBottom: spacing.sm },
});
