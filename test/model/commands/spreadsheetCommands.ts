import { isDeepStrictEqual } from 'node:util';

import type { ChangeSet } from '../../../src/domain/collection';
import { buildReviewRows } from '../../../src/domain/spreadsheet/importReview';
import { i18n } from '../../../src/i18n';
import { getExportLabels } from '../../../src/i18n/exportLabels';
import type { TextFile } from '../../../src/services/files/FileService';
import { selectStocksById } from '../../../src/store/selectors';
import { createCsvFile, importRows, undoImport } from '../../../src/store/spreadsheetThunks';
import { parseCsv } from '../../parseCsv';
import type { Command, CommandContext, CommandGenerators } from '../Command';
import { cloneValue, findById } from '../Model';
import { appendRolls, isKnownStock } from '../modelRules';

/** The file has one catalog film, and one film that needs a new or an existing custom stock. */
function drawImport(context: CommandContext): Command {
  const { model, records, state, random, nowInstant } = context;
  const customFilm = { brand: '', model: random.drawItem(['Zorblax', 'Quuxchrome']), iso: null };
  const { rows: fileRows } = parseCsv(
    [
      'Film,Qty,Price,Expiry',
      `Kodak Portra 400,${random.drawInteger(1, 2)},12.50,2027-0${random.drawInteger(1, 9)}`,
      `${customFilm.model},1,,`,
    ].join('\n'),
  );
  const rows = buildReviewRows(fileRows, {}, state.collection, selectStocksById(state));
  expect(rows).toHaveLength(2);

  return {
    thunk: importRows(rows),
    isAllowed: () => rows.every(({ stock }) => !stock || isKnownStock(records, stock.id)),
    handleSuccess: (changes: ChangeSet) => {
      const id = changes.savedCustomStocks?.[0]?.id ?? 'unsaved';
      const newStock = {
        id,
        ...customFilm,
        kind: null,
        createdAt: nowInstant,
        updatedAt: nowInstant,
      };
      const customStocks = rows.every(({ stock }) => stock) ? [] : [newStock];
      records.customStocks.push(...customStocks);
      const purchases = rows.map(({ purchase, stock }) => ({
        ...purchase,
        stockId: stock?.id ?? id,
      }));
      const rolls = appendRolls(context, purchases, changes.savedRolls);
      model.lastImport = { changes, ...cloneValue({ rolls, customStocks }) };
    },
  };
}

function drawImportUndo({ model: { lastImport }, records }: CommandContext): Command | null {
  if (!lastImport) return null;
  const importedRecords = [...lastImport.rolls, ...lastImport.customStocks];
  // A change of the currency setting relabels every roll, and is not an edit.
  const isUnchangedImport = (record: { id: string }): boolean =>
    isDeepStrictEqual(
      { ...record, currency: null },
      { ...findById(importedRecords, record.id), currency: null },
    );
  return {
    thunk: undoImport(lastImport.changes),
    handleSuccess: () => {
      records.rolls = records.rolls.filter((roll) => !isUnchangedImport(roll));
      records.customStocks = records.customStocks.filter(
        (stock) =>
          !isUnchangedImport(stock) || records.rolls.some(({ stockId }) => stockId === stock.id),
      );
    },
  };
}

function drawExport({ records, random }: CommandContext): Command {
  const frameExports = records.rolls
    .filter(({ frames }) => frames.length > 0)
    .map(({ id }) => ({ kind: 'frames', rollId: id }) as const);
  const csvExport = random.drawItem([
    { kind: 'rolls' },
    { kind: 'gear' },
    ...frameExports,
  ] as const);
  return {
    thunk: createCsvFile(csvExport, getExportLabels(i18n.getFixedT('en'))),
    handleSuccess: ({ text }: TextFile) => expect(text).not.toBe(''),
  };
}

export const SPREADSHEET_COMMANDS: CommandGenerators = {
  importRows: { weight: 2, drawCommand: drawImport },
  undoImport: { weight: 3, drawCommand: drawImportUndo },
  createCsvFile: { weight: 1, drawCommand: drawExport },
};
