import { buildRoll, buildSettings } from '../../../../test/builders';
import { planImportUndo } from '../../../domain/spreadsheet/planSpreadsheetImport';

it('undoes the import of a roll after a currency change', () => {
  const importedRoll = buildRoll({ currency: '$' });
  const collection = {
    rolls: [{ ...importedRoll, currency: '€' }],
    gear: [],
    customStocks: [],
    frameCounts: {},
    settings: buildSettings({ currency: '€' }),
  };

  const changes = planImportUndo({ savedRolls: [importedRoll] }, collection);

  expect(changes.deletedRollIds).toEqual([importedRoll.id]);
});
