import { frameRepository } from '../database/repositories/frameRepository';
import { getRecord, type Collection } from '../domain/collection';
import type { Frame, FrameEdit, FrameExposure } from '../domain/frames/frame';
import { appendFrame, applyFrameEdit, removeFrame } from '../domain/frames/frameLog';
import { getUpdateInstant } from '../domain/getUpdateInstant';
import type { Roll } from '../domain/rolls/roll';
import { commitChanges } from './commitChanges';
import type { AppThunk } from './types';

export function fetchFrames(rollId: string): AppThunk<Frame[]> {
  return (_dispatch, _getState, { database }) =>
    database.runTransaction((connection) => frameRepository.getByRoll(connection, rollId));
}

/** Replaces the frames of a roll, updates its `updatedAt`, and resolves to the new frames. */
function updateFrames(
  rollId: string,
  computeFrames: (frames: Frame[], roll: Roll, now: Date, collection: Collection) => Frame[],
): AppThunk<readonly Frame[]> {
  return async (dispatch) => {
    const { frameLogs = [] } = await dispatch(
      commitChanges(async (collection, { now, connection }) => {
        const roll = getRecord(collection.rolls, rollId);
        const frames = await frameRepository.getByRoll(connection, rollId);
        return {
          savedRolls: [{ ...roll, updatedAt: getUpdateInstant(roll, now) }],
          frameLogs: [{ rollId, frames: computeFrames(frames, roll, now, collection) }],
        };
      }),
    );
    return frameLogs.flatMap((frameLog) => frameLog.frames);
  };
}

export function logFrame(rollId: string, exposure?: FrameExposure): AppThunk<readonly Frame[]> {
  return updateFrames(rollId, (frames, roll, now) => appendFrame(roll, frames, now, exposure));
}

export function editFrame(
  rollId: string,
  frameNumber: number,
  edit: FrameEdit,
): AppThunk<readonly Frame[]> {
  return updateFrames(rollId, (frames, _roll, _now, { gear }) =>
    applyFrameEdit(frames, frameNumber, edit, gear),
  );
}

export function deleteFrame(rollId: string, frameNumber: number): AppThunk<readonly Frame[]> {
  return updateFrames(rollId, (frames) => removeFrame(frames, frameNumber));
}
