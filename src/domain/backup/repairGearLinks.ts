import { groupBy, indexById } from '../../utils/collections';
import type { ChangeSet, Collection } from '../collection';
import type { Frame } from '../frames/frame';
import { getGearName, type Gear } from '../gear/gear';
import type { Roll } from '../rolls/roll';

type NamesById = ReadonlyMap<string | null, string>;
type FrameLogs = NonNullable<ChangeSet['frameLogs']>;

function indexNames(gear: readonly Gear[], type: Gear['type']): NamesById {
  const items = gear.filter((item) => item.type === type);
  return new Map(items.map((item) => [item.id, getGearName(item)]));
}

function isStaleLink(id: string | null, name: string | null, names: NamesById): boolean {
  return id !== null && names.get(id) !== name;
}

function repairRolls(rolls: readonly Roll[], cameras: NamesById, lenses: NamesById): Roll[] {
  return rolls
    .filter(
      (roll) =>
        isStaleLink(roll.cameraId, roll.cameraName, cameras) ||
        isStaleLink(roll.lensId, roll.lensName, lenses),
    )
    .map((roll) => ({
      ...roll,
      cameraId: cameras.has(roll.cameraId) ? roll.cameraId : null,
      cameraName: cameras.get(roll.cameraId) ?? roll.cameraName,
      lensId: lenses.has(roll.lensId) ? roll.lensId : null,
      lensName: lenses.get(roll.lensId) ?? roll.lensName,
    }));
}

/** Returns `importedLogs`, and each other log of `localFrames` that needs a repair. */
function repairFrameLogs(
  importedLogs: FrameLogs,
  localFrames: readonly Frame[],
  lenses: NamesById,
): FrameLogs {
  const hasStaleLens = ({ lensId }: Frame): boolean => lensId !== null && !lenses.has(lensId);
  const localLogs = [...groupBy(localFrames, (frame) => frame.rollId)];
  const framesByRollId = new Map<string, readonly Frame[]>(
    localLogs.filter(([, frames]) => frames.some(hasStaleLens)),
  );
  for (const { rollId, frames } of importedLogs) framesByRollId.set(rollId, frames);

  return [...framesByRollId].map(([rollId, frames]) => ({
    rollId,
    frames: frames.map((frame) => (hasStaleLens(frame) ? { ...frame, lensId: null } : frame)),
  }));
}

/**
 * A merge can take a roll from one side, and its gear from the other with a new name or type. This
 * extends `changes` with what that gear edit would have done to the roll and its frames.
 */
export function repairGearLinks(
  changes: ChangeSet,
  mergedCollection: Collection,
  localFrames: readonly Frame[],
): ChangeSet {
  const { savedRolls = [], frameLogs = [] } = changes;
  const cameras = indexNames(mergedCollection.gear, 'camera');
  const lenses = indexNames(mergedCollection.gear, 'lens');
  const repairedRolls = repairRolls(mergedCollection.rolls, cameras, lenses);
  return {
    ...changes,
    savedRolls: [...indexById([...savedRolls, ...repairedRolls]).values()],
    frameLogs: repairFrameLogs(frameLogs, localFrames, lenses),
  };
}
