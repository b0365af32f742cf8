import type { ChineseStrings } from '../ChineseStrings';
import type { tools as english } from '../en/tools';

export const tools: ChineseStrings<typeof english> = {};
