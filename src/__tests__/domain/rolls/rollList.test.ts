import fc from 'fast-check';

import { buildGear, buildRoll, buildRollInCamera, NOW, TODAY } from '../../../../test/builders';
import { generateCollection } from '../../../../test/builders/generateCollection';
import { buildRollSections } from '../../../domain/rolls/buildRollSections';
import { getExpiryStatus, getExpiryWindow } from '../../../domain/rolls/expiry';
import {
  filterRollGroups,
  NO_ROLL_FILTERS,
  type RollFilters,
} from '../../../domain/rolls/filterRollGroups';
import { groupRolls } from '../../../domain/rolls/groupRolls';
import type { Roll } from '../../../domain/rolls/roll';
import { sortRollGroups } from '../../../domain/rolls/sortRollGroups';
import { ROLL_SECTION_MODES, ROLL_SORT_ORDERS } from '../../../domain/settings/preferences';
import { catalogStocks } from '../../../domain/stocks/stock';
import { indexById } from '../../../utils/collections';

const stocksById = indexById(catalogStocks);
const expiryWindow = getExpiryWindow(TODAY, 30);

describe('groupRolls', () => {
  it('groups identical in-stock rolls', () => {
    const rolls = [buildRoll(), buildRoll()];

    expect(groupRolls(rolls)).toEqual([rolls]);
  });

  it.each<Partial<Roll>>([
    { stockId: 'kodak-gold-200' },
    { format: '120' },
    { expiry: '2028-01-31' },
    { unitPriceCents: null },
    { purchasedAt: null },
    { note: 'Fridge' },
  ])('separates a roll with %j', (difference) => {
    expect(groupRolls([buildRoll(), buildRoll(difference)])).toHaveLength(2);
  });

  it('never groups used rolls', () => {
    expect(
      groupRolls([buildRoll({ stage: 'finished' }), buildRoll({ stage: 'finished' })]),
    ).toHaveLength(2);
  });
});

describe('sortRollGroups', () => {
  const gold = buildRoll({ stockId: 'kodak-gold-200', createdAt: '2026-12-03T00:00:00.000Z' });
  const delta = buildRoll({
    stockId: 'ilford-delta-3200',
    expiry: '2020-01-31',
    createdAt: '2026-12-02T00:00:00.000Z',
  });
  const velvia = buildRoll({ stockId: 'fujifilm-velvia-50', expiry: '2028-01-31' });

  it.each([
    ['expiry', [delta, velvia, gold]],
    ['newest', [gold, delta, velvia]],
    ['name', [velvia, delta, gold]],
    ['iso', [velvia, gold, delta]],
  ] as const)('sorts by %s', (sortOrder, expectedRolls) => {
    expect(sortRollGroups(groupRolls([delta, gold, velvia]), sortOrder, stocksById).flat()).toEqual(
      expectedRolls,
    );
  });
});

describe('filterRollGroups', () => {
  const expiredSlide = buildRoll({
    stockId: 'fujifilm-velvia-50',
    format: '120',
    expiry: '2020-01-31',
  });
  const freshPortra = buildRoll({ expiry: '2029-01-31', note: 'Top shelf' });
  const loadedTriX = buildRollInCamera(buildGear(), {
    stockId: 'kodak-tri-x-400',
    expiry: '2020-01-31',
  });
  const groups = groupRolls([expiredSlide, freshPortra, loadedTriX]);

  it.each<[Partial<RollFilters>, Roll]>([
    [{ stage: 'loaded' }, loadedTriX],
    [{ formats: ['120'] }, expiredSlide],
    [{ types: ['bw'] }, loadedTriX],
    [{ isUseSoonOnly: true }, expiredSlide],
    [{ query: '炮塔' }, freshPortra],
    [{ query: 'kodak shelf' }, freshPortra],
    [{ query: 'fm2' }, loadedTriX],
  ])('applies %j', (filters, expectedRoll) => {
    expect(
      filterRollGroups(groups, { ...NO_ROLL_FILTERS, ...filters }, stocksById, expiryWindow),
    ).toEqual([[expectedRoll]]);
  });
});

describe('buildRollSections', () => {
  const countByStorage = (rolls: Roll[]) =>
    buildRollSections(groupRolls(rolls), 'storage', stocksById).map(({ key, rollCount }) => [
      key,
      rollCount,
    ]);

  it('merges storage notes that differ in letter case', () => {
    expect(countByStorage([buildRoll({ note: 'Fridge' }), buildRoll({ note: 'fridge' })])).toEqual([
      ['FRIDGE', 2],
    ]);
  });

  it('does not count a used roll under its former storage', () => {
    expect(countByStorage([buildRoll({ note: 'Fridge', stage: 'developed' })])).toEqual([
      ['developed', 1],
    ]);
  });

  it('lists every roll exactly once in every order and section mode', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 1e6 }),
        fc.constantFrom(...ROLL_SORT_ORDERS),
        fc.constantFrom(...ROLL_SECTION_MODES),
        (seed, sortOrder, mode) => {
          const { rolls } = generateCollection({ rollCount: 40, now: NOW, seed });

          const sections = buildRollSections(
            sortRollGroups(groupRolls(rolls), sortOrder, stocksById),
            mode,
            stocksById,
          );

          const listedIds = sections
            .flatMap((section) => section.groups.flat())
            .map((roll) => roll.id);
          expect(listedIds.sort()).toEqual(rolls.map((roll) => roll.id).sort());
        },
      ),
      { seed: 4 },
    );
  });
});

describe('getExpiryStatus', () => {
  it.each([
    ['2026-12-31', 'fresh'],
    ['2027-01-01', 'expiring'],
    ['2027-01-31', 'expiring'],
    ['2027-02-01', 'expired'],
  ])('reports a January expiry on %s as %s', (today, expectedStatus) => {
    expect(getExpiryStatus('2027-01-31', getExpiryWindow(today, 30))).toBe(expectedStatus);
  });
});
