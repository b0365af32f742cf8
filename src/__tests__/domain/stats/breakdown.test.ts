import fc from 'fast-check';

import { computeBreakdown, type Slice } from '../../../domain/stats/breakdown';

function computeSlices(countsByKey: Record<string, number>): Slice<string>[] {
  return computeBreakdown(Object.entries(countsByKey).map(([key, count]) => ({ key, count })))
    .slices;
}

describe('computeBreakdown', () => {
  it('has no slices without entries', () => {
    expect(computeBreakdown([])).toEqual({ totalCount: 0, slices: [] });
  });

  it('gives one value the whole chart', () => {
    expect(computeSlices({ Kodak: 3 })).toEqual([{ key: 'Kodak', count: 3, percent: 100 }]);
  });

  it('orders by count, and a tie by key', () => {
    const slices = computeSlices({ Kodak: 1, Foma: 1, Ilford: 2 });

    expect(slices.map(({ key }) => key)).toEqual(['Ilford', 'Foma', 'Kodak']);
  });

  it('joins keys that differ in case', () => {
    expect(computeSlices({ Kodak: 2, kodak: 1 })).toMatchObject([{ key: 'Kodak', count: 3 }]);
  });

  it('reduces thirty brands to four and a merged slice', () => {
    const entries = Array.from({ length: 30 }, (_, index) => ({ key: `Brand ${index}`, count: 1 }));

    expect(computeBreakdown(entries).slices.slice(4)).toEqual([
      { key: null, count: 26, percent: 87 },
    ]);
  });

  it('merges small slices', () => {
    expect(computeSlices({ Kodak: 97, Foma: 2, Adox: 1 })).toEqual([
      { key: 'Kodak', count: 97, percent: 97 },
      { key: null, count: 3, percent: 3 },
    ]);
  });

  it('keeps the key of a single small slice', () => {
    expect(computeSlices({ Kodak: 99, Adox: 1 }).map(({ key }) => key)).toEqual(['Kodak', 'Adox']);
  });

  it('assigns every entry to a slice', () => {
    const entry = fc.record({
      key: fc.string({ maxLength: 2 }),
      count: fc.integer({ min: 1, max: 999 }),
    });
    const sumCounts = (items: { count: number }[]): number =>
      items.reduce((sum, { count }) => sum + count, 0);

    const property = fc.property(fc.array(entry, { maxLength: 40 }), (entries) => {
      expect(sumCounts(computeBreakdown(entries).slices)).toBe(sumCounts(entries));
    });

    fc.assert(property, { seed: 6 });
  });
});
