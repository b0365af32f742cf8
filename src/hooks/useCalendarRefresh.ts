import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { appActivated, dateChanged } from '../store/calendarSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectToday } from '../store/selectors';
import { getCalendarDate } from '../utils/dates';
import { subscribeToForeground } from './subscribeToForeground';

/** Updates today's date in the store on each return to the foreground, and at midnight. */
export function useCalendarRefresh(): void {
  const dispatch = useAppDispatch();
  const { getNow } = useServices();
  const today = useAppSelector(selectToday);

  useEffect(
    () => subscribeToForeground(() => dispatch(appActivated(getCalendarDate(getNow())))),
    [dispatch, getNow],
  );

  useEffect(() => {
    const now = getNow();
    const nextMidnight = startOfDay(addDays(now, 1));
    const timer = setTimeout(
      () => dispatch(dateChanged(getCalendarDate(nextMidnight))),
      nextMidnight.getTime() - now.getTime(),
    );
    return () => clearTimeout(timer);
  }, [dispatch, getNow, today]);
}
