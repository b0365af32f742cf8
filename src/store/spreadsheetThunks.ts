import { filterByIds, getRecord, type ChangeSet } from '../domain/collection';
import { writeFramesCsv, writeGearCsv, writeRollsCsv } from '../domain/spreadsheet/export/csvFiles';
import type { ExportLabels } from '../domain/spreadsheet/export/ExportLabels';
import type { ReviewRow } from '../domain/spreadsheet/importReview';
import { planSpreadsheetImport, planImportUndo } from '../domain/spreadsheet/planSpreadsheetImport';
import type { TextFile } from '../services/files/FileService';
import { getCalendarDate } from '../utils/dates';
import { splitWords } from '../utils/text';
import { commitChanges } from './commitChanges';
import { fetchFrames } from './frameThunks';
import { selectStock, selectStocksById } from './selectors';
import type { CsvExport } from './spreadsheetSelectors';
import type { AppThunk } from './types';

/** Keeps a file name below 255 bytes in any script. */
const MAX_STOCK_NAME_CHARACTERS = 40;

export function importRows(rows: readonly ReviewRow[]): AppThunk<ChangeSet> {
  return commitChanges((collection, context) => planSpreadsheetImport(rows, collection, context));
}

/** Resolves to the number of imported rolls that remain, because they were changed. */
export function undoImport(importChanges: ChangeSet): AppThunk<number> {
  return async (dispatch, getState) => {
    await dispatch(commitChanges((collection) => planImportUndo(importChanges, collection)));
    const rollIds = (importChanges.savedRolls ?? []).map(({ id }) => id);
    return filterByIds(getState().collection.rolls, rollIds).length;
  };
}

export function createCsvFile(csvExport: CsvExport, labels: ExportLabels): AppThunk<TextFile> {
  return async (dispatch, getState, { services }) => {
    const state = getState();
    const { rolls, gear, settings } = state.collection;
    const createFile = (subject: string, text: string): TextFile => ({
      name: `silvershelf-${subject}-${getCalendarDate(services.getNow())}.csv`,
      mimeType: 'text/csv',
      text,
    });

    switch (csvExport.kind) {
      case 'rolls':
        return createFile('film', writeRollsCsv(rolls, selectStocksById(state), labels));
      case 'gear':
        return createFile('gear', writeGearCsv(gear, labels, settings.currency));
      case 'frames': {
        const stock = selectStock(state, getRecord(rolls, csvExport.rollId).stockId);
        const stockName = [...splitWords(stock.name).join('-')].slice(0, MAX_STOCK_NAME_CHARACTERS);
        const frames = await dispatch(fetchFrames(csvExport.rollId));
        return createFile(`frames-${stockName.join('')}`, writeFramesCsv(frames, gear, labels));
      }
    }
  };
}
