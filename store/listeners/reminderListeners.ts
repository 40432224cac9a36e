import { isAnyOf } from '@reduxjs/toolkit';

import { coalesceRuns } from '@/utils/coalesceRuns';

import { applicationResumed, applicationStarted, journalChanged } from '../actions';
import { reconcileReminders } from '../slices/reminders/reconcileReminders';
import { remindersReconciled, type RemindersState } from '../slices/reminders/remindersSlice';
import { settingsChanged } from '../slices/settings/settingsSlice';
import { todayChanged } from '../slices/today/todaySlice';
import type { AppDispatch, AppThunk, StartListening } from '../types';

const FAILED_STATE: RemindersState = { status: 'failed', nextDate: null };

function refreshReminders(): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const outcome = await reconcileReminders(services, getState().settings).catch(() => FAILED_STATE);
    dispatch(remindersReconciled(outcome));
  };
}

export function registerReminderListeners(startListening: StartListening): void {
  const requestRefresh = coalesceRuns((dispatch: AppDispatch) => dispatch(refreshReminders()));

  startListening({
    matcher: isAnyOf(applicationStarted, applicationResumed, journalChanged, todayChanged, settingsChanged),
    effect: (_action, { dispatch }) => requestRefresh(dispatch),
  });
}
