import type { TFunction } from 'i18next';

import type { AppDriver } from '../../test/e2e/AppDriver';
import fixture from '../../test/fixtures/backup-v1.json';
import { defineScene } from './scene';

function matchRow(title: string): RegExp {
  return new RegExp(`^${title}`);
}

async function openSettings(app: AppDriver, query: string): Promise<void> {
  await app.openApp(query);
  await app.openTab('Settings');
}

async function importText(app: AppDriver, t: TFunction, text: string): Promise<void> {
  await app.chooseFile(matchRow(t('backup.import.pick')), 'backup.json', text);
  await app.page.getByTestId('sheet').waitFor();
}

/** Returns the backup `text` as another phone would have it, with added, edited and deleted rolls. */
function divergeBackup(text: string): string {
  const backup: typeof fixture = JSON.parse(text);
  const edit = { note: 'Studio', updatedAt: new Date().toISOString() };
  const inStockRolls = backup.rolls.filter((roll) => roll.stage === 'in_stock');
  inStockRolls.slice(0, 3).forEach((roll) => Object.assign(roll, edit));
  inStockRolls.slice(3, 8).forEach((roll) => Object.assign(roll, { id: `other-${roll.id}` }));
  return JSON.stringify({ ...backup, gear: [...backup.gear, ...fixture.gear] });
}

defineScene('settings', async ({ app, t, captureScreen }) => {
  await openSettings(app, 'scenario=demo');
  await captureScreen('settings');

  await app.pressButton(matchRow(t('settings.currency.title')));
  await captureScreen('settings-currency');
  await app.pressButtonIn('sheet', '€');
  await captureScreen('settings-currency-confirm');
  await app.pressButtonIn('dialog', t('common.cancel'));
  await app.pressButtonIn('sheet', t('common.close'));

  await app.pressButton(matchRow(t('settings.language')));
  await captureScreen('settings-language');
  await app.pressButtonIn('sheet', t('common.close'));
  await app.pressButton(matchRow(t('settings.theme.title')));
  await captureScreen('settings-theme');
  await app.pressButtonIn('sheet', t('common.close'));

  await app.getByRole('button', t('settings.deleteAll.title')).scrollIntoViewIfNeeded();
  await captureScreen('settings-end');
  await app.pressButton(t('settings.deleteAll.title'));
  await captureScreen('settings-delete-all');
  await app.pressButtonIn('dialog', t('common.cancel'));

  await app.pressButton(t('settings.about.title'));
  await captureScreen('about');
  await app.getByText(t('settings.about.trademarks')).scrollIntoViewIfNeeded();
  await captureScreen('about-end');
  await app.pressButton(/^IBM Plex Sans/);
  await captureScreen('about-license');
});

defineScene('backup', async ({ app, t, captureScreen }) => {
  await openSettings(app, 'scenario=demo&notifications=askable');
  await captureScreen('settings-notifications-askable');
  await app.pressButton(matchRow(t('backup.title')));
  await captureScreen('backup');
  const text = await app.downloadFile(matchRow(t('backup.export.save')));
  await captureScreen('backup-saved');
  await app.getByText(t('backup.export.saved')).waitFor({ state: 'hidden' });

  await importText(app, t, divergeBackup(text));
  await captureScreen('backup-review');
  await app.pressByRole('radio', matchRow(t('backup.import.replace')));
  await captureScreen('backup-review-replace');
  await app.pressButtonIn('sheet', t('backup.import.replace'));
  await captureScreen('backup-replace-confirm');
  await app.pressButtonIn('dialog', t('common.cancel'));
  await app.pressButtonIn('sheet', t('common.close'));

  await importText(app, t, JSON.stringify(fixture).replaceAll('¥', '€'));
  await captureScreen('backup-merge-refused');
  await app.pressButtonIn('sheet', t('common.close'));

  await importText(app, t, text.slice(0, 500));
  await captureScreen('backup-file-refused');
});

defineScene('backup without records', async ({ app, t, captureScreen }) => {
  await openSettings(app, 'database=full&notifications=denied');
  await captureScreen('settings-notifications-denied');
  await app.pressButton(matchRow(t('backup.title')));
  await importText(app, t, JSON.stringify(fixture));
  await captureScreen('backup-restore');
  await app.pressButtonIn('sheet', t('backup.import.restore'));
  await captureScreen('backup-restore-failed');
});
