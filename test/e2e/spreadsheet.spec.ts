import { expect, test } from './fixtures';

test('pastes 60 rows in three taps, and undoes the import', async ({ app }) => {
  const rows = Array.from({ length: 60 }, (_, index) => `tmax100\t2\t10/2028\tBox ${index}`);
  await app.openApp('scenario=empty');

  await app.pressButton('Import a spreadsheet');
  await app.writeClipboard(['Film\tQty\tExpiry\tStorage', ...rows].join('\n'));
  await app.pressButton('Paste cells');
  await app.pressButton('Import 120 rolls');
  await expect(app.getByLabel('Rolls in stock: 120')).toBeVisible();

  await app.pressButton('Undo');
  await expect(app.getByText('No film yet')).toBeVisible();
});

test('reviews a file, exports the rolls, and finds the export already in stock', async ({
  app,
}) => {
  await app.openApp('scenario=empty');
  await app.pressButton('Import a spreadsheet');
  await app.chooseFile(
    'Choose a CSV file',
    'film.csv',
    'Film;Qty;Price;Bought;Notes\nPortra;2;15,50;03/04/2025;冰箱\nVelvia 100F;1;9;;-18 °C',
  );
  await app.pressButton('3 Apr 2025');
  await app.pressButton(/Several films fit/);
  await app.pressButton(/Kodak Portra 160 /);
  await app.pressButton('Import 3 rolls');

  await app.pressButton('More options');
  await app.pressByRole('menuitem', 'Export as CSV');
  const csv = await app.downloadFile(/^Save to a folder/);
  expect(csv).toContain('Kodak,Portra 160,160,135,2,In stock,15.50,$,2025-04-03,,冰箱');
  expect(csv).toContain("'-18 °C");

  await app.pressButton('More options');
  await app.pressByRole('menuitem', 'Import a spreadsheet');
  await app.chooseFile('Choose a CSV file', 'film.csv', csv);
  await expect(app.getByText('Already in stock (2)')).toBeVisible();
});
