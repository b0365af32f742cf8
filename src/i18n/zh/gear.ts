import type { ChineseStrings } from '../ChineseStrings';
import type { gear as english } from '../en/gear';

export const gear: ChineseStrings<typeof english> = {};
