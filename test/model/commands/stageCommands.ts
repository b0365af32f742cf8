import { ROLL_STEPS } from '../../../src/domain/rolls/stageFields';
import {
  developRolls,
  finishRoll,
  loadRoll,
  moveRoll,
  setStepDate,
  undoDevelopment,
  undoRollStep,
} from '../../../src/store/rollThunks';
import type { Command, CommandContext, CommandGenerators } from '../Command';
import {
  drawGearId,
  drawLensId,
  drawRollId,
  drawRollIds,
  drawStepDate,
  NAMES,
  PRICES,
} from '../drawValues';
import { findStepInstant } from '../findStepInstant';
import { findById } from '../Model';
import {
  canHoldRoll,
  isAtStage,
  isLensOrNull,
  UNDEVELOPED_FIELDS,
  UNLOADED_FIELDS,
  updateRoll,
} from '../modelRules';

function drawLoad(context: CommandContext): Command {
  const { records, random } = context;
  const rollId = drawRollId(context, 'in_stock');
  const date = drawStepDate(context);
  const fields = {
    cameraId: drawGearId(context, 'camera'),
    lensId: drawLensId(context),
    exposures: random.drawItem([2, 36, 72]),
    exposureIndex: random.drawItem([null, 800]),
  };
  const findInstant = (): string | null => findStepInstant(context, rollId, 'loaded', date);
  return {
    thunk: loadRoll(rollId, { ...fields, date }),
    isAllowed: () =>
      isAtStage(records, rollId, 'in_stock') &&
      canHoldRoll(findById(records.gear, fields.cameraId)) &&
      isLensOrNull(records, fields.lensId) &&
      findInstant() !== null,
    handleSuccess: () =>
      updateRoll(context, rollId, { ...fields, stage: 'loaded', loadedAt: findInstant() }),
  };
}

function drawMove(context: CommandContext): Command {
  const { records } = context;
  const rollId = drawRollId(context, 'loaded');
  const cameraId = drawGearId(context, 'camera');
  return {
    thunk: moveRoll(rollId, cameraId),
    isAllowed: () =>
      isAtStage(records, rollId, 'loaded') && canHoldRoll(findById(records.gear, cameraId)),
    handleSuccess: () => updateRoll(context, rollId, { cameraId }),
  };
}

function drawFinish(context: CommandContext): Command {
  const rollId = drawRollId(context, 'loaded');
  return {
    thunk: finishRoll(rollId),
    isAllowed: () => isAtStage(context.records, rollId, 'loaded'),
    handleSuccess: () =>
      updateRoll(context, rollId, { stage: 'finished', finishedAt: context.nowInstant }),
  };
}

function drawDevelopment(context: CommandContext): Command {
  const { records, random } = context;
  const rollIds = drawRollIds(context, 'finished');
  const date = drawStepDate(context);
  const fields = {
    lab: random.drawItem(NAMES),
    devCostCents: random.drawItem(PRICES),
    devNote: '+1',
  };
  const findInstant = (id: string): string | null =>
    findStepInstant(context, id, 'developed', date);
  return {
    thunk: developRolls(rollIds, { ...fields, date }),
    isAllowed: () =>
      rollIds.every((id) => isAtStage(records, id, 'finished') && findInstant(id) !== null),
    handleSuccess: () => {
      for (const id of rollIds) {
        updateRoll(context, id, { ...fields, stage: 'developed', developedAt: findInstant(id) });
      }
    },
  };
}

function drawDateChange(context: CommandContext): Command {
  const step = context.random.drawItem(ROLL_STEPS);
  const rollId = drawRollId(context, context.random.drawItem([step, 'developed'] as const));
  const date = drawStepDate(context);
  const field = `${step}At` as const;
  const findInstant = (): string | null => findStepInstant(context, rollId, step, date);
  return {
    thunk: setStepDate(rollId, step, date),
    isAllowed: () => Boolean(findById(context.records.rolls, rollId)?.[field] && findInstant()),
    handleSuccess: () => updateRoll(context, rollId, { [field]: findInstant() }),
  };
}

function drawLoadUndo(context: CommandContext): Command {
  const rollId = drawRollId(context, 'loaded');
  return {
    thunk: undoRollStep(rollId, 'loaded'),
    isAllowed: () => isAtStage(context.records, rollId, 'loaded'),
    handleSuccess: () =>
      updateRoll(context, rollId, { ...UNLOADED_FIELDS, stage: 'in_stock', frames: [] }),
  };
}

function drawFinishUndo(context: CommandContext): Command {
  const { records, random } = context;
  const rollId = drawRollId(context, 'finished');
  const chosenCameraId = random.drawItem([undefined, drawGearId(context, 'camera')]);
  const findCameraId = (): string | null =>
    chosenCameraId ?? findById(records.rolls, rollId)?.cameraId ?? null;
  return {
    thunk: undoRollStep(rollId, 'finished', chosenCameraId),
    isAllowed: () =>
      isAtStage(records, rollId, 'finished') && canHoldRoll(findById(records.gear, findCameraId())),
    handleSuccess: () =>
      updateRoll(context, rollId, { stage: 'loaded', finishedAt: null, cameraId: findCameraId() }),
  };
}

function drawDevelopmentUndo(context: CommandContext): Command {
  const rollIds = drawRollIds(context, 'developed');
  return {
    thunk: undoDevelopment(rollIds),
    isAllowed: () => rollIds.every((id) => isAtStage(context.records, id, 'developed')),
    handleSuccess: () =>
      rollIds.forEach((id) =>
        updateRoll(context, id, { ...UNDEVELOPED_FIELDS, stage: 'finished' }),
      ),
  };
}

function drawSingleDevelopmentUndo(context: CommandContext): Command {
  const rollId = drawRollId(context, 'developed');
  return {
    thunk: undoRollStep(rollId, 'developed'),
    isAllowed: () => isAtStage(context.records, rollId, 'developed'),
    handleSuccess: () => updateRoll(context, rollId, { ...UNDEVELOPED_FIELDS, stage: 'finished' }),
  };
}

export const STAGE_COMMANDS: CommandGenerators = {
  loadRoll: { weight: 12, drawCommand: drawLoad },
  moveRoll: { weight: 2, drawCommand: drawMove },
  finishRoll: { weight: 6, drawCommand: drawFinish },
  developRolls: { weight: 5, drawCommand: drawDevelopment },
  setStepDate: { weight: 3, drawCommand: drawDateChange },
  'undoRollStep:loaded': { weight: 2, drawCommand: drawLoadUndo },
  'undoRollStep:finished': { weight: 2, drawCommand: drawFinishUndo },
  'undoRollStep:developed': { weight: 2, drawCommand: drawSingleDevelopmentUndo },
  undoDevelopment: { weight: 2, drawCommand: drawDevelopmentUndo },
};
