import { groupBy } from '../../utils/collections';
import { memoizeByIdentity } from '../../utils/memoizeByIdentity';
import type { Roll } from './roll';

/** The rolls of one card: identical in-stock rolls, or one used roll. The first represents it. */
export type RollGroup = readonly [Roll, ...Roll[]];

type GroupFields = Pick<
  Roll,
  'stockId' | 'format' | 'expiry' | 'unitPriceCents' | 'purchasedAt' | 'note'
>;

/** In-stock rolls with equal keys are identical. */
export function getRollGroupKey(roll: GroupFields): string {
  const { stockId, format, expiry, unitPriceCents, purchasedAt, note } = roll;
  return `${stockId}|${format}|${expiry}|${unitPriceCents}|${purchasedAt}|${note}`;
}

const getCachedGroupKey = memoizeByIdentity(getRollGroupKey);

export function groupRolls(rolls: readonly Roll[]): RollGroup[] {
  const inStockRolls = rolls.filter((roll) => roll.stage === 'in_stock');
  const usedRolls = rolls.filter((roll) => roll.stage !== 'in_stock');
  return usedRolls
    .map((roll): RollGroup => [roll])
    .concat([...groupBy(inStockRolls, getCachedGroupKey).values()]);
}

/** Returns `roll`, followed by the other rolls of its card. */
export function findRollGroup(rolls: readonly Roll[], roll: Roll): RollGroup {
  if (roll.stage !== 'in_stock') return [roll];
  const key = getRollGroupKey(roll);
  const identicalRolls = rolls.filter(
    (other) =>
      other.stockId === roll.stockId &&
      other.stage === 'in_stock' &&
      other.id !== roll.id &&
      getRollGroupKey(other) === key,
  );
  return [roll, ...identicalRolls];
}
