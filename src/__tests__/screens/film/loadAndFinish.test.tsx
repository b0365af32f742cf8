import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildGear, buildRoll, buildRollInCamera } from '../../../../test/builders';
import { pressText, readRolls } from '../../../../test/filmSteps';
import { enterText, pressButton, pressByRole, renderApp } from '../../../../test/renderApp';

const camera = buildGear();
const halfFrameCamera = buildGear({ brand: 'Olympus', name: 'Pen FT', format: 'half_frame' });
const loadedRoll = buildRollInCamera(camera, { stockId: 'kodak-gold-200' });

describe('Load', () => {
  it('loads into another camera in three taps, with its exposure count', async () => {
    const services = await renderApp({ gear: [camera, halfFrameCamera], rolls: [buildRoll()] });

    await pressButton('Load Kodak Portra 400');
    await pressByRole('radio', 'Olympus Pen FT');
    await pressButton('Load into Olympus Pen FT');

    expect(await readRolls(services)).toMatchObject([
      { cameraId: halfFrameCamera.id, exposures: 72 },
    ]);
  });

  it('loads a Polaroid pack with 8 exposures', async () => {
    const instantCamera = buildGear({ brand: 'Polaroid', name: 'SLR 680', format: 'other' });
    const pack = buildRoll({ stockId: 'polaroid-color-600', format: 'other' });
    const services = await renderApp({ gear: [instantCamera], rolls: [pack] });

    await pressButton(/^Load Polaroid/);
    await pressButton('Load into Polaroid SLR 680');

    expect(await readRolls(services)).toMatchObject([{ exposures: 8 }]);
  });

  it('warns when the camera holds a roll', async () => {
    await renderApp({ gear: [camera], rolls: [loadedRoll, buildRoll()] });

    await pressButton('Load Kodak Portra 400');

    expect(screen.getByText(/already holds Kodak Gold 200/)).toBeOnTheScreen();
  });

  it('warns about a format mismatch without blocking it', async () => {
    const services = await renderApp({ gear: [camera], rolls: [buildRoll({ format: '120' })] });
    await pressButton('Load Kodak Portra 400');
    expect(screen.getByText(/takes a different format/)).toBeOnTheScreen();

    await pressButton('Load into Nikon FM2');

    expect(await readRolls(services)).toMatchObject([{ stage: 'loaded' }]);
  });

  it('stores the chosen lens', async () => {
    const lens = buildGear({ type: 'lens', name: '50mm' });
    const services = await renderApp({ gear: [camera, lens], rolls: [buildRoll()] });
    await pressButton('Load Kodak Portra 400');

    await pressButton('Lens: Not set');
    await pressByRole('radio', 'Nikon 50mm');
    await pressButton('Load into Nikon FM2');

    expect(await readRolls(services)).toMatchObject([{ lensId: lens.id }]);
  });

  it('shows a higher shot ISO as a push on the card', async () => {
    await renderApp({ gear: [camera], rolls: [buildRoll()] });
    await pressButton('Load Kodak Portra 400');

    await enterText('Shot at ISO', '1600');
    await pressButton('Load into Nikon FM2');

    expect(screen.getByRole('button', { name: 'Push +2' })).toBeOnTheScreen();
  });

  it('leads to the gear form and back when there is no camera', async () => {
    const services = await renderApp({ rolls: [buildRoll()] });
    await pressButton('Load Kodak Portra 400');

    await pressButton('Add a camera');
    await enterText('Name', 'Trip 35');
    await pressButton('Save');
    await pressButton('Load into Trip 35');

    expect(await readRolls(services)).toMatchObject([{ stage: 'loaded', cameraName: 'Trip 35' }]);
  });
});

describe('Finish', () => {
  it('finishes a roll in one tap', async () => {
    const services = await renderApp({ gear: [camera], rolls: [loadedRoll] });

    await pressButton('Finish Kodak Gold 200');

    expect(await readRolls(services)).toMatchObject([{ stage: 'finished' }]);
  });

  it('returns the roll to its camera on Undo', async () => {
    const services = await renderApp({ gear: [camera], rolls: [loadedRoll] });
    await pressButton('Finish Kodak Gold 200');

    await pressButton('Undo');

    expect(await readRolls(services)).toMatchObject([{ stage: 'loaded', finishedAt: null }]);
  });

  it('ignores a second tap on an Undo button that has just appeared', async () => {
    const services = await renderApp({ gear: [camera], rolls: [loadedRoll] });
    fireEvent.press(screen.getByRole('button', { name: 'Finish Kodak Gold 200' }));
    await act(() => jest.advanceTimersByTimeAsync(100));

    await pressButton('Undo');

    expect(await readRolls(services)).toMatchObject([{ stage: 'finished' }]);
  });

  it('ignores a second tap on the card that has just moved', async () => {
    const services = await renderApp({
      gear: [camera, halfFrameCamera],
      rolls: [loadedRoll, buildRollInCamera(halfFrameCamera)],
    });
    fireEvent.press(screen.getByRole('button', { name: 'Finish Kodak Gold 200' }));
    await act(() => jest.advanceTimersByTimeAsync(100));

    await pressButton('Finish Kodak Portra 400');

    expect(await readRolls(services)).toMatchObject([{ stage: 'finished' }, { stage: 'loaded' }]);
  });

  it('offers to load another roll into the same camera', async () => {
    const services = await renderApp({
      gear: [halfFrameCamera, camera],
      rolls: [loadedRoll, buildRoll()],
    });
    await pressButton('Finish Kodak Gold 200');

    await pressButton('Load another');
    await pressText('Kodak Portra 400');
    await pressButton('Load into Nikon FM2');

    expect((await readRolls(services))[1]).toMatchObject({ stage: 'loaded', cameraId: camera.id });
  });
});
