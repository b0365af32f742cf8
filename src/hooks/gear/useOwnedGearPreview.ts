import { summarizeGear, type GearSummary } from '../../domain/gear/summarizeGear';
import { useAppSelector } from '../../store/hooks';
import { selectGear } from '../../store/selectors';

/** Summarizes the collection as it will be once a form saves its item, new or `gearId`, as owned. */
export function useOwnedGearPreview(
  gearId: string | undefined,
  purchasePriceCents: number | null,
): GearSummary {
  const otherGear = useAppSelector(selectGear).filter((item) => item.id !== gearId);
  return summarizeGear([
    ...otherGear,
    { status: 'owned', purchasePriceCents, salePriceCents: null },
  ]);
}
