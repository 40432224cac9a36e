import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { getWidgetMemories } from '@/services/database/widgetQueries';
import { coalesceRuns } from '@/utils/coalesceRuns';
import { getLocalDate } from '@/utils/dates';
import { buildWidgetEntries, WIDGET_DAY_COUNT } from '@/utils/widgetEntries';

import { applicationResumed, applicationStarted, journalChanged } from '../actions';
import { backgroundRetryRequested } from '../slices/backgroundFailures/backgroundFailuresSlice';
import { runBackgroundTask } from '../slices/backgroundFailures/runBackgroundTask';
import { entitlementChanged } from '../slices/entitlement/entitlementSlice';
import { jobFinished } from '../slices/sync/syncSlice';
import { todayChanged } from '../slices/today/todaySlice';
import type { AppDispatch, AppThunk, RootState, StartListening } from '../types';

const isRefreshTrigger = isAnyOf(
  applicationStarted,
  applicationResumed,
  journalChanged,
  todayChanged,
  entitlementChanged,
  backgroundRetryRequested,
);

/** A synced memory's photo arrives after its `journalChanged`. */
function hasDownloadedPhotos(action: UnknownAction, previousState: RootState): boolean {
  return (
    jobFinished.match(action) &&
    action.payload.jobName === 'downloads' &&
    previousState.sync.jobs.downloads.completedCount > 0
  );
}

function refreshWidgets(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { clock, database, photos, widgets }) => {
    const now = clock.now();
    const timeZone = clock.getTimeZone();
    const { entitlement, isPremium } = getState().entitlement;
    const isAppLockEnabled = getState().settings.appLockEnabled;
    const memories =
      isPremium && !isAppLockEnabled
        ? await getWidgetMemories(database, getLocalDate(now, timeZone), WIDGET_DAY_COUNT)
        : [];
    const entries = buildWidgetEntries({ memories, entitlement, isAppLockEnabled, now, timeZone });
    await widgets.publishEntries(entries, photos.getPhotoUri);
  };
}

export function registerWidgetListeners(startListening: StartListening): void {
  const requestRefresh = coalesceRuns((dispatch: AppDispatch) =>
    dispatch(runBackgroundTask('widgets', refreshWidgets())),
  );

  startListening({
    predicate: (action, state, previousState) =>
      isRefreshTrigger(action) ||
      hasDownloadedPhotos(action, previousState) ||
      state.settings.appLockEnabled !== previousState.settings.appLockEnabled,
    effect: (_action, { dispatch }) => requestRefresh(dispatch),
  });
}
