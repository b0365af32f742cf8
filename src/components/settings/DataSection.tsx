import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackupFormatters } from '../../hooks/settings/useBackupFormatters';
import { usePreference } from '../../hooks/usePreference';
import type { CsvExport } from '../../store/spreadsheetSelectors';
import { ListRow } from '../common/ListRow';
import { SectionLabel } from '../common/SectionLabel';
import { ExportCsvSheet } from '../spreadsheet/ExportCsvSheet';
import { RowGroup } from './RowGroup';

export function DataSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLastExport } = useBackupFormatters();
  const [lastExportAt] = usePreference('lastExportAt');
  const [csvExport, setCsvExport] = useState<CsvExport | null>(null);

  return (
    <>
      <SectionLabel label={t('settings.sections.data')} />
      <RowGroup>
        <ListRow
          icon="backup-restore"
          title={t('backup.title')}
          description={formatLastExport(lastExportAt)}
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          icon="table-arrow-left"
          title={t('settings.importSpreadsheet')}
          onPress={() => navigation.navigate('SpreadsheetImport')}
        />
        <ListRow
          icon="filmstrip"
          title={t('settings.exportRolls')}
          onPress={() => setCsvExport({ kind: 'rolls' })}
        />
        <ListRow
          icon="camera-outline"
          title={t('settings.exportGear')}
          onPress={() => setCsvExport({ kind: 'gear' })}
        />
      </RowGroup>
      {csvExport && <ExportCsvSheet csvExport={csvExport} onDismiss={() => setCsvExport(null)} />}
    </>
  );
}
