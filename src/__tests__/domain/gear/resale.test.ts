import { computeGainCents, computeRecoveryPercent } from '../../../domain/gear/resale';

describe('computeRecoveryPercent', () => {
  it.each([
    ['a sale below cost', 200_000, 150_000, 75],
    ['a sale above cost', 20_000, 35_000, 175],
    ['an item given away', 20_000, 0, 0],
    ['a repeating fraction', 30_000, 20_000, 67],
    ['exactly half a percent', 200, 29, 15],
    ['a purchase price of 0', 0, 5_000, null],
    ['an unknown purchase price', null, 5_000, null],
    ['an unknown sale price', 20_000, null, null],
  ])('handles %s', (_description, purchasePriceCents, salePriceCents, expectedPercent) => {
    expect(computeRecoveryPercent({ purchasePriceCents, salePriceCents })).toBe(expectedPercent);
  });
});

describe('computeGainCents', () => {
  it.each([
    ['a sale below cost', 200_000, 150_000, -50_000],
    ['a sale above cost', 20_000, 35_000, 15_000],
    ['a purchase price of 0', 0, 5_000, 5_000],
    ['an unknown purchase price', null, 5_000, null],
    ['an unknown sale price', 20_000, null, null],
  ])('handles %s', (_description, purchasePriceCents, salePriceCents, expectedCents) => {
    expect(computeGainCents({ purchasePriceCents, salePriceCents })).toBe(expectedCents);
  });
});
