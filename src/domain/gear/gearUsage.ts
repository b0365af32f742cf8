import { compareAscending } from '../../utils/collections';
import { normalizeSearchText } from '../../utils/text';
import type { Roll } from '../rolls/roll';
import type { Gear } from './gear';

export interface GearRolls {
  loadedRolls: Roll[];
  /** Finished and developed rolls, the last finished first. */
  pastRolls: Roll[];
}

/** Keeps the rolls that refer to `gearId` as their camera or their lens. */
export function filterRollsByGear(rolls: readonly Roll[], gearId: string): Roll[] {
  return rolls.filter((roll) => roll.cameraId === gearId || roll.lensId === gearId);
}

export function getGearRolls(rolls: readonly Roll[], gearId: string): GearRolls {
  const linkedRolls = filterRollsByGear(rolls, gearId);
  return {
    loadedRolls: linkedRolls.filter((roll) => roll.stage === 'loaded'),
    pastRolls: linkedRolls
      .filter((roll) => roll.stage !== 'loaded')
      .sort((left, right) => compareAscending(right.finishedAt ?? '', left.finishedAt ?? '')),
  };
}

/** Returns the owned lenses for a camera, or the owned cameras for a lens, with the same mount. */
export function findGearWithSameMount(item: Gear, gear: readonly Gear[]): Gear[] {
  if (item.type === 'accessory' || !item.mount) return [];
  const mount = normalizeSearchText(item.mount);
  const expectedType = item.type === 'camera' ? 'lens' : 'camera';
  return gear.filter(
    (candidate) =>
      candidate.type === expectedType &&
      candidate.status === 'owned' &&
      candidate.mount !== null &&
      normalizeSearchText(candidate.mount) === mount,
  );
}
