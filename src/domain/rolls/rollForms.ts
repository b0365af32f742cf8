import { z } from 'zod';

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
import { rollSchema } from './roll';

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
export type LabFormValues = z.input<typeof labFormSchema>;

export const addRollFormSchema = purchaseFormSchema.extend({
  quantity: createCountSchema(MAX_QUANTITY_PER_SAVE, 'validation.quantity'),
});
export type RollPurchase = z.output<typeof addRollFormSchema>;

export const loadRollFormSchema = shootingFormSchema.extend({
  cameraId: z.string().min(1, 'validation.required'),
  date: calendarDateSchema,
});
export type LoadRequest = z.output<typeof loadRollFormSchema>;

export const developFormSchema = labFormSchema.extend({ date: calendarDateSchema });
export type Development = z.output<typeof developFormSchema>;

export const storageFormSchema = rollSchema.pick({ note: true });

export const editRollFormSchema = z.object({
  ...purchaseFormSchema.shape,
  ...shootingFormSchema.shape,
  ...labFormSchema.shape,
});
export type RollEdit = z.output<typeof editRollFormSchema>;
