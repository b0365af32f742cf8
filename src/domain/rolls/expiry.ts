import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';

import { getCalendarDate } from '../../utils/dates';
import type { Roll } from './roll';

type ExpiryStatus = 'fresh' | 'expiring' | 'expired';

/** The calendar dates between which an expiry is within the reminder lead time. */
export interface ExpiryWindow {
  today: string;
  lastDate: string;
}

export function getExpiryWindow(today: string, reminderDays: number): ExpiryWindow {
  return { today, lastDate: getCalendarDate(addDays(parseISO(today), reminderDays)) };
}

/** A roll is good through `expiry`, the last day of its expiry month. */
export function getExpiryStatus(expiry: string, expiryWindow: ExpiryWindow): ExpiryStatus {
  if (expiry < expiryWindow.today) return 'expired';
  return expiry <= expiryWindow.lastDate ? 'expiring' : 'fresh';
}

/** True for an in-stock roll that is expiring or expired. */
export function shouldUseSoon(roll: Roll, expiryWindow: ExpiryWindow): boolean {
  return roll.stage === 'in_stock' && roll.expiry !== null && roll.expiry <= expiryWindow.lastDate;
}
