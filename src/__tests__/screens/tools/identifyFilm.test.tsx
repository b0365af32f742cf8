import { screen, within } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../../../../test/fakes/createFakeServices';
import { enterText, pressButton, pressSheetButton } from '../../../../test/renderApp';
import { renderTool } from '../../../../test/renderTool';

const EKTAR_LINES = ['Kodak', 'EKTAR 100', '120', 'EXP 03/2028'];

async function openIdentifyFilm(
  lines: string[],
  services = createFakeServices(),
): Promise<FakeServices> {
  services.textRecognizer.lines = lines;
  await renderTool('Identify film', services);
  return services;
}

describe('identify film', () => {
  it('shows three candidates when the speed is not legible', async () => {
    await openIdentifyFilm(['Kodak', 'PORTRA']);

    await pressButton('Take photo');

    const sheet = within(screen.getByTestId('sheet'));
    expect(sheet.getAllByRole('button', { name: /Portra/ })).toHaveLength(3);
  });

  it('opens a new roll with the stock, format and expiry of the box', async () => {
    await openIdentifyFilm(EKTAR_LINES);
    await pressButton('Take photo');

    await pressSheetButton(/Ektar 100/);

    expect(screen.getByText('Kodak Ektar 100')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '120' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Expires: 2028-03' })).toBeOnTheScreen();
  });

  it('offers a custom stock when nothing matches', async () => {
    await openIdentifyFilm(['400', 'color']);

    await pressButton('Take photo');

    expect(screen.getByText('No match in the catalog')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Custom stock' })).toBeOnTheScreen();
  });

  it('keeps the format and expiry of the box for a custom stock', async () => {
    await openIdentifyFilm(['Northlight', '120', 'EXP 03/2028']);
    await pressButton('Take photo');
    await pressSheetButton('Custom stock');

    await enterText('Name', 'Northlight');
    await pressButton('Save and continue');

    expect(screen.getByRole('radio', { name: '120' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Expires: 2028-03' })).toBeOnTheScreen();
  });

  it('returns to the camera for another try', async () => {
    await openIdentifyFilm([]);
    await pressButton('Take photo');

    await pressSheetButton('Try again');

    expect(screen.queryByTestId('sheet')).not.toBeOnTheScreen();
  });

  it('identifies a picked photo when the camera is denied', async () => {
    const services = createFakeServices();
    services.camera.permission = 'blocked';
    await openIdentifyFilm(EKTAR_LINES, services);

    await pressButton('Choose photo');

    expect(screen.getByRole('button', { name: /Ektar 100/ })).toBeOnTheScreen();
  });

  it('shows nothing when the picker is cancelled', async () => {
    const { images } = await openIdentifyFilm(EKTAR_LINES);
    images.sizeToPick = null;

    await pressButton('Choose photo');

    expect(screen.queryByTestId('sheet')).not.toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('reports a failed capture', async () => {
    const { camera } = await openIdentifyFilm(EKTAR_LINES);
    camera.captureError = new Error('Capture failed');

    await pressButton('Take photo');

    expect(screen.getByRole('alert')).toHaveTextContent(/Could not read that photo/);
  });
});
