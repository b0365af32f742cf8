import { groupBy } from '../../utils/collections';
import { getRecord, type ChangeSet, type Collection } from '../collection';
import type { Frame } from '../frames/frame';
import { getUpdateInstant } from '../getUpdateInstant';
import type { Roll } from '../rolls/roll';
import { RuleError } from '../RuleError';
import { findGearViolation, getGearName, isOwnedCamera, type Gear } from './gear';
import type { GearFields } from './gearForms';
import { filterRollsByGear } from './gearUsage';

type GearRecords = Pick<Collection, 'gear' | 'rolls'>;

function assertConsistentFields(gear: Gear): void {
  const field = findGearViolation(gear);
  if (field !== null) {
    throw new Error(
      `Cannot save gear ${gear.id}: ${field} ${gear[field]} contradicts another field`,
    );
  }
}

function assertNoLoadedRoll(gearId: string, rolls: readonly Roll[]): void {
  const loadedRoll = rolls.find((roll) => roll.cameraId === gearId && roll.stage === 'loaded');
  if (loadedRoll) {
    throw new RuleError('cameraHoldsRoll', `Camera ${gearId} holds roll ${loadedRoll.id}`);
  }
}

// `unlinkRoll` and `renameGearInRoll` keep the roll's `updatedAt`. A backup merge takes the later
// copy of each roll, and a change to gear must not outrank an edit of the roll itself.

function unlinkRoll(roll: Roll, gearId: string): Roll {
  return {
    ...roll,
    ...(roll.cameraId === gearId && { cameraId: null }),
    ...(roll.lensId === gearId && { lensId: null }),
  };
}

function renameGearInRoll(roll: Roll, gearId: string, name: string): Roll {
  return {
    ...roll,
    ...(roll.cameraId === gearId && { cameraName: name }),
    ...(roll.lensId === gearId && { lensName: name }),
  };
}

/** Returns the rolls that change when `previousGear` becomes `gear`. */
function updateLinkedRolls(rolls: readonly Roll[], previousGear: Gear, gear: Gear): Roll[] {
  const linkedRolls = filterRollsByGear(rolls, gear.id);
  if (gear.type !== previousGear.type) return linkedRolls.map((roll) => unlinkRoll(roll, gear.id));

  const name = getGearName(gear);
  if (name === getGearName(previousGear)) return [];
  return linkedRolls.map((roll) => renameGearInRoll(roll, gear.id, name));
}

export function planGearCreation(gearId: string, fields: GearFields, now: Date): ChangeSet {
  const createdAt = now.toISOString();
  const gear = { id: gearId, ...fields, createdAt, updatedAt: createdAt };
  assertConsistentFields(gear);
  return { savedGear: [gear] };
}

/** Every edit, sale and reversal of a sale passes through this function and its rules. */
export function planGearUpdate(
  records: GearRecords,
  gearId: string,
  fields: Partial<GearFields>,
  now: Date,
): ChangeSet {
  const previousGear = getRecord(records.gear, gearId);
  const gear = { ...previousGear, ...fields, updatedAt: getUpdateInstant(previousGear, now) };
  if (!isOwnedCamera(gear)) assertNoLoadedRoll(gearId, records.rolls);
  assertConsistentFields(gear);
  return { savedGear: [gear], savedRolls: updateLinkedRolls(records.rolls, previousGear, gear) };
}

/** The rolls keep `cameraName` and `lensName`. A foreign key clears the `lensId` of frames. */
export function planGearDeletion({ rolls }: GearRecords, gearId: string): ChangeSet {
  assertNoLoadedRoll(gearId, rolls);
  return {
    deletedGearIds: [gearId],
    savedRolls: filterRollsByGear(rolls, gearId).map((roll) => unlinkRoll(roll, gearId)),
  };
}

/** Returns the complete log of each roll that has a frame with `lensId`, with that id cleared. */
export function unlinkFrames(frames: readonly Frame[], lensId: string): ChangeSet['frameLogs'] {
  const hasLens = (frame: Frame): boolean => frame.lensId === lensId;
  return [...groupBy(frames, (frame) => frame.rollId)]
    .filter(([, rollFrames]) => rollFrames.some(hasLens))
    .map(([rollId, rollFrames]) => ({
      rollId,
      frames: rollFrames.map((frame) => (hasLens(frame) ? { ...frame, lensId: null } : frame)),
    }));
}
