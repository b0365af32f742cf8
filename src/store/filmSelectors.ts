import { shouldUseSoon } from '../domain/rolls/expiry';
import { groupRolls } from '../domain/rolls/groupRolls';
import { listRecentStockIds } from '../domain/rolls/purchaseHistory';
import { sortRollGroups } from '../domain/rolls/sortRollGroups';
import { summarizeStock } from '../domain/rolls/summarizeStock';
import { getStock } from '../domain/stocks/stock';
import { rankByFrequency } from '../utils/collections';
import {
  createAppSelector,
  selectExpiryWindow,
  selectPreferences,
  selectRolls,
  selectStocksById,
} from './selectors';

export const selectRollGroups = createAppSelector([selectRolls], groupRolls);

export const selectSortedRollGroups = createAppSelector(
  [selectRollGroups, (state) => selectPreferences(state).rollSortOrder, selectStocksById],
  sortRollGroups,
);

export const selectStockSummary = createAppSelector([selectRolls], summarizeStock);

export const selectUseSoonCount = createAppSelector(
  [selectRolls, selectExpiryWindow],
  (rolls, expiryWindow) => rolls.filter((roll) => shouldUseSoon(roll, expiryWindow)).length,
);

export const selectRecentStocks = createAppSelector(
  [selectRolls, selectStocksById],
  (rolls, stocksById) => listRecentStockIds(rolls).map((stockId) => getStock(stocksById, stockId)),
);

export const selectStorageNotes = createAppSelector([selectRolls], (rolls) =>
  rankByFrequency(rolls.map((roll) => roll.note)),
);

export const selectLabs = createAppSelector([selectRolls], (rolls) =>
  rankByFrequency(rolls.map((roll) => roll.lab)),
);

export const selectInStockGroupsByExpiry = createAppSelector(
  [selectRollGroups, selectStocksById],
  (groups, stocksById) => {
    const inStockGroups = groups.filter((group) => group[0].stage === 'in_stock');
    return sortRollGroups(inStockGroups, 'expiry', stocksById);
  },
);

/** Changes when a roll is added, deleted or changes stage, but not when a reminder is stored. */
export const selectStageCountKey = createAppSelector([selectRolls], (rolls) => {
  const counts = { in_stock: 0, loaded: 0, finished: 0, developed: 0 };
  for (const roll of rolls) counts[roll.stage] += 1;
  return Object.values(counts).join();
});
