import type { ChineseStrings } from '../ChineseStrings';
import type { backup as english } from '../en/backup';

export const backup: ChineseStrings<typeof english> = {};
