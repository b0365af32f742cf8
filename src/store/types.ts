import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
  Store,
} from '@reduxjs/toolkit';

import type { Database } from '../database/Database';
import type { Collection } from '../domain/collection';
import type { Preferences } from '../domain/settings/preferences';
import type { AppServices } from '../services/AppServices';

export interface RootState {
  collection: Collection;
  preferences: Preferences;
  calendar: { today: string };
}

/** The services that the store uses. None of them needs React Native. */
export type StoreServices = Pick<
  AppServices,
  'openDatabase' | 'keyValueStorage' | 'getNow' | 'createId' | 'getDeviceLocale' | 'notifications'
>;

export interface StoreDependencies {
  database: Database;
  services: StoreServices;
}

export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  StoreDependencies,
  UnknownAction
>;
export type AppStartListening = TypedStartListening<RootState, AppDispatch, StoreDependencies>;
