import type { ChineseStrings } from '../ChineseStrings';
import type { film as english } from '../en/film';

export const film: ChineseStrings<typeof english> = {};
