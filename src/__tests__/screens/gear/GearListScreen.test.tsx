import { screen, within } from '@testing-library/react-native';

import { buildGear, buildRollInCamera } from '../../../../test/builders';
import { listTextsInListOrder } from '../../../../test/listTextsInListOrder';
import {
  enterText,
  openTab,
  pressButton,
  pressByRole,
  renderApp,
} from '../../../../test/renderApp';

const nikon = buildGear();
const leica = buildGear({
  brand: 'Leica',
  name: 'M6',
  purchasePriceCents: 245_000,
  purchasedAt: '2020-01-01',
});
const soldCanon = buildGear({
  brand: 'Canon',
  name: 'AE-1',
  status: 'sold',
  salePriceCents: 24_000,
});
const lens = buildGear({ type: 'lens', brand: 'Zeiss', name: 'Planar 50mm' });

function getCameraNames(): string[] {
  return listTextsInListOrder(/^(Nikon|Leica|Canon) /);
}

describe('the gear list', () => {
  beforeEach(async () => {
    await renderApp({ gear: [soldCanon, leica, nikon, lens], rolls: [buildRollInCamera(nikon)] });
    await openTab('Gear');
  });

  it('names the roll inside a camera', () => {
    const card = screen.getByRole('button', { name: /^Nikon FM2/ });

    expect(within(card).getByText('Portra 400 loaded')).toBeOnTheScreen();
  });

  it('sorts by price', async () => {
    await pressButton('Sort');
    await pressByRole('menuitem', 'Highest price');

    expect(getCameraNames()).toEqual(['Leica M6', 'Nikon FM2', 'Canon AE-1']);
  });

  it('filters to sold gear', async () => {
    await pressButton('More options');
    await pressByRole('menuitem', 'Sold');

    expect(getCameraNames()).toEqual(['Canon AE-1']);
    expect(screen.getByText('Sold · 75% recovered')).toBeOnTheScreen();
  });

  it('leads to a search match of another type', async () => {
    await enterText('Search your gear', 'planar');
    await pressButton('Show 1 in Lenses');

    expect(screen.getByText('Zeiss Planar 50mm')).toBeOnTheScreen();
  });

  it('shows an added item that the type and the search would hide', async () => {
    await enterText('Search your gear', 'nikon');
    await pressButton('Add gear');
    await pressByRole('radio', 'Accessory');
    await enterText('Name', 'Tripod');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Tripod/ })).toBeOnTheScreen();
  });
});
