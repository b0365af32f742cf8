import { createAction, isAnyOf } from '@reduxjs/toolkit';

import { hasNewExpiry, planReminders } from '../domain/reminders/planReminders';
import { updateReminderFields } from '../domain/reminders/updateReminderFields';
import { i18n } from '../i18n';
import { appActivated } from './calendarSlice';
import { changesCommitted } from './collectionSlice';
import { commitChanges } from './commitChanges';
import { ReminderSchedule } from './reminderSchedule';
import { selectRolls, selectSettings, selectStocksById } from './selectors';
import type { AppStartListening, AppThunk } from './types';

/** The user answered a permission prompt that the listener did not open. */
export const notificationPermissionChanged = createAction('reminders/permissionChanged');

/** Brings the scheduler, `notifId` and `reminderAt` into agreement with the rolls and settings. */
function reconcileReminders(schedule: ReminderSchedule, mayAskPermission: boolean): AppThunk {
  return async (dispatch, getState, { services: { notifications, getNow } }) => {
    const t = i18n.getFixedT(selectSettings(getState()).language);
    await notifications.setChannelName(t('reminders.channelName'));
    let permission = await notifications.getPermission();
    if (permission === 'askable' && mayAskPermission) {
      permission = await notifications.requestPermission();
    }

    const state = getState();
    const now = getNow();
    const { reminderDays, language } = selectSettings(state);
    const reminders = await schedule.updateNotifications(
      permission === 'granted' ? planReminders(selectRolls(state), reminderDays, now) : [],
      selectStocksById(state),
      language,
    );

    if (updateReminderFields(selectRolls(state), reminders, now).length === 0) return;
    // The transaction reads the rolls again, because a save can have happened in the meantime.
    await dispatch(
      commitChanges(({ rolls }) => ({ savedRolls: updateReminderFields(rolls, reminders, now) })),
    );
  };
}

/** Reconciles after every commit, at launch and in the foreground, one run at a time. */
export function addReminderListener(startListening: AppStartListening): void {
  let schedule: ReminderSchedule | undefined;
  let queueTail = Promise.resolve();
  let hasSavedExpiry = false;

  startListening({
    matcher: isAnyOf(changesCommitted, appActivated, notificationPermissionChanged),
    effect: (action, { dispatch, getOriginalState, extra }) => {
      const isFirstExpiry =
        !hasSavedExpiry &&
        changesCommitted.match(action) &&
        hasNewExpiry(action.payload.savedRolls ?? [], selectRolls(getOriginalState()));
      hasSavedExpiry ||= isFirstExpiry;

      queueTail = queueTail
        .then(() => {
          schedule ??= new ReminderSchedule(extra.services.notifications);
          if (appActivated.match(action)) schedule.invalidateSchedule();
          return dispatch(reconcileReminders(schedule, isFirstExpiry));
        })
        // The user's change is already saved. The next run repeats whatever failed in this one.
        .catch(() => undefined);
    },
  });
}
