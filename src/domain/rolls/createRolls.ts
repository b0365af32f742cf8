import type { ChangeContext, Collection } from '../collection';
import { MAX_ROLL_COUNT } from '../limits';
import { RuleError } from '../RuleError';
import { getStockSource } from '../stocks/stock';
import type { Roll } from './roll';
import type { RollPurchase } from './rollForms';
import { CLEARED_FIELDS_BY_STEP } from './stageFields';

function assertRollCountWithinLimit(rollCount: number): void {
  if (rollCount > MAX_ROLL_COUNT) {
    throw new RuleError('tooManyRolls', `rollCount is ${rollCount}, limit is ${MAX_ROLL_COUNT}`);
  }
}

/** Creates one in-stock roll per unit of `purchases`, to be added to `collection`. */
export function createRolls(
  purchases: readonly RollPurchase[],
  collection: Pick<Collection, 'rolls' | 'customStocks' | 'settings'>,
  { now, createId }: ChangeContext,
): Roll[] {
  const addedCount = purchases.reduce((sum, purchase) => sum + purchase.quantity, 0);
  assertRollCountWithinLimit(collection.rolls.length + addedCount);

  const createdAt = now.toISOString();
  return purchases.flatMap((purchase) => {
    const fields: Omit<Roll, 'id'> = {
      stockId: purchase.stockId,
      stockSource: getStockSource(purchase.stockId, collection.customStocks),
      format: purchase.format,
      unitPriceCents: purchase.unitPriceCents,
      currency: collection.settings.currency,
      purchasedAt: purchase.purchasedAt,
      expiry: purchase.expiry,
      note: purchase.note,
      stage: 'in_stock',
      ...CLEARED_FIELDS_BY_STEP.loaded,
      ...CLEARED_FIELDS_BY_STEP.finished,
      ...CLEARED_FIELDS_BY_STEP.developed,
      notifId: null,
      reminderAt: null,
      createdAt,
      updatedAt: createdAt,
    };
    return Array.from({ length: purchase.quantity }, () => ({ id: createId(), ...fields }));
  });
}
