import type { TFunction } from 'i18next';

import type { ExportLabels } from '../domain/spreadsheet/export/ExportLabels';

export function getExportLabels(t: TFunction): ExportLabels {
  const options = { returnObjects: true } as const;
  return {
    columns: t('spreadsheet.columns', options),
    stages: t('stages', options),
    filmFormats: t('filmFormats', options),
    cameraFormats: t('gear.formats', options),
    gearTypes: t('gear.types', options),
    gearStatuses: t('gear.statuses', options),
  };
}
