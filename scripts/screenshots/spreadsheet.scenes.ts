import type { Page } from '@playwright/test';

import { defineScene } from './scene';

const CLEAN_CSV = `Film,Format,Qty,Price,Expiry,Storage
Portra 400,35mm,5,15.50,10/2028,Fridge
HP5,120,12,8.25,2029,Fridge
tmax100,35,3,11,Sep 2027,Drawer
Velvia 50,120,2,21.90,3/24,Freezer
CineStill 800T,,4,17,exp 11/27,Fridge
Fomapan 200,120,,6.40,2028-05,`;

const UNTIDY_CSV = `Freezer list
Brand,Film,ISO,Size,Qty,Cost,Bought,Expires,Status,Shop,Rating
Kodak,Portra,400,35mm,5,15.50,03/04/2026,10/2028,Frozen,Market,5
Kodak,Portra,,120,2,14,,2028,,,
Fuji,Velvia 100F,100,4x5,20,4.20,,6/2011,,,
Kodak,Gold,,35mm,3,9,,2028,,,
Ilford,Delta,3200,120,a few,12 CHF,,2027,,,
Ilford,FP4,125,35mm,6,7.80,,soon,,,
Kodak,Ektar,100,120,4,13.40,2026-08-21,Jan-29,,,
Kodak,Tri-X,400,35mm,1,10,,2028,In camera,,
Ilford,XP2,400,35mm,0,9,,2027,,,
Total,,,,41,,,,,,`;

async function scrollList(page: Page, distance: number): Promise<void> {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, distance);
}

defineScene('import start and refusals', async ({ app, t, captureScreen }) => {
  await app.openApp('scenario=empty');
  await app.pressButton(t('film.list.import'));
  await captureScreen('import-start');
  await app.chooseFile(t('spreadsheet.start.pick'), 'film.csv', 'PK\u0003\u0004');
  await captureScreen('import-workbook');
  await app.chooseFile(
    t('spreadsheet.start.pick'),
    'film.csv',
    Buffer.from('Film\nCafé 400', 'latin1'),
  );
  await captureScreen('import-not-utf8');
  await app.writeClipboard('Portra 400\t5');
  await app.pressButton(t('spreadsheet.start.paste'));
  await captureScreen('import-no-header');
});

defineScene('import with a count column per format', async ({ app, t, captureScreen }) => {
  await app.openApp('scenario=empty');
  await app.pressButton(t('film.list.import'));
  await app.writeClipboard('Film,35mm,120\nPortra 400,3,5\nHP5,,2');
  await app.pressButton(t('spreadsheet.start.paste'));
  await captureScreen('import-format-columns');
});

defineScene('import and duplicates', async ({ app, t, captureScreen }) => {
  await app.openApp('scenario=empty');
  await app.pressButton(t('film.list.import'));
  await app.writeClipboard(CLEAN_CSV);
  await app.pressButton(t('spreadsheet.start.paste'));
  await captureScreen('import-review');
  const items = t('common.rollCount', { count: 27 });
  await app.pressButton(t('spreadsheet.review.import', { items }));
  await app.getByRole('button', t('common.undo')).waitFor();
  await captureScreen('import-done');

  await app.openTab('Settings');
  await app.pressButton(t('settings.importSpreadsheet'));
  await app.getByRole('button', t('common.undo')).waitFor({ state: 'hidden' });
  await app.writeClipboard(CLEAN_CSV);
  await app.pressButton(t('spreadsheet.start.paste'));
  await captureScreen('import-duplicates');
});

defineScene('import problems', async ({ app, page, t, captureScreen }) => {
  await app.openApp('scenario=empty');
  await app.pressButton(t('film.list.import'));
  await app.chooseFile(t('spreadsheet.start.pick'), 'film.csv', UNTIDY_CSV);
  await captureScreen('import-problems');
  await app.pressButton(/^(3 Apr 2026|2026\/4\/3)$/);
  await page.getByRole('checkbox').click();
  await scrollList(page, 420);
  await captureScreen('import-uncertain');
  await scrollList(page, 3000);
  await captureScreen('import-skipped');
  await scrollList(page, -600);
  await app.pressButton(/Velvia 100F/);
  await captureScreen('import-change-match');
});

defineScene('export', async ({ app, t, captureScreen }) => {
  await app.openApp('scenario=empty');
  await app.openTab('Settings');
  await app.pressButton(t('settings.exportGear'));
  await captureScreen('export-empty');
  await app.openApp('scenario=demo&files=failing');
  await app.openTab('Settings');
  await app.pressButton(t('settings.exportRolls'));
  await captureScreen('export-rolls');
  await app.pressButtonIn('sheet', new RegExp(t('spreadsheet.export.share')));
  await captureScreen('export-failed');
});
