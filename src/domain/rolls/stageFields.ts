import { ROLL_STAGES, type Roll, type RollStage } from './roll';

/** A stage that a roll reaches by a dated step. */
export type RollStep = Exclude<RollStage, 'in_stock'>;
export const ROLL_STEPS = ['loaded', 'finished', 'developed'] as const;

export const INSTANT_FIELD_BY_STEP = {
  loaded: 'loadedAt',
  finished: 'finishedAt',
  developed: 'developedAt',
} as const;

/** The fields that each step sets, with their values before that step. */
export const CLEARED_FIELDS_BY_STEP = {
  loaded: {
    cameraId: null,
    cameraName: null,
    lensId: null,
    lensName: null,
    exposures: null,
    exposureIndex: null,
    loadedAt: null,
  },
  finished: { finishedAt: null },
  developed: { developedAt: null, lab: null, devCostCents: null, devNote: null },
} as const;

type StagedRoll = Omit<Roll, 'notifId' | 'reminderAt'>;

export function hasReachedStage(roll: Pick<Roll, 'stage'>, stage: RollStage): boolean {
  return ROLL_STAGES.indexOf(roll.stage) >= ROLL_STAGES.indexOf(stage);
}

/** Returns the name of the first field that contradicts the stage of `roll`, or null. */
export function findStageViolation(roll: StagedRoll): keyof StagedRoll | null {
  if (roll.stage === 'loaded' && roll.cameraId === null) return 'cameraId';
  if (roll.stage !== 'in_stock' && roll.exposures === null) return 'exposures';

  let previousInstant = '';
  for (const step of ROLL_STEPS) {
    if (hasReachedStage(roll, step)) {
      const instant = roll[INSTANT_FIELD_BY_STEP[step]];
      if (instant === null || instant < previousInstant) return INSTANT_FIELD_BY_STEP[step];
      previousInstant = instant;
    } else {
      const stepFields = Object.keys(CLEARED_FIELDS_BY_STEP[step]) as (keyof StagedRoll)[];
      const prematureField = stepFields.find((field) => roll[field] !== null);
      if (prematureField) return prematureField;
    }
  }
  return null;
}
