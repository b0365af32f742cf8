import { useTranslation } from 'react-i18next';

import { RECORD_LISTS, type BackupList } from '../../domain/backup/backup';
import type { BackupViolation } from '../../domain/backup/BackupError';
import { useFormatters } from '../useFormatters';

interface BackupFormatters {
  /** Lists the counts above zero: "3 rolls, 1 piece of gear". */
  formatCounts: (counts: Record<BackupList, number>) => string;
  formatLastExport: (lastExportAt: string | null) => string;
  formatViolation: (violation: BackupViolation) => string;
}

export function useBackupFormatters(): BackupFormatters {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return {
    formatCounts: (counts) =>
      [...RECORD_LISTS, 'frames' as const]
        .filter((list) => counts[list] > 0)
        .map((list) => t(`backup.counts.${list}`, { count: counts[list] }))
        .join(t('common.listSeparator')) || t('backup.counts.none'),
    formatLastExport: (lastExportAt) =>
      lastExportAt === null
        ? t('backup.neverExported')
        : t('backup.lastExport', { date: formatDate(lastExportAt) }),
    formatViolation: (violation) => {
      const record =
        'list' in violation
          ? t(`backup.records.${violation.list}`, { number: violation.index + 1 })
          : '';
      return t(`backup.violations.${violation.code}`, { ...violation, record });
    },
  };
}
