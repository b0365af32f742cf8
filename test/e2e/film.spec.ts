import { expect, test } from './fixtures';

test('a roll is bought, loaded, finished and developed, and survives a reload', async ({
  app,
  page,
}) => {
  await app.openApp();
  await app.pressButton('Add film');
  await app.enterText('Brand or name', 'portra');
  await app.pressButton(/^Kodak Portra 400 Color/);
  await app.pressButton('3');
  await app.enterText('Price per roll', '80');
  await app.pressButton('Add 3 rolls');
  await expect(app.getByLabel('Stock value: $240')).toBeVisible();

  await app.pressButton('Load Kodak Portra 400');
  await app.pressButton('Add a camera');
  await app.enterText('Name', 'Trip 35');
  await app.pressButton('Save');
  await app.pressButton('Load into Trip 35');
  await app.pressButton(/Trip 35 Loaded/);
  await app.pressButton('Log frame 1');
  await expect(app.getByText('Loaded · 1/36')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('Finish Kodak Portra 400');
  await app.pressButton('Develop Kodak Portra 400');
  await app.enterText('Lab', 'Corner lab');
  await app.enterText('Cost per roll', '30');
  await app.pressButton('Mark developed');
  await expect(app.getByText('1 roll developed')).toBeVisible();

  await page.reload();

  await expect(app.getByLabel('Rolls in stock: 2')).toBeVisible();
  await app.pressButton(/Trip 35 Developed/);
  await expect(app.getByLabel(/^Developed and scanned: .* · Corner lab · \$30$/)).toBeVisible();
});

test('a swipe deletes a roll after confirmation', async ({ app }) => {
  await app.openApp('scenario=demo');
  const card = app.getByRole('button', /^Fujifilm Provia 100F ISO/);

  await card.dragTo(card, {
    sourcePosition: { x: 220, y: 30 },
    targetPosition: { x: 40, y: 30 },
    steps: 10,
    force: true,
  });
  await app.pressButtonIn('dialog', 'Delete');

  await expect(app.getByText('Deleted 1 roll')).toBeVisible();
});

test('the calendar backdates a step', async ({ app, page }) => {
  await page.clock.setSystemTime(new Date(2027, 0, 20, 12));
  await app.openApp('scenario=demo');
  await app.pressButton(/^Kodak Tri-X 400 ISO/);

  await app.pressButton('Change date: Loaded');
  await page.getByTestId('react-native-paper-dates-day-2027-0-5').click();
  await app.pressButton('Save');

  await expect(app.getByLabel('Loaded: 5 Jan 2027 · Nikon FM2')).toBeVisible();
});
