import { screen } from '@testing-library/react-native';

import { buildGear } from '../../../test/builders';
import {
  enterText,
  openTab,
  pressButton,
  pressSheetButton,
  renderApp,
} from '../../../test/renderApp';

describe('a camera bought for 2000 and sold at 1500', () => {
  beforeEach(async () => {
    await renderApp({ gear: [buildGear({ purchasePriceCents: 200_000 })] });
    await openTab('Gear');
    await pressButton(/^Nikon FM2/);
    await pressButton('Mark sold');
    await enterText('Sale price', '1500');
    await pressSheetButton('Mark sold');
  });

  it('has a recovery rate of 75%', () => {
    expect(screen.getByLabelText('Recovery rate: 75%')).toBeOnTheScreen();
  });

  it('counts 1500 as recovered', async () => {
    await pressButton('Back');
    await openTab('Stats');

    expect(screen.getByLabelText('Recovered: $1,500')).toBeOnTheScreen();
    expect(screen.getByLabelText('Recovery rate: 75%')).toBeOnTheScreen();
  });
});
