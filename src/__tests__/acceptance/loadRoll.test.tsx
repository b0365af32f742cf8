import { screen } from '@testing-library/react-native';

import { buildGear, buildRoll } from '../../../test/builders';
import { pressText, readRolls } from '../../../test/filmSteps';
import { openTab, pressButton, renderApp } from '../../../test/renderApp';

const records = {
  gear: [buildGear({ brand: 'Mamiya', name: 'RB67', format: '6x7' })],
  rolls: [buildRoll({ format: '120' })],
};

it('loads a 120 roll into a 6×7 camera with 10 exposures, in two taps', async () => {
  const services = await renderApp(records);

  await pressButton('Load Kodak Portra 400');
  await pressButton('Load into Mamiya RB67');

  expect(await readRolls(services)).toMatchObject([{ stage: 'loaded', exposures: 10 }]);
});

it("lists a loaded roll in its camera's detail", async () => {
  await renderApp(records);
  await pressButton('Load Kodak Portra 400');
  await pressButton('Load into Mamiya RB67');

  await openTab('Gear');
  await pressText('Mamiya RB67');

  expect(screen.getByText('Kodak Portra 400')).toBeOnTheScreen();
});

it('saves a manually overridden exposure count', async () => {
  const services = await renderApp(records);

  await pressButton('Load Kodak Portra 400');
  await pressButton('Decrease Exposures');
  await pressButton('Load into Mamiya RB67');

  expect(await readRolls(services)).toMatchObject([{ exposures: 9 }]);
});
