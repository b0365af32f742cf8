import { screen } from '@testing-library/react-native';

import { openTab, renderApp } from '../../../test/renderApp';

describe('first launch', () => {
  beforeEach(() => renderApp());

  it.each([
    ['Film', 'No film yet', ['Rolls in stock: 0', 'Stock value: $0']],
    ['Gear', 'No gear yet', ['Owned: 0', 'Cost: $0']],
    ['Stats', 'Nothing to count yet', ['Total spent: $0', 'Recovered: $0', 'In stock: $0']],
  ] as const)('shows an empty state and figures of 0 on %s', async (tab, title, figures) => {
    await openTab(tab);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    for (const figure of figures) expect(screen.getByLabelText(figure)).toBeOnTheScreen();
  });

  it('offers the four tools', async () => {
    await openTab('Tools');

    const name = /^(Light meter|Rangefinder|Identify film|Long-image split)/;
    expect(screen.getAllByRole('button', { name })).toHaveLength(4);
  });

  it('starts with a reminder lead time of 30 days', async () => {
    await openTab('Settings');

    expect(screen.getByRole('radio', { name: '30 days' })).toBeChecked();
  });
});
