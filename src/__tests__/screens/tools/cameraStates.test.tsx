import { act, renderHook, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakeServices, type FakeServices } from '../../../../test/fakes/createFakeServices';
import { pressButton, returnToForeground } from '../../../../test/renderApp';
import { renderTool } from '../../../../test/renderTool';
import { useCamera } from '../../../hooks/camera/useCamera';

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
  AppState.currentState = 'active';
});

describe('the camera permission', () => {
  it('is requested after an explanation', async () => {
    services.camera.permission = 'askable';
    await renderTool('Light meter', services);
    expect(screen.getByText('This tool uses the camera')).toBeOnTheScreen();

    await pressButton('Continue');

    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
  });

  it('counts as denied after a refusal that Android would ask about again', async () => {
    Object.assign(services.camera, { permission: 'askable', promptResult: 'askable' });
    await renderTool('Light meter', services);

    await pressButton('Continue');

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it('is checked again on return from the system settings', async () => {
    services.camera.permission = 'blocked';
    await renderTool('Light meter', services);

    services.camera.permission = 'granted';
    await returnToForeground();

    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
  });
});

describe('the viewfinder', () => {
  it('retries a camera that did not start', async () => {
    services.camera.isAvailable = false;
    await renderTool('Light meter', services);
    expect(screen.getByText('The camera did not start')).toBeOnTheScreen();

    services.camera.isAvailable = true;
    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Measure' })).toBeEnabled();
  });

  it('times out when the camera never becomes ready', async () => {
    Object.assign(services.camera, { Preview: () => null });
    await renderTool('Light meter', services);

    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(screen.getByText('The camera did not start')).toBeOnTheScreen();
  });

  it('releases the camera in the background', async () => {
    await renderTool('Light meter', services);

    AppState.currentState = 'background';
    const { calls } = jest.mocked(AppState.addEventListener).mock;
    await act(async () => calls.forEach(([, listener]) => listener('background')));

    expect(screen.queryByTestId('camera-preview')).toBeNull();
  });
});

it('starts no capture while one is pending', async () => {
  const takePhoto = jest.fn(() => new Promise<never>(() => undefined));
  const { result } = renderHook(useCamera);
  act(() => result.current.setState({ status: 'ready', session: { takePhoto } }));

  void result.current.capturePhoto();
  void result.current.capturePhoto();
  await jest.advanceTimersByTimeAsync(0);

  expect(takePhoto).toHaveBeenCalledTimes(1);
});
