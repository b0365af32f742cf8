import type { ChineseStrings } from '../ChineseStrings';
import type { meter as english } from '../en/meter';

export const meter: ChineseStrings<typeof english> = {};
