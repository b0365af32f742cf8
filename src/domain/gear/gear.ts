import { z } from 'zod';

import { joinBrandAndName } from '../../utils/text';
import {
  calendarDateSchema,
  centsSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
  requiredNameSchema,
} from '../fieldSchemas';
import { CAMERA_FORMATS } from '../formats';
import { GEAR_TYPES } from './gearType';

/** Validates each field. `findGearViolation` checks the fields against each other. */
export const gearSchema = z.object({
  id: idSchema,
  type: z.enum(GEAR_TYPES),
  modelId: idSchema.nullable(),
  brand: nameSchema,
  name: requiredNameSchema,
  format: z.enum(CAMERA_FORMATS).nullable(),
  mount: nameSchema.nullable(),
  serialNumber: nameSchema.nullable(),
  purchasePriceCents: centsSchema.nullable(),
  channel: nameSchema,
  purchasedAt: calendarDateSchema.nullable(),
  status: z.enum(['owned', 'sold']),
  salePriceCents: centsSchema.nullable(),
  soldAt: calendarDateSchema.nullable(),
  notes: noteSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type Gear = z.infer<typeof gearSchema>;

export function isSaleBeforePurchase(gear: Pick<Gear, 'purchasedAt' | 'soldAt'>): boolean {
  return gear.soldAt !== null && gear.purchasedAt !== null && gear.soldAt < gear.purchasedAt;
}

/** Returns the name of the first field that contradicts another field of `gear`, or null. */
export function findGearViolation(gear: Gear): keyof Gear | null {
  if (gear.type !== 'camera' && gear.format !== null) return 'format';
  if (gear.status === 'owned' && gear.salePriceCents !== null) return 'salePriceCents';
  if (gear.status === 'owned' && gear.soldAt !== null) return 'soldAt';
  return isSaleBeforePurchase(gear) ? 'soldAt' : null;
}

export function getGearName(gear: Pick<Gear, 'brand' | 'name'>): string {
  return joinBrandAndName(gear.brand, gear.name);
}

export function isOwnedCamera(gear: Gear): boolean {
  return gear.type === 'camera' && gear.status === 'owned';
}
