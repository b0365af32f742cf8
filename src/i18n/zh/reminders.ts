import type { ChineseStrings } from '../ChineseStrings';
import type { reminders as english } from '../en/reminders';

export const reminders: ChineseStrings<typeof english> = {
  channelName: '到期提醒',
  title_other: '{{amount}}胶片将于 {{date}} 到期',
  moreFilms_other: '{{films}}，另有 {{count}} 款',
};
