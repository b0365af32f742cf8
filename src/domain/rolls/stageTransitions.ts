import { getCalendarDate } from '../../utils/dates';
import { getGearName, isOwnedCamera, type Gear } from '../gear/gear';
import { getUpdateInstant } from '../getUpdateInstant';
import { RuleError } from '../RuleError';
import type { Roll, RollStage } from './roll';
import type { Development } from './rollForms';
import {
  CLEARED_FIELDS_BY_STEP,
  hasReachedStage,
  INSTANT_FIELD_BY_STEP,
  type RollStep,
} from './stageFields';
import { computeStepInstant } from './stepDates';

interface LoadParameters {
  camera: Gear;
  lens: Gear | null;
  exposures: number;
  exposureIndex: number | null;
  date: string;
}

const PREVIOUS_STAGE = { loaded: 'in_stock', finished: 'loaded', developed: 'finished' } as const;

function assertStage(roll: Roll, expectedStage: RollStage): void {
  if (roll.stage !== expectedStage) {
    throw new RuleError(
      'stageChanged',
      `Cannot change roll ${roll.id}: stage is "${roll.stage}", expected "${expectedStage}"`,
    );
  }
}

function getCameraFields(camera: Gear | undefined): Pick<Roll, 'cameraId' | 'cameraName'> {
  if (!camera || !isOwnedCamera(camera)) {
    throw new RuleError('cameraUnavailable', `Gear ${camera?.id} is not an owned camera`);
  }
  return { cameraId: camera.id, cameraName: getGearName(camera) };
}

export function getLensFields(lens: Gear | null): Pick<Roll, 'lensId' | 'lensName'> {
  return { lensId: lens?.id ?? null, lensName: lens ? getGearName(lens) : null };
}

export function markLoaded(roll: Roll, parameters: LoadParameters, now: Date): Roll {
  assertStage(roll, 'in_stock');
  return {
    ...roll,
    ...getCameraFields(parameters.camera),
    ...getLensFields(parameters.lens),
    stage: 'loaded',
    exposures: parameters.exposures,
    exposureIndex: parameters.exposureIndex,
    loadedAt: computeStepInstant(roll, 'loaded', parameters.date, now),
    updatedAt: getUpdateInstant(roll, now),
  };
}

export function markFinished(roll: Roll, now: Date): Roll {
  assertStage(roll, 'loaded');
  return {
    ...roll,
    stage: 'finished',
    finishedAt: computeStepInstant(roll, 'finished', getCalendarDate(now), now),
    updatedAt: getUpdateInstant(roll, now),
  };
}

export function markDeveloped(roll: Roll, development: Development, now: Date): Roll {
  assertStage(roll, 'finished');
  const { date, ...labFields } = development;
  return {
    ...roll,
    ...labFields,
    stage: 'developed',
    developedAt: computeStepInstant(roll, 'developed', date, now),
    updatedAt: getUpdateInstant(roll, now),
  };
}

export function changeCamera(roll: Roll, camera: Gear, now: Date): Roll {
  assertStage(roll, 'loaded');
  return { ...roll, ...getCameraFields(camera), updatedAt: getUpdateInstant(roll, now) };
}

/** Reverts `step`, the roll's current stage. A finished roll returns to `camera`. */
export function revertStep(roll: Roll, step: RollStep, now: Date, camera?: Gear): Roll {
  assertStage(roll, step);
  return {
    ...roll,
    ...CLEARED_FIELDS_BY_STEP[step],
    ...(step === 'finished' && getCameraFields(camera)),
    stage: PREVIOUS_STAGE[step],
    updatedAt: getUpdateInstant(roll, now),
  };
}

export function changeStepDate(roll: Roll, step: RollStep, calendarDate: string, now: Date): Roll {
  if (!hasReachedStage(roll, step)) {
    throw new RuleError('stageChanged', `Roll ${roll.id} has not reached stage "${step}"`);
  }
  return {
    ...roll,
    [INSTANT_FIELD_BY_STEP[step]]: computeStepInstant(roll, step, calendarDate, now),
    updatedAt: getUpdateInstant(roll, now),
  };
}
