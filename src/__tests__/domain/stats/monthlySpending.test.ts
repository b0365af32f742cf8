import fc from 'fast-check';

import { buildGear, buildRoll, NOW } from '../../../../test/builders';
import { MAX_PRICE_CENTS } from '../../../domain/limits';
import { computeTotals } from '../../../domain/stats/computeTotals';
import { computeMonthlySpending, sumSpending } from '../../../domain/stats/monthlySpending';
import { getCalendarDate } from '../../../utils/dates';

describe('computeMonthlySpending', () => {
  it('returns twelve months that end with the current one, empty months included', () => {
    const months = computeMonthlySpending([], [], new Date(2027, 2, 31)).map(({ month }) => month);

    expect(months.join(' ')).toBe(
      '2026-04 2026-05 2026-06 2026-07 2026-08 2026-09 2026-10 2026-11 2026-12 2027-01 2027-02 2027-03',
    );
  });

  it('assigns film, gear and developing each to the month in which it was paid', () => {
    const roll = buildRoll({
      stage: 'developed',
      unitPriceCents: 1_500,
      purchasedAt: '2026-11-12',
      devCostCents: 3_000,
      developedAt: NOW.toISOString(),
    });
    const gear = buildGear({ purchasePriceCents: 32_000, purchasedAt: '2026-11-30' });

    const months = computeMonthlySpending([roll], [gear], NOW);

    expect(months.filter(({ totalCents }) => totalCents > 0)).toEqual([
      {
        month: '2026-11',
        totalCents: 33_500,
        centsByCategory: { film: 1_500, gear: 32_000, developing: 0 },
      },
      {
        month: '2027-01',
        totalCents: 3_000,
        centsByCategory: { film: 0, gear: 0, developing: 3_000 },
      },
    ]);
  });

  it.each([null, '2026-01-31', '2027-02-01'])('omits a purchase dated %s', (purchasedAt) => {
    const months = computeMonthlySpending(
      [buildRoll({ purchasedAt })],
      [buildGear({ purchasedAt })],
      NOW,
    );

    expect(sumSpending(months)).toBe(0);
  });

  it('sums to the total spent when every record is dated within the twelve months', () => {
    const instant = fc.date({ min: new Date(2026, 1, 1), max: NOW, noInvalidDate: true });
    const purchasedAt = instant.map(getCalendarDate);
    const price = fc.option(fc.integer({ min: 0, max: MAX_PRICE_CENTS }));
    const inStockRoll = fc.record({ purchasedAt, unitPriceCents: price });
    const developedRoll = fc.record({
      purchasedAt,
      unitPriceCents: price,
      stage: fc.constant('developed'),
      developedAt: instant.map((date) => date.toISOString()),
      devCostCents: price,
    });
    const gearItem = fc.record({
      purchasedAt,
      purchasePriceCents: price,
      status: fc.constantFrom('owned', 'sold'),
    });

    const property = fc.property(
      fc.array(fc.oneof(inStockRoll, developedRoll).map(buildRoll)),
      fc.array(gearItem.map(buildGear)),
      (rolls, gear) => {
        const barCents = computeMonthlySpending(rolls, gear, NOW)
          .flatMap(({ centsByCategory }) => Object.values(centsByCategory))
          .reduce((sum, cents) => sum + cents);

        expect(barCents).toBe(computeTotals(rolls, gear).spentCents);
      },
    );

    fc.assert(property, { seed: 4 });
  });
});
