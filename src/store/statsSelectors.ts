import { parseISO } from 'date-fns/parseISO';

import { computeTotals } from '../domain/stats/computeTotals';
import { computeFilmInventory, computeGearInventory } from '../domain/stats/inventory';
import { computeMonthlySpending } from '../domain/stats/monthlySpending';
import {
  findLongestOwnedGear,
  findMostExpensiveGear,
  findMostShotStock,
} from '../domain/stats/records';
import { computeCostPerFrameCents, countRecentlyShot } from '../domain/stats/shooting';
import {
  createAppSelector,
  selectGear,
  selectRolls,
  selectStocksById,
  selectToday,
} from './selectors';
import type { RootState } from './types';

const selectStartOfToday = createAppSelector([selectToday], (today) => parseISO(today));

export const selectHasStats = (state: RootState): boolean =>
  selectRolls(state).length > 0 || selectGear(state).length > 0;

export const selectTotals = createAppSelector([selectRolls, selectGear], computeTotals);

export const selectMonthlySpending = createAppSelector(
  [selectRolls, selectGear, selectStartOfToday],
  computeMonthlySpending,
);

export const selectFilmInventory = createAppSelector(
  [selectRolls, selectStocksById],
  computeFilmInventory,
);

export const selectGearInventory = createAppSelector([selectGear], computeGearInventory);

export const selectGearRecords = createAppSelector([selectGear, selectToday], (gear, today) => ({
  mostExpensive: findMostExpensiveGear(gear),
  longestOwned: findLongestOwnedGear(gear, today),
}));

export const selectMostShotStock = createAppSelector(
  [selectRolls, selectStocksById],
  findMostShotStock,
);

export const selectShootingStats = createAppSelector(
  [selectRolls, selectStartOfToday],
  (rolls, now) => ({
    ...countRecentlyShot(rolls, now),
    costPerFrameCents: computeCostPerFrameCents(rolls),
  }),
);
