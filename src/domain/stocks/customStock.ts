import { z } from 'zod';

import {
  idSchema,
  instantSchema,
  isoSchema,
  isoTextSchema,
  nameSchema,
  requiredNameSchema,
} from '../fieldSchemas';
import { FILM_KINDS } from './filmKind';

export const customStockSchema = z.object({
  id: idSchema,
  brand: nameSchema,
  model: requiredNameSchema,
  iso: isoSchema.nullable(),
  kind: z.enum(FILM_KINDS).nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type CustomStock = z.infer<typeof customStockSchema>;

export const customStockFormSchema = customStockSchema
  .pick({ brand: true, model: true, kind: true })
  .extend({ iso: isoTextSchema });
export type CustomStockFormValues = z.input<typeof customStockFormSchema>;
export type CustomStockFields = z.output<typeof customStockFormSchema>;
