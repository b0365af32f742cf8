import { createAction, type Reducer } from '@reduxjs/toolkit';

import { applyChangeSet } from '../domain/applyChangeSet';
import type { ChangeSet, Collection } from '../domain/collection';

/** Dispatched by `commitChanges` only, after the database has committed the change. */
export const changesCommitted = createAction<ChangeSet>('collection/changesCommitted');

/** A plain reducer: `createSlice` would make Immer traverse and freeze every record. */
export function createCollectionReducer(initialCollection: Collection): Reducer<Collection> {
  return (collection = initialCollection, action) =>
    changesCommitted.match(action) ? applyChangeSet(collection, action.payload) : collection;
}
