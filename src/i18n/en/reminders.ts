export const reminders = {
  channelName: 'Expiry reminders',
  title_one: '{{amount}} expires on {{date}}',
  title_other: '{{amount}} expire on {{date}}',
  moreFilms_one: '{{films}} and {{count}} more film',
  moreFilms_other: '{{films}} and {{count}} more films',
};
