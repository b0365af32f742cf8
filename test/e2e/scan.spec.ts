import sharp from 'sharp';

import { expect, test } from './fixtures';

test('fills the expiry of a new roll from a photo', async ({ app }) => {
  await app.openApp('view=box');
  await app.pressButton('Add film');
  await app.enterText('Brand or name', 'portra 400');
  await app.getByText('Kodak Portra 400').click();

  await app.pressButton('Scan expiry date');
  await app.pressButton('Take photo');

  await expect(app.getByRole('button', 'Expires: 2026-08')).toBeVisible();
});

test('identifies a picked photo while the camera is denied', async ({ app }) => {
  const photo = sharp({ create: { width: 2400, height: 1800, channels: 3, background: 'gold' } });
  await app.openApp('camera=denied');
  await app.openTab('Tools');
  await app.pressButton(/Identify film/);

  await app.chooseFile('Choose photo', 'image.png', await photo.png().toBuffer());
  await app.getByText('Kodak Portra 400').click();

  await expect(app.getByRole('button', 'Expires: 2026-08')).toBeVisible();
});
