import type { Gear } from './gear';
import { computeRecoveryPercent, type GearPrices } from './resale';

export interface GearSummary {
  ownedCount: number;
  ownedCostCents: number;
  soldCount: number;
  soldCostCents: number;
  recoveredCents: number;
  /** The part of `recoveredCents` that comes from gear of known cost. */
  recoveredOfKnownCostCents: number;
  /** `recoveredOfKnownCostCents` over `soldCostCents`; null when that cost is 0. */
  recoveryPercent: number | null;
}

/** An unknown price adds 0. */
export function summarizeGear(gear: readonly (GearPrices & Pick<Gear, 'status'>)[]): GearSummary {
  const sums = {
    ownedCount: 0,
    ownedCostCents: 0,
    soldCount: 0,
    soldCostCents: 0,
    recoveredCents: 0,
    recoveredOfKnownCostCents: 0,
  };
  for (const { status, purchasePriceCents, salePriceCents } of gear) {
    if (status === 'owned') {
      sums.ownedCount += 1;
      sums.ownedCostCents += purchasePriceCents ?? 0;
    } else {
      sums.soldCount += 1;
      sums.soldCostCents += purchasePriceCents ?? 0;
      sums.recoveredCents += salePriceCents ?? 0;
      if (purchasePriceCents !== null) sums.recoveredOfKnownCostCents += salePriceCents ?? 0;
    }
  }
  const recoveryPercent = computeRecoveryPercent({
    purchasePriceCents: sums.soldCostCents,
    salePriceCents: sums.recoveredOfKnownCostCents,
  });
  return { ...sums, recoveryPercent };
}
