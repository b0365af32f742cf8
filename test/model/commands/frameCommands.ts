import { getRecord } from '../../../src/domain/collection';
import { deleteFrame, editFrame, fetchFrames, logFrame } from '../../../src/store/frameThunks';
import type { Command, CommandContext, CommandGenerators } from '../Command';
import { drawId, drawLensId, drawRollId, NOTES } from '../drawValues';
import { findById, hasId, listFrames } from '../Model';
import { isLensOrNull, updateRoll } from '../modelRules';

function drawFrame(context: CommandContext): { rollId: string; frameIndex: number } {
  return {
    rollId: drawId(context, context.records.rolls, ({ frames }) => frames.length > 0),
    frameIndex: context.random.drawItem([0, 0, 1, 2]),
  };
}

function drawLog(context: CommandContext): Command {
  const { records, random, nowInstant } = context;
  const rollId = drawRollId(context, 'loaded');
  const exposure = random.drawItem([undefined, { fNumber: 5.6, exposureSeconds: 1 / 60 }]);
  return {
    thunk: logFrame(rollId, exposure),
    isAllowed: () => {
      const roll = findById(records.rolls, rollId);
      return roll?.stage === 'loaded' && roll.frames.length !== roll.exposures;
    },
    handleSuccess: () => {
      const { frames, lensId } = getRecord(records.rolls, rollId);
      const defaults = frames.at(-1) ?? { fNumber: null, exposureSeconds: null, lensId };
      const frame = { ...defaults, ...exposure, capturedAt: nowInstant, note: '' };
      updateRoll(context, rollId, { frames: [...frames, frame] });
    },
  };
}

function drawEdit(context: CommandContext): Command {
  const { records, random } = context;
  const { rollId, frameIndex } = drawFrame(context);
  const edit = {
    fNumber: random.drawItem([null, 1.4, 16]),
    exposureSeconds: random.drawItem([null, 1 / 8000, 30]),
    lensId: drawLensId(context),
    note: random.drawItem(NOTES),
  };
  return {
    thunk: editFrame(rollId, frameIndex + 1, edit),
    isAllowed: () =>
      findById(records.rolls, rollId)?.frames[frameIndex] !== undefined &&
      isLensOrNull(records, edit.lensId),
    handleSuccess: () => {
      const frames = getRecord(records.rolls, rollId).frames.map((frame, index) =>
        index === frameIndex ? { ...frame, ...edit } : frame,
      );
      updateRoll(context, rollId, { frames });
    },
  };
}

function drawDeletion(context: CommandContext): Command {
  const { records } = context;
  const { rollId, frameIndex } = drawFrame(context);
  return {
    thunk: deleteFrame(rollId, frameIndex + 1),
    isAllowed: () => hasId(records.rolls, rollId),
    handleSuccess: () => {
      const { frames } = getRecord(records.rolls, rollId);
      updateRoll(context, rollId, { frames: frames.filter((_, index) => index !== frameIndex) });
    },
  };
}

function drawFetch(context: CommandContext): Command {
  const { rollId } = drawFrame(context);
  return {
    thunk: fetchFrames(rollId),
    handleSuccess: (frames) => {
      const roll = findById(context.records.rolls, rollId);
      expect(frames).toEqual(roll ? listFrames(roll) : []);
    },
  };
}

export const FRAME_COMMANDS: CommandGenerators = {
  logFrame: { weight: 10, drawCommand: drawLog },
  editFrame: { weight: 4, drawCommand: drawEdit },
  deleteFrame: { weight: 2, drawCommand: drawDeletion },
  fetchFrames: { weight: 1, drawCommand: drawFetch },
};
