import { frameRepository } from '../database/repositories/frameRepository';
import { getRecord, type ChangeSet } from '../domain/collection';
import {
  planGearCreation,
  planGearDeletion,
  planGearUpdate,
  unlinkFrames,
} from '../domain/gear/gearChanges';
import { UNSOLD_FIELDS, type GearFields, type Sale } from '../domain/gear/gearForms';
import { commitChanges } from './commitChanges';
import type { AppThunk } from './types';

/** Resolves to the id of the new item. */
export function addGear(fields: GearFields): AppThunk<string> {
  return async (dispatch, _getState, { services }) => {
    const gearId = services.createId();
    await dispatch(commitChanges((_collection, { now }) => planGearCreation(gearId, fields, now)));
    return gearId;
  };
}

export function editGear(gearId: string, fields: GearFields): AppThunk<ChangeSet> {
  return commitChanges(async (collection, { now, connection }) => {
    const changes = planGearUpdate(collection, gearId, fields, now);
    const wasLens = getRecord(collection.gear, gearId).type === 'lens';
    if (!wasLens || fields.type === 'lens') return changes;
    return {
      ...changes,
      frameLogs: unlinkFrames(await frameRepository.getAll(connection), gearId),
    };
  });
}

export function sellGear(gearId: string, sale: Sale): AppThunk<ChangeSet> {
  return commitChanges((collection, { now }) =>
    planGearUpdate(collection, gearId, { ...sale, status: 'sold' }, now),
  );
}

export function revertGearSale(gearId: string): AppThunk<ChangeSet> {
  return commitChanges((collection, { now }) =>
    planGearUpdate(collection, gearId, UNSOLD_FIELDS, now),
  );
}

export function deleteGear(gearId: string): AppThunk<ChangeSet> {
  return commitChanges((collection) => planGearDeletion(collection, gearId));
}
