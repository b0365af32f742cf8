import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { getExportLabels } from '../../i18n/exportLabels';
import { useAppDispatch } from '../../store/hooks';
import type { CsvExport } from '../../store/spreadsheetSelectors';
import { createCsvFile } from '../../store/spreadsheetThunks';
import { useActionRunner } from '../useActionRunner';

type ExportAction = 'share' | 'save';

interface CsvExporter {
  runningAction: ExportAction | null;
  hasFailed: boolean;
  exportFile: (action: ExportAction) => Promise<void>;
}

/** `onExported` does not run when the export fails, or when the user chooses no directory. */
export function useCsvExport(csvExport: CsvExport, onExported: () => void): CsvExporter {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const showSnackbar = useShowSnackbar();
  const { runAction, isRunning } = useActionRunner();
  const [lastAction, setLastAction] = useState<ExportAction | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  async function writeFile(action: ExportAction): Promise<void> {
    const file = await dispatch(createCsvFile(csvExport, getExportLabels(t)));
    if (action === 'share') {
      await files.shareTextFile(file);
      onExported();
    } else if (await files.saveTextFile(file)) {
      showSnackbar(t('spreadsheet.export.saved'));
      onExported();
    }
  }

  const exportFile = (action: ExportAction): Promise<void> =>
    runAction(async () => {
      setLastAction(action);
      setHasFailed(false);
      // The runner's snackbar would cover the sheet's buttons.
      await writeFile(action).catch(() => setHasFailed(true));
    });

  return { runningAction: isRunning ? lastAction : null, hasFailed, exportFile };
}
