import { z } from 'zod';

import {
  calendarDateSchema,
  centsSchema,
  currencySchema,
  exposureCountSchema,
  idSchema,
  instantSchema,
  isoSchema,
  nameSchema,
  noteSchema,
} from '../fieldSchemas';
import { FILM_FORMATS } from '../formats';
import { MAX_NAME_LENGTH } from '../limits';

export const ROLL_STAGES = ['in_stock', 'loaded', 'finished', 'developed'] as const;
export type RollStage = (typeof ROLL_STAGES)[number];

/** A brand, a space and a name. */
const gearNameSchema = z.string().max(2 * MAX_NAME_LENGTH + 1);

/** Validates each field. `findStageViolation` checks the fields against the stage. */
export const rollSchema = z.object({
  id: idSchema,
  stockId: idSchema,
  stockSource: z.enum(['catalog', 'custom']),
  format: z.enum(FILM_FORMATS),
  unitPriceCents: centsSchema.nullable(),
  currency: currencySchema,
  purchasedAt: calendarDateSchema.nullable(),
  /** The last day of the expiry month. */
  expiry: calendarDateSchema.nullable(),
  /** The storage note. */
  note: noteSchema,
  stage: z.enum(ROLL_STAGES),
  cameraId: idSchema.nullable(),
  /** Outlives `cameraId`, so that the history stays readable after the camera is deleted. */
  cameraName: gearNameSchema.nullable(),
  lensId: idSchema.nullable(),
  lensName: gearNameSchema.nullable(),
  exposures: exposureCountSchema.nullable(),
  /** The ISO at which the roll is shot; null means box speed. */
  exposureIndex: isoSchema.nullable(),
  loadedAt: instantSchema.nullable(),
  finishedAt: instantSchema.nullable(),
  developedAt: instantSchema.nullable(),
  lab: nameSchema.nullable(),
  devCostCents: centsSchema.nullable(),
  devNote: noteSchema.nullable(),
  notifId: idSchema.nullable(),
  reminderAt: instantSchema.nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type Roll = z.infer<typeof rollSchema>;
