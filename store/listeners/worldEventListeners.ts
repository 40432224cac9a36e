import { loadLiveEvents } from '@/services/worldEvents/loadLiveEvents';
import { addDays, getMonthDay } from '@/utils/dates';

import { applicationStarted, applicationStopped } from '../actions';
import { journalApi } from '../api/journalApi';
import type { AppThunk, StartListening } from '../types';

const PREFETCH_DAY_COUNT = 7;

/** Caches the live events of today and the next `PREFETCH_DAY_COUNT` days. */
function prefetchLiveEvents(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, services) => {
    const { today, settings } = getState();
    for (let dayCount = 0; dayCount <= PREFETCH_DAY_COUNT; dayCount += 1) {
      await loadLiveEvents(services, {
        monthDay: getMonthDay(addDays(today.date, dayCount)),
        language: settings.language,
      });
    }
  };
}

export function registerWorldEventListeners(startListening: StartListening): void {
  startListening({
    actionCreator: applicationStarted,
    effect: (_action, { dispatch }) => dispatch(prefetchLiveEvents()),
  });

  startListening({
    actionCreator: applicationStarted,
    async effect(_action, { dispatch, extra, condition }) {
      const unsubscribe = extra.connectivity.subscribe(() =>
        dispatch(journalApi.util.invalidateTags(['WorldEvent'])),
      );
      await condition(applicationStopped.match);
      unsubscribe();
    },
  });
}
