/** Input limits. The app refuses a value past one of these and names the limit. */
export const MAX_ROLL_COUNT = 50_000;
export const MAX_QUANTITY_PER_SAVE = 99;
export const MAX_EXPOSURE_COUNT = 72;
export const MAX_PRICE_CENTS = 9_999_999_999;
export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 2_000;
export const MAX_CURRENCY_LENGTH = 5;
export const MAX_ISO = 102_400;
export const MAX_BACKUP_BYTES = 100_000_000;
export const MAX_SPREADSHEET_BYTES = 5_000_000;
export const MAX_IMAGE_PIXELS = 100_000_000;
export const MIN_EXPIRY_YEAR = 1950;
export const MAX_EXPIRY_YEARS_AHEAD = 15;
