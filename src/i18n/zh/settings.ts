import type { ChineseStrings } from '../ChineseStrings';
import type { settings as english } from '../en/settings';

export const settings: ChineseStrings<typeof english> = {};
