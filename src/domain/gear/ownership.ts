import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';

import { countDaysBetween } from '../../utils/dates';
import type { Gear } from './gear';

const MONTHS_PER_YEAR = 12;

interface OwnershipPeriod {
  startDate: string;
  endDate: string;
}

export interface TimeOwned {
  years: number;
  /** Complete months after `years`. */
  months: number;
  totalDays: number;
}

/** From the purchase to the sale, or to `today`. Null when either date is unknown. */
export function getOwnershipPeriod(gear: Gear, today: string): OwnershipPeriod | null {
  const startDate = gear.purchasedAt;
  const endDate = gear.status === 'sold' ? gear.soldAt : today;
  if (startDate === null || endDate === null) return null;
  // After a time zone change, the purchase can lie on a later local date than today.
  return { startDate, endDate: endDate < startDate ? startDate : endDate };
}

export function computeTimeOwned(gear: Gear, today: string): TimeOwned | null {
  const period = getOwnershipPeriod(gear, today);
  if (!period) return null;
  const monthCount = differenceInMonths(parseISO(period.endDate), parseISO(period.startDate));
  return {
    years: Math.floor(monthCount / MONTHS_PER_YEAR),
    months: monthCount % MONTHS_PER_YEAR,
    totalDays: countDaysBetween(period.startDate, period.endDate),
  };
}
