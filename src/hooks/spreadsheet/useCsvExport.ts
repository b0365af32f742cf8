import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { getExportLabels } from '../../i18n/exportLabels';
import type { ExportDestination } from '../../services/files/FileService';
import { useAppDispatch } from '../../store/hooks';
import type { CsvExport } from '../../store/spreadsheetSelectors';
import { createCsvFile } from '../../store/spreadsheetThunks';
import { useActionRunner } from '../useActionRunner';

interface CsvExporter {
  activeDestination: ExportDestination | null;
  hasFailed: boolean;
  exportFile: (destination: ExportDestination) => Promise<void>;
}

/** `onExported` does not run when the export fails, or when the user chooses no directory. */
export function useCsvExport(csvExport: CsvExport, onExported: () => void): CsvExporter {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const showSnackbar = useShowSnackbar();
  const { runAction, isRunning } = useActionRunner();
  const [lastDestination, setLastDestination] = useState<ExportDestination | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  async function writeFile(destination: ExportDestination): Promise<void> {
    const file = await dispatch(createCsvFile(csvExport, getExportLabels(t)));
    if (destination === 'shareSheet') {
      await files.shareTextFile(file);
      onExported();
    } else if (await files.saveTextFile(file)) {
      showSnackbar(t('spreadsheet.export.saved'));
      onExported();
    }
  }

  const exportFile = (destination: ExportDestination): Promise<void> =>
    runAction(async () => {
      setLastDestination(destination);
      setHasFailed(false);
      // The runner's snackbar would cover the sheet's buttons.
      await writeFile(destination).catch(() => setHasFailed(true));
    });

  return { activeDestination: isRunning ? lastDestination : null, hasFailed, exportFile };
}
