import { screen } from '@testing-library/react-native';

import { buildRoll } from '../../../../test/builders';
import type { SeedRecords } from '../../../../test/database/seedDatabase';
import { openTab, pressButton, pressByRole, renderApp } from '../../../../test/renderApp';
import { MAX_SPREADSHEET_BYTES } from '../../../domain/limits';

async function openImport(records?: SeedRecords) {
  const services = await renderApp(records);
  if (records) await openTab('Settings');
  await pressButton('Import a spreadsheet');
  return services;
}

async function pasteCells(text: string, records?: SeedRecords) {
  const services = await openImport(records);
  services.readClipboardText.mockResolvedValue(text);
  await pressButton('Paste cells');
  return services;
}

it('turns 60 pasted rows into inventory in three taps from the empty list', async () => {
  const { database, readClipboardText } = await renderApp();
  const rows = Array.from({ length: 60 }, (_, index) => `HP5\t2\tBox ${index}`);
  readClipboardText.mockResolvedValue(['Film\tQty\tStorage', ...rows].join('\n'));

  await pressButton('Import a spreadsheet');
  await pressButton('Paste cells');
  await pressButton('Import 120 rolls');

  expect((await database.readCollection()).rolls).toHaveLength(120);
});

it('removes the imported rolls and custom stocks on Undo', async () => {
  const { database } = await pasteCells('Film,Qty\nVelvia 100F,2');
  await pressButton('Import 2 rolls');

  await pressButton('Undo');

  expect(await database.readCollection()).toMatchObject({ rolls: [], customStocks: [] });
});

it('imports the film that the user chooses for a row', async () => {
  const { database } = await pasteCells('Film\nPortra');

  await pressButton(/Several films fit/);
  await pressButton(/Kodak Portra 800/);
  await pressButton('Import 1 roll');

  expect((await database.readCollection()).rolls).toMatchObject([{ stockId: 'kodak-portra-800' }]);
});

it('asks before closing a review with a changed match', async () => {
  await pasteCells('Film\nPortra');
  await pressButton(/Several films fit/);
  await pressButton(/Kodak Portra 800/);

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeVisible();
});

it('imports an ambiguous date in the order that the user chooses', async () => {
  const { database } = await pasteCells('Film,Bought\nHP5,03/04/2026');

  await pressButton('4 Mar 2026');
  await pressButton('Import 1 roll');

  expect((await database.readCollection()).rolls).toMatchObject([{ purchasedAt: '2026-03-04' }]);
});

it('shows one card per format of a row', async () => {
  await pasteCells('Film,35mm,120\nPortra 400,3,5');

  expect(screen.getByText('×3')).toBeOnTheScreen();
  expect(screen.getByText('×5')).toBeOnTheScreen();
});

it('shows the row, column and cause of an error', async () => {
  await pasteCells('Film,Cost\nHP5,€8');

  expect(screen.getByText('Row 2 · HP5')).toBeOnTheScreen();
  expect(screen.getByText('Cost: “€8”')).toBeOnTheScreen();
  expect(screen.getByText(/This price is not in \$/)).toBeOnTheScreen();
});

it('leaves duplicates out until the user includes them', async () => {
  await pasteCells('Film,Price\nPortra 400,15', { rolls: [buildRoll({ purchasedAt: null })] });
  expect(screen.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();

  await pressByRole('checkbox', /Import these too/);

  expect(screen.getByRole('button', { name: 'Import 1 roll' })).toBeEnabled();
});

it('stores no custom stock and keeps the review when writing the rolls fails', async () => {
  const { database } = await pasteCells('Film\nVelvia 100F');
  database.shouldFail = (sql) => /INSERT INTO rolls/.test(sql);

  await pressButton('Import 1 roll');

  expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 roll' })).toBeEnabled();
  expect(await database.readCollection()).toMatchObject({ rolls: [], customStocks: [] });
});

it('says how to save a workbook as CSV', async () => {
  const { files } = await openImport();
  files.setFileToPick('film.xlsx', 'PK\u0003\u0004');

  await pressButton('Choose a CSV file');

  expect(screen.getByText(/choose “CSV UTF-8”/)).toBeOnTheScreen();
});

it('refuses a file past the size limit without reading it', async () => {
  const { files } = await openImport();
  const readBytes = jest.fn();
  files.fileToPick = { name: 'film.csv', sizeBytes: MAX_SPREADSHEET_BYTES + 1, readBytes };

  await pressButton('Choose a CSV file');

  expect(screen.getByText(/at most 5 MB/)).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});
