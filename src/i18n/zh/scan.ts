import type { ChineseStrings } from '../ChineseStrings';
import type { scan as english } from '../en/scan';

export const scan: ChineseStrings<typeof english> = {};
