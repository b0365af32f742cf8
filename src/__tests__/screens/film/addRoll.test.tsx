import { fireEvent, screen } from '@testing-library/react-native';

import { buildRoll } from '../../../../test/builders';
import { openAddRollForm, pressText, readRolls } from '../../../../test/filmSteps';
import {
  enterText,
  pressButton,
  pressByRole,
  pressDialogButton,
  renderApp,
  restartApp,
} from '../../../../test/renderApp';

describe('Add film', () => {
  it('keeps the rolls after a restart', async () => {
    const services = await renderApp();
    await openAddRollForm();
    await pressButton('Add 1 roll');

    await restartApp(services);

    expect(screen.getByText('Kodak Portra 400')).toBeOnTheScreen();
  });

  it('adds the rolls once on a double tap', async () => {
    const services = await renderApp();
    await openAddRollForm();

    fireEvent.press(screen.getByRole('button', { name: 'Add 1 roll' }));
    await pressButton('Add 1 roll');

    expect(await readRolls(services)).toHaveLength(1);
  });

  it('shows the currency while the price is empty', async () => {
    await renderApp();

    await openAddRollForm();

    expect(screen.getByText('$')).toBeVisible();
  });

  it('offers no typed date in the calendar', async () => {
    await renderApp();
    await openAddRollForm();

    await pressButton(/^Bought on:/);

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Type in date')).not.toBeOnTheScreen();
  });

  it('opens from an empty stage of the Film list', async () => {
    await renderApp({ rolls: [buildRoll({ stage: 'finished' })] });
    await pressByRole('radio', 'In stock');

    await pressButton('Add film');

    expect(screen.getByText('Choose a film')).toBeOnTheScreen();
  });

  it('removes the added rolls on Undo', async () => {
    const services = await renderApp();
    await openAddRollForm();
    await pressButton('Add 1 roll');

    await pressButton('Undo');

    expect(await readRolls(services)).toEqual([]);
  });

  it.each([
    ['Price per roll', '12.345', 'Enter 0 or more, with at most 2 decimals.'],
    ['Price per roll', '-1', 'Enter 0 or more, with at most 2 decimals.'],
    ['Price per roll', '100000000', 'The highest price is 99,999,999.99.'],
    ['Quantity', '100', 'Enter 1 to 99.'],
    ['Quantity', '', 'Enter 1 to 99.'],
  ])('refuses %s "%s" with a message', async (label, text, expectedMessage) => {
    const services = await renderApp();
    await openAddRollForm();
    await enterText(label, text);

    await pressButton(/^Add \d+ roll/);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await readRolls(services)).toEqual([]);
  });

  it('keeps the input after a failed write, so that a retry saves it', async () => {
    const services = await renderApp();
    await openAddRollForm();
    await enterText('Price per roll', '12,5');
    services.database.failWrites();
    await pressButton('Add 1 roll');
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();

    services.database.clearFailures();
    await pressButton('Add 1 roll');

    expect(await readRolls(services)).toMatchObject([{ unitPriceCents: 1250 }]);
  });

  it('stores a blank price and a cleared date as unknown', async () => {
    const services = await renderApp();
    await openAddRollForm();

    await pressButton('Clear Bought on');
    await pressButton('Add 1 roll');

    expect(await readRolls(services)).toMatchObject([{ unitPriceCents: null, purchasedAt: null }]);
  });

  it('stores an expiry in 1985 as the last day of its month', async () => {
    const services = await renderApp();
    await openAddRollForm();

    await pressButton('Expires: Not set');
    await pressButton('1980s');
    await pressButton('1985');
    await pressButton('February 1985');
    await pressButton('Add 1 roll');

    expect(await readRolls(services)).toMatchObject([{ expiry: '1985-02-28' }]);
  });

  it('prefills the format and price of the last purchase from Buy again', async () => {
    await renderApp({ rolls: [buildRoll({ format: '120', unitPriceCents: 1550 })] });
    await pressButton('Add film');

    await pressButton('Buy Kodak Portra 400 again');

    expect(screen.getByRole('radio', { name: '120' })).toBeChecked();
    expect(screen.getByLabelText('Price per roll')).toHaveDisplayValue('15.50');
  });

  it('drops the prefilled price for another format', async () => {
    await renderApp({ rolls: [buildRoll({ format: '120', unitPriceCents: 1550 })] });
    await openAddRollForm();

    await pressByRole('radio', '135');

    expect(screen.getByLabelText('Price per roll')).toHaveDisplayValue('');
  });

  it('keeps the typed price when the film is changed', async () => {
    const services = await renderApp();
    await openAddRollForm();
    await enterText('Price per roll', '9');

    await pressButton('Change');
    await pressText('Kodak Portra 160');
    await pressButton('Add 1 roll');

    expect(await readRolls(services)).toMatchObject([
      { stockId: 'kodak-portra-160', unitPriceCents: 900 },
    ]);
  });

  it('keeps a changed form open when discarding is declined', async () => {
    await renderApp();
    await openAddRollForm();
    await enterText('Storage note', 'Attic');

    await pressButton('Back');
    await pressDialogButton('Keep editing');

    expect(screen.getByLabelText('Storage note')).toHaveDisplayValue('Attic');
  });

  it('leaves an unchanged form without asking', async () => {
    await renderApp({ rolls: [buildRoll()] });
    await openAddRollForm();

    await pressButton('Back');

    expect(screen.getByText('Choose a film')).toBeOnTheScreen();
  });
});
