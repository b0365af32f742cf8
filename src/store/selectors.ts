import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

import type { Gear } from '../domain/gear/gear';
import { getExpiryWindow } from '../domain/rolls/expiry';
import type { Roll } from '../domain/rolls/roll';
import type { Preferences } from '../domain/settings/preferences';
import type { Settings } from '../domain/settings/settings';
import type { CustomStock } from '../domain/stocks/customStock';
import {
  catalogStocks,
  convertCustomStock,
  getStock,
  type Stock,
  type StocksById,
} from '../domain/stocks/stock';
import { indexById } from '../utils/collections';
import type { RootState } from './types';

/** Creates a selector that keeps only its latest result, so that old collections are released. */
export const createAppSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
}).withTypes<RootState>();

export const selectRolls = (state: RootState): readonly Roll[] => state.collection.rolls;
export const selectGear = (state: RootState): readonly Gear[] => state.collection.gear;
export const selectCustomStocks = (state: RootState): readonly CustomStock[] =>
  state.collection.customStocks;
export const selectSettings = (state: RootState): Settings => state.collection.settings;
export const selectPreferences = (state: RootState): Preferences => state.preferences;
export const selectToday = (state: RootState): string => state.calendar.today;

export const selectRollById = (state: RootState, rollId?: string | null): Roll | undefined =>
  selectRolls(state).find((roll) => roll.id === rollId);

export const selectGearById = (state: RootState, gearId?: string | null): Gear | undefined =>
  selectGear(state).find((gear) => gear.id === gearId);

export const selectFrameCount = (state: RootState, rollId: string): number =>
  state.collection.frameCounts[rollId] ?? 0;

export const selectStocks = createAppSelector([selectCustomStocks], (customStocks): Stock[] => [
  ...customStocks.map(convertCustomStock),
  ...catalogStocks,
]);

export const selectStocksById = createAppSelector([selectStocks], (stocks): StocksById =>
  indexById(stocks),
);

export const selectStock = (state: RootState, stockId: string): Stock =>
  getStock(selectStocksById(state), stockId);

export const selectLoadedRolls = createAppSelector([selectRolls], (rolls) =>
  rolls.filter((roll) => roll.stage === 'loaded'),
);

export const selectExpiryWindow = createAppSelector(
  [selectToday, (state) => selectSettings(state).reminderDays],
  getExpiryWindow,
);
