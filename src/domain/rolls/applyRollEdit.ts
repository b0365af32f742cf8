import type { Collection } from '../collection';
import { getUpdateInstant } from '../getUpdateInstant';
import { RuleError } from '../RuleError';
import { getStockSource } from '../stocks/stock';
import { getLens } from './getLens';
import type { Roll } from './roll';
import type { RollEdit } from './rollForms';
import { getLensFields } from './stageTransitions';

function getShootingFields(roll: Roll, edit: RollEdit, collection: Collection): Partial<Roll> {
  const frameCount = collection.frameCounts[roll.id] ?? 0;
  if (edit.exposures < frameCount) {
    throw new RuleError(
      'exposuresBelowFrames',
      `Cannot set exposures of roll ${roll.id} to ${edit.exposures}: it has ${frameCount} frames`,
    );
  }
  return {
    exposures: edit.exposures,
    exposureIndex: edit.exposureIndex,
    // An unchanged null `lensId` keeps the name of a deleted lens.
    ...(edit.lensId !== roll.lensId && getLensFields(getLens(collection.gear, edit.lensId))),
  };
}

/** Applies the fields of `edit` that belong to the stages that `roll` has reached. */
export function applyRollEdit(roll: Roll, edit: RollEdit, collection: Collection, now: Date): Roll {
  const { stockId, format, unitPriceCents, purchasedAt, expiry, note } = edit;
  const { lab, devCostCents, devNote } = edit;
  return {
    ...roll,
    stockId,
    stockSource: getStockSource(stockId, collection.customStocks),
    format,
    unitPriceCents,
    purchasedAt,
    expiry,
    note,
    ...(expiry !== roll.expiry && { notifId: null, reminderAt: null }),
    ...(roll.stage !== 'in_stock' && getShootingFields(roll, edit, collection)),
    ...(roll.stage === 'developed' && { lab, devCostCents, devNote }),
    updatedAt: getUpdateInstant(roll, now),
  };
}
