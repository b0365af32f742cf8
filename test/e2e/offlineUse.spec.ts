import sharp from 'sharp';

import type { AppDriver } from './AppDriver';
import { expect, test } from './fixtures';

async function identifyAndAddFilm(app: AppDriver): Promise<void> {
  await app.pressButton('Identify a film box');
  await app.pressButton('Take photo');
  await app.pressButtonIn('sheet', /^Kodak Portra 400 /);
  await app.pressButton('Scan expiry date');
  await app.pressButton('Take photo');
  await app.pressButton('Add 1 roll');
  await expect(app.getByText('Added 1 roll')).toBeVisible();
}

async function shootAndDevelopRoll(app: AppDriver): Promise<void> {
  await app.pressButton('Load Kodak Portra 400');
  await app.pressButton('Add a camera');
  await app.pressButton(/^Choose from the catalog/);
  await app.enterText('Brand or model', 'leica m6');
  await app.pressButton(/^Leica M6/);
  await app.enterText('Price paid', '2000');
  await app.pressButton('Save');
  await app.pressButton('Load into Leica M6');

  await app.openTab('Tools');
  await app.pressButton('Meter for Kodak Portra 400');
  await expect(app.getByLabel('Shutter: 1/500')).toBeVisible();
  await app.pressButton('Log frame 1');
  await app.pressButton('Back');

  await app.openTab('Film');
  await app.pressButton('Finish Kodak Portra 400');
  await app.pressButton('Develop Kodak Portra 400');
  await app.enterText('Cost per roll', '30');
  await app.pressButton('Mark developed');
}

async function sellCamera(app: AppDriver): Promise<void> {
  await app.openTab('Gear');
  await app.pressButton(/^Leica M6/);
  await app.pressButton('Mark sold');
  await app.enterText('Sale price', '1500');
  await app.pressButtonIn('sheet', 'Mark sold');
  await app.pressButton('Back');
  await app.openTab('Stats');
  await expect(app.getByLabel('Total spent: $2,030')).toBeVisible();
}

async function measureDistanceAndSplitImage(app: AppDriver): Promise<void> {
  const image = sharp({ create: { width: 100, height: 500, channels: 3, background: 'gray' } });
  await app.openTab('Tools');
  await app.pressButton(/^Rangefinder/);
  await expect(app.getByLabel(/^Distance: \d/)).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton(/^Long-image split/);
  await app.chooseFile('Choose image', 'strip.png', await image.png().toBuffer());
  await app.pressButton('Save 3 pieces');
  await expect(app.getByText(/^3 pieces saved/)).toBeVisible();
  await app.pressButton('Back');
}

async function importAndExportFiles(app: AppDriver): Promise<void> {
  await app.openTab('Settings');
  await app.pressButton('Import a spreadsheet');
  await app.chooseFile('Choose a CSV file', 'film.csv', 'Film,Qty,Expiry\nHP5,2,10/2035');
  await app.pressButton('Import 2 rolls');

  await app.openTab('Settings');
  await app.pressButton('Export rolls as CSV');
  expect(await app.downloadFile(/^Share the file/)).toContain('HP5 Plus');
  await app.pressButton(/^Backup and restore/);
  const backupText = await app.downloadFile(/^Share a backup/);
  await app.pressButton('Back');
  await app.pressButton('Delete all data');
  await app.pressButtonIn('dialog', 'Delete everything');
  await app.pressButton(/^Backup and restore/);
  await app.chooseFile(/^Import a backup/, 'backup.json', backupText);
  await app.pressButtonIn('sheet', 'Restore');
  await expect(app.getByText('Backup restored')).toBeVisible();
}

// The `app` fixture blocks and records each non-local request, and fails the test on any.
test('every feature works without a network', async ({ app }) => {
  await app.openApp('view=box');
  await identifyAndAddFilm(app);
  await shootAndDevelopRoll(app);
  await sellCamera(app);
  await measureDistanceAndSplitImage(app);
  await importAndExportFiles(app);
});
