import { isAnyOf } from '@reduxjs/toolkit';

import { coalesceRuns } from '@/utils/coalesceRuns';

import { applicationResumed, applicationStarted, journalChanged } from '../actions';
import { reconcileCalendar, selectCalendarSyncScope } from '../slices/calendarSync/reconcileCalendar';
import type { AppDispatch, StartListening } from '../types';

const isReconcileTrigger = isAnyOf(applicationStarted, applicationResumed, journalChanged);

export function registerCalendarListeners(startListening: StartListening): void {
  const requestReconciliation = coalesceRuns((dispatch: AppDispatch) => dispatch(reconcileCalendar()));

  startListening({
    predicate: (action, state, previousState) => {
      const scope = selectCalendarSyncScope(state);
      return (
        scope !== 'none' && (isReconcileTrigger(action) || scope !== selectCalendarSyncScope(previousState))
      );
    },
    effect: (_action, { dispatch }) => requestReconciliation(dispatch),
  });
}
