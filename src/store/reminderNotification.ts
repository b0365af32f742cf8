import type { Reminder } from '../domain/reminders/planReminders';
import { summarizeStock } from '../domain/rolls/summarizeStock';
import type { Language } from '../domain/settings/settings';
import { getStock, type StocksById } from '../domain/stocks/stock';
import { i18n } from '../i18n';
import { formatCalendarDate } from '../i18n/dateFormats';
import { formatRollsAndSheets } from '../i18n/filmText';
import type { LocalNotification } from '../services/notifications/NotificationScheduler';
import { groupBy } from '../utils/collections';

const MAX_NAMED_FILM_COUNT = 4;

/** The title has the count and the expiry; the body names the films, most numerous first. */
export function createReminderNotification(
  { id, expiry, rolls }: Reminder,
  stocksById: StocksById,
  language: Language,
): LocalNotification {
  const t = i18n.getFixedT(language);

  function formatFilms(): string {
    const groups = [...groupBy(rolls, (roll) => roll.stockId).values()];
    const films = groups
      .sort((left, right) => right.length - left.length)
      .slice(0, MAX_NAMED_FILM_COUNT)
      .map((group) => {
        const { name } = getStock(stocksById, group[0].stockId);
        return group.length > 1 ? `${name} ×${group.length}` : name;
      })
      .join(t('common.listSeparator'));
    const unnamedCount = groups.length - MAX_NAMED_FILM_COUNT;
    return unnamedCount > 0 ? t('reminders.moreFilms', { films, count: unnamedCount }) : films;
  }

  const amount = formatRollsAndSheets(t, summarizeStock(rolls));
  const date = formatCalendarDate(expiry, 'date', language);
  return {
    id,
    title: t('reminders.title', { count: rolls.length, amount, date }),
    body: formatFilms(),
  };
}
