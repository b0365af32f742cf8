import { buildGear, buildRoll, buildRollInCamera } from '../../../../test/builders';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { RollCard } from '../../../components/film/RollCard';

jest.mock('../../../components/film/RollCard', () => ({
  RollCard: jest.fn(jest.requireActual('../../../components/film/RollCard').RollCard),
}));

it('renders only the card of the roll that changed', async () => {
  const camera = buildGear();
  const loadedRoll = buildRollInCamera(camera, { stockId: 'kodak-gold-200' });
  await renderApp({
    gear: [camera],
    rolls: [loadedRoll, buildRoll(), buildRoll({ stage: 'developed' })],
  });
  jest.mocked(RollCard).mockClear();

  await pressButton('Finish Kodak Gold 200');

  const renderedIds = jest.mocked(RollCard).mock.calls.map(([{ roll }]) => roll.id);
  expect(new Set(renderedIds)).toEqual(new Set([loadedRoll.id]));
});
