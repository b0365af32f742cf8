import type { ChineseStrings } from '../ChineseStrings';
import type { reminders as english } from '../en/reminders';

export const reminders: ChineseStrings<typeof english> = {};
