import { z } from 'zod';

import { parseCents } from '../utils/money';
import { parseWholeNumber } from '../utils/numbers';
import {
  MAX_CURRENCY_LENGTH,
  MAX_EXPOSURE_COUNT,
  MAX_ISO,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PRICE_CENTS,
} from './limits';

// The error messages are translation keys.

export const idSchema = z.string().min(1).max(MAX_NAME_LENGTH);
export const calendarDateSchema = z.iso.date();
/** The fixed precision makes instants comparable as strings. */
export const instantSchema = z.iso.datetime({ precision: 3 });

export const nameSchema = z.string().trim().max(MAX_NAME_LENGTH, 'validation.nameTooLong');
export const requiredNameSchema = nameSchema.min(1, 'validation.required');
export const noteSchema = z.string().trim().max(MAX_NOTE_LENGTH, 'validation.noteTooLong');
export const currencySchema = z
  .string()
  .trim()
  .min(1, 'validation.required')
  .max(MAX_CURRENCY_LENGTH, 'validation.currencyTooLong');

export const centsSchema = z
  .number('validation.price')
  .max(MAX_PRICE_CENTS, 'validation.priceTooHigh')
  .min(0, 'validation.price')
  .int('validation.price');

export function createCountSchema(max: number, message: string): z.ZodNumber {
  return z.number(message).int(message).min(1, message).max(max, message);
}

export const isoSchema = createCountSchema(MAX_ISO, 'validation.iso');
export const exposureCountSchema = createCountSchema(MAX_EXPOSURE_COUNT, 'validation.exposures');

/** Converts a field's text: blank becomes null, and unparsable text NaN, which no schema accepts. */
function createNumberTextSchema(
  parseText: (text: string) => number | null,
): z.ZodType<number | null, string> {
  return z.string().transform((text) => (text.trim() === '' ? null : (parseText(text) ?? NaN)));
}

export const priceTextSchema = createNumberTextSchema(parseCents).pipe(centsSchema.nullable());
export const isoTextSchema = createNumberTextSchema(parseWholeNumber).pipe(isoSchema.nullable());
export const optionalNameTextSchema = nameSchema.transform((text) => text || null);
export const optionalNoteTextSchema = noteSchema.transform((text) => text || null);
