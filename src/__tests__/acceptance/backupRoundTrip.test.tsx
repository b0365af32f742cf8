import { screen } from '@testing-library/react-native';

import { buildCustomStock, NOW } from '../../../test/builders';
import { generateCollection } from '../../../test/builders/generateCollection';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  openTab,
  pressButton,
  pressDialogButton,
  pressSheetButton,
  renderApp,
} from '../../../test/renderApp';

it('restores the records identically after export, delete all and import', async () => {
  const services = createFakeServices();
  const { database, files, notifications } = services;
  notifications.permission = 'granted';
  const records = generateCollection({ rollCount: 30, now: NOW });
  await renderApp({ ...records, customStocks: [buildCustomStock()] }, services);
  const expectedCollection = await database.readCollection();
  const expectedFrames = await database.readFrames();
  await openTab('Settings');

  await pressButton(/^Backup and restore/);
  await pressButton(/^Share a backup/);
  await pressButton('Back');
  await pressButton('Delete all data');
  await pressDialogButton('Delete everything');
  expect(await database.readCollection()).toMatchObject({ rolls: [], gear: [], customStocks: [] });

  const { name, text } = files.sharedFiles[0]!;
  files.setFileToPick(name, text);
  await pressButton(/^Backup and restore/);
  await pressButton(/^Import a backup/);
  await pressSheetButton('Restore');

  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  expect(await database.readCollection()).toEqual(expectedCollection);
  expect(await database.readFrames()).toEqual(expectedFrames);
});
