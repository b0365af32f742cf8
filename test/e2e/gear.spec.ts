import { expect, test } from './fixtures';

test('a camera is added from the catalog, sold, and counted in the stats', async ({ app }) => {
  await app.openApp('scenario=empty');
  await app.openTab('Gear');
  await app.pressButton('Add gear');
  await app.pressButton(/^Choose from the catalog/);
  await app.enterText('Brand or model', 'leica m6');
  await app.pressButton(/^Leica M6/);
  await app.enterText('Price paid', '2000');
  await app.pressButton('Save');

  await app.pressButton(/^Leica M6.*Owned/);
  await app.pressButton('Mark sold');
  await app.enterText('Sale price', '1500');
  await app.pressButtonIn('sheet', 'Mark sold');
  await expect(app.getByLabel('Loss: $500')).toBeVisible();

  await app.pressButton('Back');
  await app.openTab('Stats');
  await expect(app.getByLabel('Recovered: $1,500')).toBeVisible();
  await expect(app.getByLabel('Recovery rate: 75%')).toBeVisible();
  await expect(app.getByLabel('Gear: $2,000')).toBeVisible();

  await app.pressButton(/: \$0\. Film/);
  await expect(app.getByLabel('Gear: $0')).toBeVisible();
});

test('a loaded camera is renamed, emptied and deleted', async ({ app }) => {
  await app.openApp('scenario=demo');
  await app.openTab('Stats');
  await app.pressButton(/^Most expensive: Leica M6/);
  await app.pressButton('Edit');
  await app.enterText('Name', 'M6 Classic');
  await app.pressButton('Save');
  await expect(app.getByRole('heading', 'Leica M6 Classic')).toBeVisible();

  await app.pressButton('Delete');
  await app.pressButtonIn('dialog', 'Move roll');
  await app.pressButton(/^Move to /);
  await app.pressButton('Delete');
  await app.pressButtonIn('dialog', 'Delete');

  await expect(app.getByRole('button', /^Most expensive: Rolleiflex/)).toBeVisible();
});

test('a search returns the scrolled model list to its first match', async ({ app }) => {
  await app.openApp('scenario=empty');
  await app.openTab('Gear');
  await app.pressButton('Add gear');
  await app.pressButton(/^Choose from the catalog/);
  const firstModel = app.getByText(await app.getByText(/^Nikon /).innerText());
  await firstModel.hover();
  await app.page.mouse.wheel(0, 3000);
  await expect(firstModel).not.toBeInViewport();

  await app.enterText('Brand or model', 'n');

  await expect(firstModel).toBeInViewport();
});
