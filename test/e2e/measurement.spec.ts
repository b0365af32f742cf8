import { expect, test } from './fixtures';
import { dragHandle, openTool, tapImage } from './measurementActions';

test('meters a spot for a loaded roll and logs the frame', async ({ app }) => {
  await openTool(app, 'Meter for Kodak Portra 400', 'scenario=demo&camera=ask');
  await app.pressButton('Continue');
  await expect(app.getByLabel('Shutter: 1/500')).toBeVisible();
  await expect(app.getByRole('radio', '8, 1/500')).toBeInViewport({ ratio: 1 });

  // The mountain is #5A708C: a luminance of 0.157, or 0.2 stops below middle gray.
  await tapImage(app.getByLabel('Meter the center spot'), 0.68, 0.5);
  await expect(app.getByLabel('EV · ISO 100: 12.8')).toBeVisible();

  await app.pressButton('Measure');
  await app.pressButton('No filter');
  await app.pressByRole('radio', /ND8/);
  await app.pressButton('±0 EV');
  await app.pressButtonIn('sheet', '+1');
  await app.pressButton('Done');
  await app.pressButton('ISO 400');
  await app.pressButtonIn('sheet', '200');
  await app.pressByRole('radio', '4, 1/60');
  await expect(app.getByLabel('Shutter: 1/60')).toBeVisible();

  await app.pressButton(/^Log frame \d+$/);
  await expect(app.getByRole('button', 'Undo')).toBeVisible();
});

test('meters without the camera, from a scene and from the light sensor', async ({ app }) => {
  await openTool(app, 'Light meter', 'camera=denied');
  await app.pressButton('Use scene presets');
  await app.pressByRole('radio', /Full sun/);
  await expect(app.getByLabel('Shutter: 1/2000')).toBeVisible();

  await app.pressButton('Meter settings');
  await app.pressByRole('radio', 'Incident');
  await app.pressButton('Done');
  await expect(app.getByLabel('EV · ISO 100: 10.0')).toBeVisible();
});

test('measures a distance on a frozen frame', async ({ app }) => {
  await openTool(app, 'Rangefinder');
  await app.pressButton('Freeze');
  await expect(app.getByText('Frozen frame')).toBeVisible();

  // The handles start 150 points apart. 1.7 m × 390.6 / 200 = 3.32 m.
  await dragHandle(app.getByLabel('Top of the subject'), -20);
  await dragHandle(app.getByLabel('Bottom of the subject'), 30);
  await expect(app.getByLabel('Distance: 3.3 m')).toBeVisible();

  await app.pressButton('Door');
  await app.pressByRole('radio', 'Feet');
  await expect(app.getByLabel('Distance: 12.8 ft')).toBeVisible();
});
