import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildGear, buildRollInCamera } from '../../../../test/builders';
import { createFakeServices, type FakeServices } from '../../../../test/fakes/createFakeServices';
import {
  flushUpdates,
  openTab,
  pressButton,
  pressByRole,
  restartApp,
} from '../../../../test/renderApp';
import { renderTool } from '../../../../test/renderTool';
import type { Roll } from '../../../domain/rolls/roll';

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

function setSceneEv100(ev100: number): void {
  services.camera.exif.exposure = { fNumber: 1, exposureSeconds: 2 ** -ev100, iso: 100 };
}

function buildTriXRecords(overrides: Partial<Roll> = {}) {
  const camera = buildGear();
  return {
    gear: [camera],
    rolls: [buildRollInCamera(camera, { stockId: 'kodak-tri-x-400', ...overrides })],
  };
}

const renderMeter = () => renderTool('Light meter', services);
const renderMeterForTriX = (overrides?: Partial<Roll>) =>
  renderTool('Meter for Kodak Tri-X 400', services, buildTriXRecords(overrides));

async function tapSpot(): Promise<void> {
  await act(async () => fireGestureHandler(getByGestureTestId('spot-tap'), [{ x: 100, y: 100 }]));
  await flushUpdates();
}

function expectReadout(label: string): void {
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
}

describe('reflected metering', () => {
  it('measures once when it opens, and deletes the capture', async () => {
    await renderMeter();

    expectReadout('EV · ISO 100: 13.0');
    expectReadout('Shutter: 1/500');
    expect(services.camera).toMatchObject({ captureCount: 1, storedUris: new Set() });
  });

  it('meters a tapped spot', async () => {
    services.camera.grayLevel = 162;
    await renderMeter();

    await tapSpot();

    expectReadout('EV · ISO 100: 14.0');
  });

  it('gives no number for a clipped spot', async () => {
    services.camera.grayLevel = 255;
    await renderMeter();

    await tapSpot();

    expect(screen.getByText(/outside the measurable range/)).toBeOnTheScreen();
    expectReadout('Shutter: —');
  });

  it('drops the previous reading when a capture fails', async () => {
    await renderMeter();
    services.camera.captureError = new Error('Capture failed');

    await pressButton('Measure');

    expect(screen.getByText(/gave no reading/)).toBeOnTheScreen();
    expectReadout('EV · ISO 100: —');
  });

  it.each([
    [-3, 'Too dark'],
    [18, 'Too bright'],
  ])('shows EV %d as "%s"', async (ev100, expectedText) => {
    setSceneEv100(ev100);
    await renderMeter();

    expectReadout(`Shutter: ${expectedText}`);
  });
});

describe('the controls', () => {
  it('keeps the exposure when the priority changes', async () => {
    await renderMeter();
    await pressByRole('radio', '16, 1/125');

    await pressByRole('radio', 'Shutter priority');

    expect(screen.getByRole('radio', { name: '1/125, f/16' })).toBeChecked();
  });

  it('lists only full stops on request', async () => {
    await renderMeter();
    await pressButton('Meter settings');

    await pressByRole('radio', 'Full stops');
    await pressButton('Done');

    expect(screen.getByRole('radio', { name: '11, 1/250' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: '9, 1/400' })).toBeNull();
  });

  it('keeps the calibration after a restart', async () => {
    await renderMeter();
    await pressButton('Meter settings');
    await pressButton('Increase Calibration');

    await restartApp(services);
    await openTab('Tools');
    await pressButton('Light meter');
    await flushUpdates();

    expectReadout('EV · ISO 100: 13.3');
  });
});

describe('a loaded roll', () => {
  it('prefills its shot ISO', async () => {
    await renderMeterForTriX({ exposureIndex: 1600 });

    expect(screen.getByRole('button', { name: 'ISO 1600' })).toBeOnTheScreen();
    expectReadout('Shutter: 1/2000');
  });

  it('prefills its box speed when it is chosen', async () => {
    await renderTool('Light meter', services, buildTriXRecords({ stockId: 'kodak-tri-x-320' }));

    await pressButton('Choose a roll');
    await pressByRole('radio', /Tri-X/);

    expect(screen.getByRole('button', { name: 'ISO 320' })).toBeOnTheScreen();
  });

  it('logs the next frame with the corrected time', async () => {
    setSceneEv100(4);
    await renderMeterForTriX();
    expect(screen.getByText('Reciprocity: expose for 2 s.')).toBeOnTheScreen();

    await pressButton('Log frame 1');

    expect(await services.database.readFrames()).toMatchObject([
      { frameNumber: 1, fNumber: 8, exposureSeconds: 2 },
    ]);
  });

  it('says when the time is beyond the maker’s data', async () => {
    setSceneEv100(-4);
    await renderMeterForTriX();

    expect(screen.getByText(/The maker gives no reciprocity figure/)).toBeOnTheScreen();
  });
});

describe('other sources', () => {
  it('offers scene presets when the capture has no exposure data', async () => {
    services.camera.exif.exposure = null;
    await renderMeter();
    expect(screen.getByText(/reports no exposure data/)).toBeOnTheScreen();
    expectReadout('EV · ISO 100: —');

    await pressButton('Choose scene');
    await pressByRole('radio', /Full sun/);

    expectReadout('EV · ISO 100: 15.0');
  });

  it('has no incident mode without a light sensor', async () => {
    await renderMeter();

    await pressButton('Meter settings');

    expect(screen.queryByRole('radio', { name: 'Incident' })).toBeNull();
  });

  it('holds an incident reading', async () => {
    services.sensors.isLightSensorPresent = true;
    await renderMeter();
    await pressButton('Meter settings');
    await pressByRole('radio', 'Incident');
    await pressButton('Done');
    act(() => services.sensors.emitIlluminance(320));

    await pressButton('Hold');
    act(() => services.sensors.emitIlluminance(80));

    expectReadout('EV · ISO 100: 7.0');
  });
});
