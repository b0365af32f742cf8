import { z } from 'zod';

import { currencySchema } from '../fieldSchemas';

export const LANGUAGES = ['en', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

export const REMINDER_DAY_OPTIONS = [7, 30, 60] as const;

/** Settings belong to the collection: they are in the database and in a backup. */
export const settingsSchema = z.object({
  currency: currencySchema,
  reminderDays: z.literal(REMINDER_DAY_OPTIONS),
  language: z.enum(LANGUAGES),
});
export type Settings = z.infer<typeof settingsSchema>;

export interface DeviceLocale {
  languageCode: string | null;
  currencySymbol: string | null;
}

export function createDefaultSettings(locale: DeviceLocale): Settings {
  return {
    currency: currencySchema.catch('$').parse(locale.currencySymbol?.normalize('NFKC')),
    reminderDays: 30,
    language: locale.languageCode === 'zh' ? 'zh' : 'en',
  };
}
