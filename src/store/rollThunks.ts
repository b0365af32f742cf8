import { filterByIds, getRecord, type ChangeSet, type Collection } from '../domain/collection';
import { getUpdateInstant } from '../domain/getUpdateInstant';
import { applyRollEdit } from '../domain/rolls/applyRollEdit';
import { createRolls } from '../domain/rolls/createRolls';
import { getLens } from '../domain/rolls/getLens';
import type { Roll } from '../domain/rolls/roll';
import type { Development, LoadRequest, RollEdit, RollPurchase } from '../domain/rolls/rollForms';
import type { RollStep } from '../domain/rolls/stageFields';
import {
  changeCamera,
  changeStepDate,
  markDeveloped,
  markFinished,
  markLoaded,
  revertStep,
} from '../domain/rolls/stageTransitions';
import { RuleError } from '../domain/RuleError';
import { commitChanges } from './commitChanges';
import type { AppThunk } from './types';

/** Replaces each roll of `rollIds` with the result of `updateRoll`, or none of them. */
function updateRolls(
  rollIds: readonly string[],
  updateRoll: (roll: Roll, now: Date, collection: Collection) => Roll,
): AppThunk<ChangeSet> {
  return commitChanges((collection, { now }) => {
    const rolls = filterByIds(collection.rolls, rollIds);
    if (rolls.length < rollIds.length) {
      throw new RuleError('recordMissing', `Found ${rolls.length} of ${rollIds.length} rollIds`);
    }
    return { savedRolls: rolls.map((roll) => updateRoll(roll, now, collection)) };
  });
}

export function addRolls(purchase: RollPurchase): AppThunk<ChangeSet> {
  return commitChanges((collection, context) => ({
    savedRolls: createRolls([purchase], collection, context),
  }));
}

export function editRolls(rollIds: readonly string[], edit: RollEdit): AppThunk<ChangeSet> {
  return updateRolls(rollIds, (roll, now, collection) =>
    applyRollEdit(roll, edit, collection, now),
  );
}

export function setStorageNotes(notesByRollId: ReadonlyMap<string, string>): AppThunk<ChangeSet> {
  return updateRolls([...notesByRollId.keys()], (roll, now) => ({
    ...roll,
    note: notesByRollId.get(roll.id) ?? roll.note,
    updatedAt: getUpdateInstant(roll, now),
  }));
}

export function deleteRolls(rollIds: readonly string[]): AppThunk<ChangeSet> {
  return commitChanges(() => ({ deletedRollIds: rollIds }));
}

export function loadRoll(rollId: string, request: LoadRequest): AppThunk<ChangeSet> {
  return updateRolls([rollId], (roll, now, { gear }) => {
    const camera = getRecord(gear, request.cameraId);
    const lens = getLens(gear, request.lensId);
    return markLoaded(roll, { ...request, camera, lens }, now);
  });
}

export function finishRoll(rollId: string): AppThunk<ChangeSet> {
  return updateRolls([rollId], markFinished);
}

export function developRolls(
  rollIds: readonly string[],
  development: Development,
): AppThunk<ChangeSet> {
  return updateRolls(rollIds, (roll, now) => markDeveloped(roll, development, now));
}

export function undoDevelopment(rollIds: readonly string[]): AppThunk<ChangeSet> {
  return updateRolls(rollIds, (roll, now) => revertStep(roll, 'developed', now));
}

export function moveRoll(rollId: string, cameraId: string): AppThunk<ChangeSet> {
  return updateRolls([rollId], (roll, now, { gear }) =>
    changeCamera(roll, getRecord(gear, cameraId), now),
  );
}

export function setStepDate(
  rollId: string,
  step: RollStep,
  calendarDate: string,
): AppThunk<ChangeSet> {
  return updateRolls([rollId], (roll, now) => changeStepDate(roll, step, calendarDate, now));
}

/**
 * Reverts `step`, and refuses when the roll is no longer at it. A finished roll returns to
 * `cameraId`, by default its own camera. An unloaded roll loses its frames.
 */
export function undoRollStep(
  rollId: string,
  step: RollStep,
  cameraId?: string,
): AppThunk<ChangeSet> {
  return commitChanges(({ rolls, gear }, { now }) => {
    const roll = getRecord(rolls, rollId);
    const camera = gear.find(({ id }) => id === (cameraId ?? roll.cameraId));
    return {
      savedRolls: [revertStep(roll, step, now, camera)],
      frameLogs: step === 'loaded' ? [{ rollId, frames: [] }] : [],
    };
  });
}
