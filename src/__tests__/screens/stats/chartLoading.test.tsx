import { buildGear } from '../../../../test/builders';
import { openTab, pressButton, renderApp } from '../../../../test/renderApp';

const mockReportEvaluation = jest.fn();

jest.mock('victory-native', () => {
  mockReportEvaluation();
  return jest.requireActual('victory-native');
});

it('evaluates the chart library only when the Stats tab opens', async () => {
  await renderApp({ gear: [buildGear()] });
  await openTab('Gear');
  await pressButton(/^Nikon FM2/);
  await pressButton('Back');
  expect(mockReportEvaluation).not.toHaveBeenCalled();

  await openTab('Stats');

  expect(mockReportEvaluation).toHaveBeenCalled();
});
