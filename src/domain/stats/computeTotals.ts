import type { Gear } from '../gear/gear';
import { summarizeGear } from '../gear/summarizeGear';
import type { Roll } from '../rolls/roll';
import { summarizeStock } from '../rolls/summarizeStock';

interface Totals {
  /** Film at every stage, developing, and gear whether owned or sold. */
  spentCents: number;
  recoveredCents: number;
  inStockValueCents: number;
  recoveryPercent: number | null;
}

/** An unknown price adds 0. */
export function computeTotals(rolls: readonly Roll[], gear: readonly Gear[]): Totals {
  const { ownedCostCents, soldCostCents, recoveredCents, recoveryPercent } = summarizeGear(gear);
  const rollCostCents = rolls.reduce(
    (sum, roll) => sum + (roll.unitPriceCents ?? 0) + (roll.devCostCents ?? 0),
    0,
  );
  return {
    spentCents: rollCostCents + ownedCostCents + soldCostCents,
    recoveredCents,
    inStockValueCents: summarizeStock(rolls).valueCents,
    recoveryPercent,
  };
}
