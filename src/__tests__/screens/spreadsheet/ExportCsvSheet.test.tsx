import { screen } from '@testing-library/react-native';

import { buildRoll } from '../../../../test/builders';
import { openTab, pressButton, pressSheetButton, renderApp } from '../../../../test/renderApp';

async function openRollExport(rolls = [buildRoll()]) {
  const services = await renderApp({ rolls });
  await openTab('Settings');
  await pressButton('Export rolls as CSV');
  return services;
}

it('shares a dated CSV file', async () => {
  const { files } = await openRollExport();

  await pressSheetButton(/Share the file/);

  expect(files.sharedFiles).toEqual([
    {
      name: 'silvershelf-film-2027-01-09.csv',
      mimeType: 'text/csv',
      text: expect.stringContaining('Kodak,Portra 400'),
    },
  ]);
});

it('confirms a save to a directory', async () => {
  await openRollExport();

  await pressSheetButton(/Save to a folder/);

  expect(screen.getByText('CSV file saved')).toBeOnTheScreen();
});

it('stays open when the user chooses no directory', async () => {
  const { files } = await openRollExport();
  files.cancelsDirectoryPicker = true;

  await pressSheetButton(/Save to a folder/);

  expect(screen.getByTestId('sheet')).toBeOnTheScreen();
  expect(screen.queryByText('CSV file saved')).toBeNull();
});

it('shows a failed export', async () => {
  const { files } = await openRollExport();
  jest.spyOn(files, 'shareTextFile').mockRejectedValue(new Error('Disk is full'));

  await pressSheetButton(/Share the file/);

  expect(screen.getByText(/Could not export the file/)).toBeOnTheScreen();
});

it('says when there is nothing to export', async () => {
  await openRollExport([]);

  expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
});
