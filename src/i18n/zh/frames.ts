import type { ChineseStrings } from '../ChineseStrings';
import type { frames as english } from '../en/frames';

export const frames: ChineseStrings<typeof english> = {};
