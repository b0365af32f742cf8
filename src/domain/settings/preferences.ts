import { z } from 'zod';

import { instantSchema } from '../fieldSchemas';

export const THEME_MODES = ['system', 'light', 'dark'] as const;
export const ROLL_SORT_ORDERS = ['expiry', 'newest', 'name', 'iso'] as const;
export const ROLL_SECTION_MODES = ['stage', 'storage', 'brand'] as const;
export const GEAR_SORT_ORDERS = ['newest', 'name', 'price'] as const;

/** Preferences belong to the device. A missing or invalid value takes its default. */
export const preferencesSchema = z.object({
  themeMode: z.enum(THEME_MODES).catch('system'),
  rollSortOrder: z.enum(ROLL_SORT_ORDERS).catch('expiry'),
  rollSectionMode: z.enum(ROLL_SECTION_MODES).catch('stage'),
  gearSortOrder: z.enum(GEAR_SORT_ORDERS).catch('newest'),
  meterCalibrationEv: z.number().catch(0),
  meterUsesFullStops: z.boolean().catch(false),
  distanceUnit: z.enum(['m', 'ft']).catch('m'),
  isFieldOfViewUnavailable: z.boolean().catch(false),
  lastExportAt: instantSchema.nullable().catch(null),
});
export type Preferences = z.infer<typeof preferencesSchema>;
