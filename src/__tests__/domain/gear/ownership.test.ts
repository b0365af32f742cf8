import { buildGear, TODAY } from '../../../../test/builders';
import { computeTimeOwned } from '../../../domain/gear/ownership';

describe('computeTimeOwned', () => {
  it('counts complete years and months until today', () => {
    const gear = buildGear({ purchasedAt: '2024-10-10' });

    expect(computeTimeOwned(gear, TODAY)).toMatchObject({ years: 2, months: 2 });
  });

  it('ends at the sale', () => {
    const gear = buildGear({ purchasedAt: '2026-03-01', status: 'sold', soldAt: '2026-03-21' });

    expect(computeTimeOwned(gear, TODAY)).toEqual({ years: 0, months: 0, totalDays: 20 });
  });

  it('is unknown without a purchase date', () => {
    expect(computeTimeOwned(buildGear({ purchasedAt: null }), TODAY)).toBeNull();
  });

  it('is unknown after an undated sale', () => {
    expect(computeTimeOwned(buildGear({ status: 'sold' }), TODAY)).toBeNull();
  });

  it('is 0 days when the purchase date is after today', () => {
    expect(computeTimeOwned(buildGear({ purchasedAt: '2027-01-10' }), TODAY)?.totalDays).toBe(0);
  });
});
