import type { Locator } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import { expect, test } from './fixtures';

const SETTLE_DURATION_MS = 60_000;
const LOADED_ROLL_CARD = /Kodak Portra 400 ISO.*Leica/;

/** Taps the position of `buttonName` again once `result` shows. The app's clock is paused between. */
async function doubleTapButton(app: AppDriver, buttonName: string, result: Locator): Promise<void> {
  const { clock, mouse } = app.page;
  const button = app.getByRole('button', buttonName);
  await button.hover();
  await clock.pauseAt(Date.now() + SETTLE_DURATION_MS);
  await mouse.down();
  await mouse.up();
  await result.waitFor();
  await mouse.down();
  await mouse.up();
  await clock.resume();
}

test.beforeEach(async ({ app }) => {
  await app.page.clock.install();
  await app.openApp('scenario=demo');
});

test('a double tap on Finish does not finish the next roll', async ({ app }) => {
  await doubleTapButton(
    app,
    'Finish Kodak Tri-X 400',
    app.getByRole('button', 'Develop Kodak Tri-X 400'),
  );

  await app.pressButton('Undo');

  await expect(app.getByRole('button', 'Finish Kodak Tri-X 400')).toBeVisible();
});

test('a double tap on Save does not undo the last step', async ({ app }) => {
  await app.pressButton(LOADED_ROLL_CARD);
  await app.pressButton('Edit');

  await doubleTapButton(app, 'Save', app.getByRole('button', 'Undo last step'));
  await app.pressButton('Back');

  await expect(app.getByRole('button', LOADED_ROLL_CARD)).toBeVisible();
});

test('a double tap on Move leaves the roll in the new camera', async ({ app }) => {
  await app.pressButton(LOADED_ROLL_CARD);
  await app.pressButton('Move to another camera');

  await doubleTapButton(app, 'Move to Olympus OM-1', app.getByRole('button', 'Undo last step'));
  await app.pressButton('Back');

  await expect(app.getByRole('button', /Portra 400 .*Olympus OM-1 Loaded/)).toBeVisible();
});

test('a double tap on Load does not open another tab', async ({ app }) => {
  await app.pressButton('Load Kodak Portra 400');

  await doubleTapButton(app, 'Load into Olympus OM-1', app.getByRole('heading', 'Film'));

  await expect(app.page.getByTestId('tab-Film')).toHaveAttribute('aria-selected', 'true');
});

test('a double tap on Delete leaves the confirmation dialog open', async ({ app }) => {
  await app.pressButton(LOADED_ROLL_CARD);

  await doubleTapButton(app, 'Delete', app.page.getByTestId('dialog'));

  await expect(app.page.getByTestId('dialog')).toBeVisible();
});

test('a double tap on Mark sold does not submit the sheet', async ({ app }) => {
  await app.openTab('Gear');
  await app.pressButton(/Olympus OM-1/);

  await doubleTapButton(app, 'Mark sold', app.page.getByTestId('sheet'));
  await app.enterText('Sale price', '70');

  await expect(app.getByText('50%')).toBeVisible();
});
