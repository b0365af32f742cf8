import fc from 'fast-check';

import { buildGear, buildRoll, buildRollInCamera, NOW, TODAY } from '../../../../test/builders';
import type { Roll } from '../../../domain/rolls/roll';
import { findStageViolation, type RollStep } from '../../../domain/rolls/stageFields';
import {
  changeStepDate,
  markDeveloped,
  markFinished,
  markLoaded,
  revertStep,
} from '../../../domain/rolls/stageTransitions';
import { getCalendarDate } from '../../../utils/dates';

const camera = buildGear();
const lens = buildGear({ type: 'lens', name: '50mm f/1.4' });
const loading = { camera, lens, exposures: 36, exposureIndex: 800, date: TODAY };
const development = { lab: 'Corner lab', devCostCents: 3000, devNote: 'Push', date: TODAY };

function advanceStage(roll: Roll, now: Date) {
  const date = getCalendarDate(now);
  if (roll.stage === 'in_stock') return markLoaded(roll, { ...loading, date }, now);
  if (roll.stage === 'loaded') return markFinished(roll, now);
  return markDeveloped(roll, { ...development, date }, now);
}

describe('stage transitions', () => {
  it('stores the names of the camera and the lens on loading', () => {
    expect(markLoaded(buildRoll(), loading, NOW)).toMatchObject({
      cameraName: 'Nikon FM2',
      lensName: 'Nikon 50mm f/1.4',
    });
  });

  it.each([
    ['a sold camera', buildGear({ status: 'sold' })],
    ['a lens', lens],
  ])('refuses to load into %s', (_description, gear) => {
    expect(() => markLoaded(buildRoll(), { ...loading, camera: gear }, NOW)).toThrow(
      'not an owned camera',
    );
  });

  it('refuses to skip a stage', () => {
    expect(() => markFinished(buildRoll(), NOW)).toThrow('expected "loaded"');
  });

  it('refuses to return a finished roll to a sold camera', () => {
    const roll = buildRollInCamera(camera, { stage: 'finished' });

    expect(() => revertStep(roll, 'finished', NOW, { ...camera, status: 'sold' })).toThrow(
      'not an owned camera',
    );
  });

  it.each([
    buildRoll(),
    buildRollInCamera(camera),
    buildRollInCamera(camera, { stage: 'finished' }),
  ])('restores a $stage roll when its next step is reverted', (roll) => {
    const advancedRoll = advanceStage(roll, NOW);

    const revertedRoll = revertStep(advancedRoll, advancedRoll.stage as RollStep, NOW, camera);

    expect(revertedRoll).toEqual({ ...roll, updatedAt: NOW.toISOString() });
  });

  it('keeps the stage rules through any steps, even when the clock moves backward', () => {
    const stepArbitrary = fc.record({
      isForward: fc.boolean(),
      now: fc.date({ min: new Date(2026, 0, 1), max: new Date(2028, 0, 1), noInvalidDate: true }),
    });

    fc.assert(
      fc.property(fc.array(stepArbitrary, { minLength: 1 }), (steps) => {
        let roll = buildRoll();
        for (const { isForward, now } of steps) {
          if (isForward && roll.stage !== 'developed') roll = advanceStage(roll, now);
          else if (roll.stage !== 'in_stock') roll = revertStep(roll, roll.stage, now, camera);
          expect(findStageViolation(roll)).toBeNull();
        }
      }),
      { seed: 3 },
    );
  });
});

describe('step dates', () => {
  // Bought on 12 November; loaded on 1, finished on 10 and developed on 20 December.
  const roll = buildRoll({ stage: 'developed' });

  it('dates a step of today at the current instant', () => {
    expect(changeStepDate(roll, 'developed', TODAY, NOW).developedAt).toBe(NOW.toISOString());
  });

  it('backdates a step to local noon', () => {
    expect(changeStepDate(roll, 'finished', '2026-12-05', NOW).finishedAt).toBe(
      new Date(2026, 11, 5, 12).toISOString(),
    );
  });

  it.each([
    ['before the purchase', 'loaded', '2026-11-11'],
    ['before the previous step', 'finished', '2026-11-30'],
    ['after the next step', 'finished', '2026-12-21'],
    ['in the future', 'developed', '2027-01-10'],
  ] as const)('refuses a date %s', (_description, step, date) => {
    expect(() => changeStepDate(roll, step, date, NOW)).toThrow('is outside');
  });

  it('keeps a step after a previous step of the same evening', () => {
    const loadedAt = new Date(2026, 11, 1, 20).toISOString();

    expect(changeStepDate({ ...roll, loadedAt }, 'finished', '2026-12-01', NOW).finishedAt).toBe(
      loadedAt,
    );
  });
});
