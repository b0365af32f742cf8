import { frameRepository } from '../database/repositories/frameRepository';
import { getRecord } from '../domain/collection';
import type { Frame, FrameEdit, FrameExposure } from '../domain/frames/frame';
import { appendFrame, removeFrame } from '../domain/frames/frameLog';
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
  computeFrames: (frames: Frame[], roll: Roll, now: Date) => Frame[],
): AppThunk<readonly Frame[]> {
  return async (dispatch) => {
    const { frameLogs = [] } = await dispatch(
      commitChanges(async ({ rolls }, { now, connection }) => {
        const roll = getRecord(rolls, rollId);
        const frames = await frameRepository.getByRoll(connection, rollId);
        return {
          savedRolls: [{ ...roll, updatedAt: now.toISOString() }],
          frameLogs: [{ rollId, frames: computeFrames(frames, roll, now) }],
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
  return updateFrames(rollId, (frames) =>
    frames.map((frame) => (frame.frameNumber === frameNumber ? { ...frame, ...edit } : frame)),
  );
}

export function deleteFrame(rollId: string, frameNumber: number): AppThunk<readonly Frame[]> {
  return updateFrames(rollId, (frames) => removeFrame(frames, frameNumber));
}
