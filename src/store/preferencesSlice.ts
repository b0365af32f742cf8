import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { preferencesSchema, type Preferences } from '../domain/settings/preferences';
import type { KeyValueStorage } from '../services/AppServices';
import type { AppThunk } from './types';

const STORAGE_KEY = 'preferences';
const DEFAULT_PREFERENCES = preferencesSchema.parse({});

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

/** Unreadable preferences take their defaults; they must not keep the collection from opening. */
export async function loadPreferences(storage: KeyValueStorage): Promise<Preferences> {
  try {
    return preferencesSchema.parse(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}'));
  } catch {
    return DEFAULT_PREFERENCES;
  }
}

/** Applies `changes` at once, then stores them. */
export function updatePreferences(changes: Partial<Preferences>): AppThunk {
  return async (dispatch, getState, { services }) => {
    dispatch(preferencesSlice.actions.preferencesChanged(changes));
    await services.keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(getState().preferences));
  };
}
