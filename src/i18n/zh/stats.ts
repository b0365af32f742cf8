import type { ChineseStrings } from '../ChineseStrings';
import type { stats as english } from '../en/stats';

export const stats: ChineseStrings<typeof english> = {};
