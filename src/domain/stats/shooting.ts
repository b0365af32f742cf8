import type { Roll } from '../rolls/roll';
import { findMonthOfInstant, getRecentMonths } from './monthWindow';

interface ShotCounts {
  rollCount: number;
  sheetCount: number;
}

/** True for a finished or developed roll. */
export function isShotRoll(roll: Roll): roll is Roll & { finishedAt: string } {
  return roll.finishedAt !== null;
}

/** Counts the film finished in the twelve months of the spending chart, sheets apart from rolls. */
export function countRecentlyShot(rolls: readonly Roll[], now: Date): ShotCounts {
  const months = getRecentMonths(now);
  const recentRolls = rolls.filter(
    (roll) => isShotRoll(roll) && findMonthOfInstant(months, roll.finishedAt) !== null,
  );
  const sheetCount = recentRolls.filter((roll) => roll.format === 'sheet').length;
  return { rollCount: recentRolls.length - sheetCount, sheetCount };
}

/**
 * Divides the film and developing cost of shot rolls by their exposures, in whole cents. A roll of
 * unknown price is left out of both terms. Null when no roll remains.
 */
export function computeCostPerFrameCents(rolls: readonly Roll[]): number | null {
  let costCents = 0;
  let frameCount = 0;
  for (const roll of rolls) {
    if (!isShotRoll(roll) || roll.unitPriceCents === null) continue;
    costCents += roll.unitPriceCents + (roll.devCostCents ?? 0);
    frameCount += roll.exposures ?? 0;
  }
  return frameCount === 0 ? null : Math.round(costCents / frameCount);
}
