import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { loadCollection } from '../database/collectionStorage';
import { prepareDatabase } from '../database/prepareDatabase';
import { createDefaultSettings } from '../domain/settings/settings';
import { getCalendarDate } from '../utils/dates';
import { appActivated, calendarSlice } from './calendarSlice';
import { createCollectionReducer } from './collectionSlice';
import { loadPreferences, preferencesSlice } from './preferencesSlice';
import { addReminderListener } from './reminderListener';
import type { AppDispatch, AppStore, RootState, StoreDependencies, StoreServices } from './types';

function createAppStore(
  dependencies: StoreDependencies,
  { collection, preferences }: Omit<RootState, 'calendar'>,
): AppStore {
  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreDependencies>({
    extra: dependencies,
  });
  addReminderListener(listeners.startListening);

  return configureStore({
    reducer: {
      collection: createCollectionReducer(collection),
      preferences: preferencesSlice.reducer,
      calendar: calendarSlice.reducer,
    },
    preloadedState: { preferences },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks traverse every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
}

/** Opens and migrates the database, and loads it into a new store. A failure resets nothing. */
export async function openStore(services: StoreServices): Promise<AppStore> {
  const connection = await services.openDatabase();
  try {
    const database = await prepareDatabase(connection);
    const defaultSettings = createDefaultSettings(services.getDeviceLocale());
    const [collection, preferences] = await Promise.all([
      database.runTransaction((transaction) => loadCollection(transaction, defaultSettings)),
      loadPreferences(services.keyValueStorage),
    ]);
    const store = createAppStore({ database, services }, { collection, preferences });
    store.dispatch(appActivated(getCalendarDate(services.getNow())));
    return store;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
