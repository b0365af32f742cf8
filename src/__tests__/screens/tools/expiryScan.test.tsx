import { screen } from '@testing-library/react-native';

import { buildRoll } from '../../../../test/builders';
import { openExpiryScan } from '../../../../test/captureFlows';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { pressText } from '../../../../test/filmSteps';
import { flushUpdates, pressButton, renderApp } from '../../../../test/renderApp';

function expectExpiryField(value: string): void {
  expect(screen.getByRole('button', { name: `Expires: ${value}` })).toBeOnTheScreen();
}

describe('expiry scan', () => {
  it('fills the field of a roll that is being edited', async () => {
    const { textRecognizer } = await renderApp({ rolls: [buildRoll()] });
    textRecognizer.lines = ['EXP 03/2028'];
    await pressText('Kodak Portra 400');
    await pressButton('Edit');

    await pressButton('Scan expiry date');
    await pressButton('Take photo');

    expectExpiryField('2028-03');
  });

  it('shows a snackbar when the photo has no expiry date', async () => {
    const { textRecognizer } = await openExpiryScan();
    textRecognizer.lines = ['MFG 2025-03'];

    await pressButton('Take photo');

    expect(screen.getByRole('alert')).toHaveTextContent('No expiry date found.');
  });

  it('shows the same snackbar when the recognizer throws', async () => {
    const { textRecognizer } = await openExpiryScan();
    textRecognizer.failsToRecognize = true;

    await pressButton('Take photo');

    expect(screen.getByRole('alert')).toHaveTextContent('No expiry date found.');
  });

  it('leaves the field as it was when no date is found', async () => {
    const { textRecognizer } = await openExpiryScan();
    textRecognizer.lines = ['EXP 03/2028'];
    await pressButton('Take photo');
    await pressButton('Scan expiry date');
    textRecognizer.lines = [];

    await pressButton('Take photo');
    await pressButton('Enter it myself');

    expectExpiryField('2028-03');
  });

  it('fills the field again with the same date after it was cleared', async () => {
    const { textRecognizer } = await openExpiryScan();
    textRecognizer.lines = ['EXP 03/2028'];
    await pressButton('Take photo');
    await pressButton('Expires: 2028-03');
    await pressButton('No expiry date');

    await pressButton('Scan expiry date');
    await pressButton('Take photo');

    expectExpiryField('2028-03');
  });

  it.each([{ failsToRecognize: false }, { failsToRecognize: true }])(
    'deletes the capture when failsToRecognize is $failsToRecognize',
    async ({ failsToRecognize }) => {
      const { camera, textRecognizer } = await openExpiryScan();
      textRecognizer.failsToRecognize = failsToRecognize;

      await pressButton('Take photo');

      expect(camera).toMatchObject({ captureCount: 1, storedUris: new Set() });
    },
  );

  it('turns the torch on', async () => {
    await openExpiryScan();

    await pressButton('Turn the flashlight on');

    expect(screen.getByTestId('camera-preview-torch')).toBeOnTheScreen();
  });

  it('reads a picked photo when the camera is unavailable', async () => {
    const services = createFakeServices();
    services.camera.isAvailable = false;
    services.textRecognizer.lines = ['EXP 03/2028'];
    await openExpiryScan(services);

    await pressButton('Choose photo');

    expectExpiryField('2028-03');
  });

  it('ignores a result that arrives after the user has left', async () => {
    const { textRecognizer } = await openExpiryScan();
    let resolveLines: (lines: string[]) => void = () => undefined;
    textRecognizer.recognizeText = () => new Promise((resolve) => (resolveLines = resolve));
    await pressButton('Take photo');
    await pressButton('Back');

    resolveLines(['EXP 03/2028']);
    await flushUpdates();

    expectExpiryField('Not set');
  });
});
