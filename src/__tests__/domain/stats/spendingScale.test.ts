import fc from 'fast-check';

import { buildSettings } from '../../../../test/builders';
import { MAX_PRICE_CENTS } from '../../../domain/limits';
import type { MonthlySpending } from '../../../domain/stats/monthlySpending';
import { computeSpendingAxis, stackSegments } from '../../../domain/stats/spendingScale';

function buildMonth({ film = 0, gear = 0, developing = 0 }): MonthlySpending {
  return {
    month: '2027-01',
    centsByCategory: { film, gear, developing },
    totalCents: film + gear + developing,
  };
}

describe('computeSpendingAxis', () => {
  it.each([
    [0, ['$0', '$5', '$10']],
    [48_000, ['$0', '$250', '$500']],
    [245_000, ['$0', '$1.5K', '$3K']],
    [MAX_PRICE_CENTS, ['$0', '$50M', '$100M']],
  ])('labels round ticks for a month of %d cents', (cents, expectedLabels) => {
    const axis = computeSpendingAxis([buildMonth({ gear: cents })], buildSettings());

    expect(axis.tickLabels).toEqual(expectedLabels);
  });

  it('abbreviates with Chinese units', () => {
    const settings = buildSettings({ currency: '¥', language: 'zh' });

    const axis = computeSpendingAxis([buildMonth({ gear: MAX_PRICE_CENTS })], settings);

    expect(axis.tickLabels).toEqual(['¥0', '¥5,000万', '¥1亿']);
  });

  it('lets the highest bar fill from two thirds to all of the axis', () => {
    const property = fc.property(fc.integer({ min: 1_000, max: MAX_PRICE_CENTS }), (cents) => {
      const { maxCents } = computeSpendingAxis([buildMonth({ gear: cents })], buildSettings());

      expect(maxCents).toBeGreaterThanOrEqual(cents);
      expect(maxCents).toBeLessThanOrEqual(cents * 1.5);
    });

    fc.assert(property, { seed: 5 });
  });
});

describe('stackSegments', () => {
  it('stacks the categories that have spending', () => {
    const months = [buildMonth({}), buildMonth({ film: 300, developing: 200 })];

    expect(stackSegments(months, 1_000)).toEqual([
      { monthIndex: 1, category: 'film', startCents: 0, endCents: 300 },
      { monthIndex: 1, category: 'developing', startCents: 300, endCents: 500 },
    ]);
  });

  it('enlarges an amount that would be invisible', () => {
    expect(stackSegments([buildMonth({ film: 1 })], 1_000_000)).toMatchObject([
      { endCents: 25_000 },
    ]);
  });
});
