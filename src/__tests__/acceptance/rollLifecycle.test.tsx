import { screen } from '@testing-library/react-native';

import { buildGear, buildRollInCamera } from '../../../test/builders';
import { enterText, openTab, pressButton, pressByRole, renderApp } from '../../../test/renderApp';

async function finishAndDevelopRoll(): Promise<void> {
  await openTab('Film');
  await pressButton('Finish Kodak Portra 400');
  await pressButton('Develop Kodak Portra 400');
  await enterText('Cost per roll', '30');
  await pressButton('Mark developed');
}

describe('a loaded roll that is finished, then developed for 30', () => {
  beforeEach(() => {
    const camera = buildGear({ purchasePriceCents: 20_000 });
    return renderApp({
      gear: [camera],
      rolls: [buildRollInCamera(camera, { unitPriceCents: 1_500 })],
    });
  });

  it('has three dates in its timeline', async () => {
    await finishAndDevelopRoll();
    await pressByRole('radio', /^Developed/);
    await pressButton(/^Kodak Portra 400/);

    expect(screen.getByLabelText(/^Loaded: 1 Dec 2026/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Finished: 9 Jan 2027/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Developed and scanned: 9 Jan 2027/)).toBeOnTheScreen();
  });

  it('raises the total spent by 30', async () => {
    await openTab('Stats');
    expect(screen.getByLabelText('Total spent: $215')).toBeOnTheScreen();

    await finishAndDevelopRoll();

    await openTab('Stats');
    expect(screen.getByLabelText('Total spent: $245')).toBeOnTheScreen();
  });
});
