import type { ChineseStrings } from '../ChineseStrings';
import type { spreadsheet as english } from '../en/spreadsheet';

export const spreadsheet: ChineseStrings<typeof english> = {};
