import type { ChineseStrings } from '../ChineseStrings';
import type { rangefinder as english } from '../en/rangefinder';

export const rangefinder: ChineseStrings<typeof english> = {};
