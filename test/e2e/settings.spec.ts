import { expect, test } from './fixtures';

const NOW = new Date(2027, 0, 11, 12);

test('a backup restores the collection after delete all', async ({ app }) => {
  await app.openApp('scenario=demo');
  await app.openTab('Settings');
  await app.pressButton('Delete all data');
  await app.pressButtonIn('dialog', 'Export a backup first');
  const exportedText = await app.downloadFile(/^Share a backup/);

  await app.pressButton('Back');
  await app.pressButton('Delete all data');
  await app.pressButtonIn('dialog', 'Delete everything');
  await app.openTab('Film');
  await expect(app.getByText('No film yet')).toBeVisible();

  await app.openTab('Settings');
  await app.pressButton(/^Backup and restore/);
  await app.chooseFile(/^Import a backup/, 'backup.json', exportedText.slice(0, -1));
  await expect(app.getByText(/incomplete or damaged/)).toBeVisible();
  await app.chooseFile(/^Choose another file/, 'backup.json', exportedText);
  await app.pressButtonIn('sheet', 'Restore');
  await expect(app.getByText('Backup restored')).toBeVisible();

  const restoredText = await app.downloadFile(/^Save to a folder/);
  expect(JSON.parse(restoredText)).toEqual({
    ...JSON.parse(exportedText),
    exportedAt: expect.any(String),
  });
});

test('settings apply at once and survive a restart', async ({ app }) => {
  await app.openApp();
  await app.openTab('Settings');
  await app.pressByRole('radio', '60 days');
  await app.pressButton(/^Currency/);
  await app.pressButtonIn('sheet', '€');
  await app.pressButton(/^Theme/);
  await app.pressByRole('radio', 'Dark');
  await app.pressButton(/^Language/);
  await app.pressByRole('radio', '简体中文');
  await expect(app.getByText('备份与恢复')).toBeVisible();

  await app.openApp();
  await app.openTab('Settings');

  await expect(app.getByRole('radio', '60 天')).toBeChecked();
  await expect(app.getByRole('button', '货币 €')).toBeVisible();
  await expect(app.getByRole('button', '外观 深色')).toBeVisible();
});

test('a reminder opens the film to use soon', async ({ app, page }) => {
  await page.clock.setSystemTime(NOW);
  await app.openApp('scenario=demo&notifications=banner');
  await expect(app.getByText(/^Exp \d/)).toBeVisible();
  await app.openTab('Settings');

  await app.pressButton(/expires? on 31 Jan 2027/);

  await expect(app.getByText('20 days left')).toBeVisible();
  await expect(app.getByText(/^Exp \d/)).toBeHidden();
});
