import { isAnyOf } from '@reduxjs/toolkit';

import { applicationResumed, applicationStarted, journalChanged } from '../actions';
import { reconcileReminders } from '../slices/reminders/reconcileReminders';
import { remindersReconciled, type RemindersState } from '../slices/reminders/remindersSlice';
import { settingsChanged } from '../slices/settings/settingsSlice';
import { todayChanged } from '../slices/today/todaySlice';
import type { StartListening } from '../types';

const FAILED_STATE: RemindersState = { status: 'failed', nextDate: null };

export function registerReminderListeners(startListening: StartListening): void {
  // Runs never overlap, and a burst of changes during one run causes one more.
  let lastRun = Promise.resolve();

  startListening({
    matcher: isAnyOf(applicationStarted, applicationResumed, journalChanged, todayChanged, settingsChanged),
    effect(_action, { cancelActiveListeners, dispatch, extra, getState, signal }) {
      cancelActiveListeners();
      lastRun = lastRun.then(async () => {
        if (signal.aborted) return;
        const outcome = await reconcileReminders(extra, getState().settings).catch(() => FAILED_STATE);
        dispatch(remindersReconciled(outcome));
      });
      return lastRun;
    },
  });
}
