import { screen } from '@testing-library/react-native';

import { openExpiryScan } from '../../../test/captureFlows';
import { pressButton } from '../../../test/renderApp';

it('fills the expiry field from a box printed "EXP 2026-08"', async () => {
  const { textRecognizer } = await openExpiryScan();
  textRecognizer.lines = ['EXP 2026-08'];

  await pressButton('Take photo');

  expect(screen.getByRole('button', { name: 'Expires: 2026-08' })).toBeOnTheScreen();
});
