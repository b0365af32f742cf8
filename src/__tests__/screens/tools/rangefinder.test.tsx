import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFakeServices, type FakeServices } from '../../../../test/fakes/createFakeServices';
import { enterText, flushUpdates, pressButton, pressByRole } from '../../../../test/renderApp';
import { renderTool } from '../../../../test/renderTool';

/** The distance between the handles at the start, in Jest's window of 750 points. */
const INITIAL_PIXEL_HEIGHT = 288;

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

const renderRangefinder = () => renderTool('Rangefinder', services);

async function dragTopHandle(deltaY: number): Promise<void> {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('top-handle-pan'), [
      { state: State.BEGAN, absoluteY: 300 },
      { state: State.ACTIVE, absoluteY: 310 },
      { state: State.ACTIVE, absoluteY: 300 + deltaY },
    ]),
  );
  await flushUpdates();
}

function expectDistance(text: string): void {
  expect(screen.getByLabelText(`Distance: ${text}`)).toBeOnTheScreen();
}

it('doubles the distance when the subject is half as tall in the image', async () => {
  await renderRangefinder();
  expectDistance('4.4 m');

  await dragTopHandle(INITIAL_PIXEL_HEIGHT / 2);

  expectDistance('8.9 m');
});

it('shows an error below 20 pixels', async () => {
  await renderRangefinder();

  await dragTopHandle(INITIAL_PIXEL_HEIGHT - 19);

  expect(screen.getByText(/under 20 px apart/)).toBeOnTheScreen();
  expectDistance('—');
});

it('lets a screen reader move a handle and announces the distance', async () => {
  await renderRangefinder();
  const handle = screen.getByRole('adjustable', { name: 'Bottom of the subject' });

  fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await flushUpdates();

  expect(handle).toHaveAccessibilityValue({ text: '4.5 m' });
});

it('takes a typed height in feet', async () => {
  await renderRangefinder();
  await pressByRole('radio', 'Feet');

  await pressButton(/Change the subject height/);
  await enterText('Height in feet', '6');
  await pressButton('Done');

  expectDistance('15.6 ft');
});

it('keeps a typed height when discarding is declined', async () => {
  await renderRangefinder();
  await pressButton(/Change the subject height/);
  await enterText('Height in meters', '3');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Height in meters')).toHaveDisplayValue('3');
});

it('warns while the phone is tilted', async () => {
  await renderRangefinder();

  act(() => services.sensors.emitGravity({ x: 0, y: -0.8, z: -0.6 }));

  expect(screen.getByText(/The phone is tilted/)).toBeOnTheScreen();
});

it('ignores a tilt after the frame is frozen', async () => {
  await renderRangefinder();
  await pressButton('Freeze');

  act(() => services.sensors.emitGravity({ x: 0, y: -0.8, z: -0.6 }));

  expect(screen.queryByText(/tilt/)).toBeNull();
});

it.each(['Unfreeze', 'Back'])('deletes the frozen frame on %s', async (buttonName) => {
  await renderRangefinder();
  await pressButton('Freeze');
  expect(services.camera.storedUris.size).toBe(1);

  await pressButton(buttonName);

  expect(services.camera.storedUris.size).toBe(0);
});

it('stays live when freezing fails', async () => {
  await renderRangefinder();
  services.camera.captureError = new Error('Capture failed');

  await pressButton('Freeze');

  expect(screen.getByText(/The frame was not captured/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Freeze' })).toBeEnabled();
});

it('retries a failed first capture', async () => {
  services.camera.captureError = new Error('Capture failed');
  await renderRangefinder();

  services.camera.captureError = null;
  await pressButton('Retry');

  expectDistance('4.4 m');
});

it('is removed from the Tools tab when the phone reports no field of view', async () => {
  services.camera.exif.focalLength35mm = null;
  await renderRangefinder();

  await pressButton('Back to Tools');

  expect(screen.getByRole('button', { name: 'Light meter' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Rangefinder' })).toBeNull();
});
