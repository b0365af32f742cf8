import { z } from 'zod';

import { formatAmount } from '../../utils/money';
import {
  calendarDateSchema,
  createCountSchema,
  exposureCountSchema,
  isoTextSchema,
  optionalNameTextSchema,
  optionalNoteTextSchema,
  priceTextSchema,
} from '../fieldSchemas';
import { MAX_QUANTITY_PER_SAVE } from '../limits';
import { rollSchema, type Roll } from './roll';

const purchaseFormSchema = rollSchema
  .pick({ stockId: true, format: true, purchasedAt: true, expiry: true, note: true })
  .extend({ unitPriceCents: priceTextSchema });
export type PurchaseFormValues = z.input<typeof purchaseFormSchema>;

const shootingFormSchema = z.object({
  lensId: rollSchema.shape.lensId,
  exposures: exposureCountSchema,
  exposureIndex: isoTextSchema,
});
export type ShootingFormValues = z.input<typeof shootingFormSchema>;

const labFormSchema = z.object({
  lab: optionalNameTextSchema,
  devCostCents: priceTextSchema,
  devNote: optionalNoteTextSchema,
});

export const addRollFormSchema = purchaseFormSchema.extend({
  quantity: createCountSchema(MAX_QUANTITY_PER_SAVE, 'validation.quantity'),
});
export type AddRollFormValues = z.input<typeof addRollFormSchema>;
export type RollPurchase = z.output<typeof addRollFormSchema>;

export const loadRollFormSchema = shootingFormSchema.extend({ date: calendarDateSchema });
export type LoadRollFormValues = z.input<typeof loadRollFormSchema>;
export type LoadDetails = z.output<typeof loadRollFormSchema>;
export type LoadRequest = LoadDetails & { cameraId: string };

export const developFormSchema = labFormSchema.extend({ date: calendarDateSchema });
export type Development = z.output<typeof developFormSchema>;

export const storageFormSchema = rollSchema.pick({ note: true });

export const editRollFormSchema = z.object({
  ...purchaseFormSchema.shape,
  ...shootingFormSchema.shape,
  ...labFormSchema.shape,
});
export type RollEdit = z.output<typeof editRollFormSchema>;

/** The fields of a stage that `roll` has not reached get valid values, which the edit ignores. */
export function getEditRollFormValues(roll: Roll): z.input<typeof editRollFormSchema> {
  const { stockId, format, purchasedAt, expiry, note, lensId } = roll;
  return {
    stockId,
    format,
    purchasedAt,
    expiry,
    note,
    lensId,
    unitPriceCents: formatAmount(roll.unitPriceCents),
    exposures: roll.exposures ?? 1,
    exposureIndex: String(roll.exposureIndex ?? ''),
    lab: roll.lab ?? '',
    devCostCents: formatAmount(roll.devCostCents),
    devNote: roll.devNote ?? '',
  };
}
