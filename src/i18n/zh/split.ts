import type { ChineseStrings } from '../ChineseStrings';
import type { split as english } from '../en/split';

export const split: ChineseStrings<typeof english> = {};
