import type { z } from 'zod';

import { formatAmount } from '../../utils/money';
import { optionalNameTextSchema, priceTextSchema } from '../fieldSchemas';
import { gearSchema, isSaleBeforePurchase, type Gear } from './gear';

/** The fields of an item that the user enters. */
export type GearFields = Omit<Gear, 'id' | 'createdAt' | 'updatedAt'>;

export const UNSOLD_FIELDS = { status: 'owned', salePriceCents: null, soldAt: null } as const;

export const BLANK_GEAR_FIELDS: GearFields = {
  type: 'camera',
  modelId: null,
  brand: '',
  name: '',
  format: null,
  mount: null,
  serialNumber: null,
  purchasePriceCents: null,
  channel: '',
  purchasedAt: null,
  notes: '',
  ...UNSOLD_FIELDS,
};

const SALE_DATE_ISSUE = { path: ['soldAt'], error: 'gear.sale.beforePurchase' };

const saleFormSchema = gearSchema
  .pick({ soldAt: true })
  .extend({ salePriceCents: priceTextSchema });
export type SaleFormValues = z.input<typeof saleFormSchema>;
export type Sale = z.output<typeof saleFormSchema>;

export function createSaleFormSchema(purchasedAt: string | null): typeof saleFormSchema {
  return saleFormSchema.refine(
    ({ soldAt }) => !isSaleBeforePurchase({ purchasedAt, soldAt }),
    SALE_DATE_ISSUE,
  );
}

/** The output drops the values of hidden fields: the format of a lens, the sale of an owned item. */
export const gearFormSchema = gearSchema
  .omit({ id: true, createdAt: true, updatedAt: true })
  .extend({
    ...saleFormSchema.shape,
    mount: optionalNameTextSchema,
    serialNumber: optionalNameTextSchema,
    purchasePriceCents: priceTextSchema,
  })
  .refine((fields) => fields.status === 'owned' || !isSaleBeforePurchase(fields), SALE_DATE_ISSUE)
  .transform((fields): GearFields => ({
    ...fields,
    ...(fields.type !== 'camera' && { format: null }),
    ...(fields.status === 'owned' && UNSOLD_FIELDS),
  }));
export type GearFormValues = z.input<typeof gearFormSchema>;

export function getGearFormValues(fields: GearFields): GearFormValues {
  return {
    ...fields,
    mount: fields.mount ?? '',
    serialNumber: fields.serialNumber ?? '',
    purchasePriceCents: formatAmount(fields.purchasePriceCents),
    salePriceCents: formatAmount(fields.salePriceCents),
  };
}
