import { screen } from '@testing-library/react-native';

import { pressText, readRolls, searchFilmCatalog } from '../../../test/filmSteps';
import { enterText, pressButton, renderApp } from '../../../test/renderApp';

it('adds three rolls from the catalog in four taps, and totals them in the header', async () => {
  const services = await renderApp();

  await searchFilmCatalog('portra');
  await pressText('Kodak Portra 400');
  await pressButton('3');
  await enterText('Price per roll', '80');
  await pressButton('Add 3 rolls');

  const expectedRoll = { stockId: 'kodak-portra-400', format: '135', stage: 'in_stock' };
  expect(await readRolls(services)).toMatchObject([expectedRoll, expectedRoll, expectedRoll]);
  expect(screen.getByLabelText('Rolls in stock: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Stock value: $240')).toBeOnTheScreen();
});
