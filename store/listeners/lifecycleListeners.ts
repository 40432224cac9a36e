import { MINUTE_MS } from '@/constants/time';

import {
  applicationBackgrounded,
  applicationResumed,
  applicationStarted,
  applicationStopped,
} from '../actions';
import { refreshToday } from '../slices/today/refreshToday';
import type { StartListening } from '../types';

export function registerLifecycleListeners(startListening: StartListening): void {
  startListening({
    actionCreator: applicationStarted,
    async effect(_action, { dispatch, extra, condition }) {
      let isInBackground = false;
      const unsubscribe = extra.lifecycle.subscribe((state) => {
        if (state === 'background' && !isInBackground) {
          isInBackground = true;
          dispatch(applicationBackgrounded());
        } else if (state === 'active' && isInBackground) {
          isInBackground = false;
          dispatch(refreshToday());
          dispatch(applicationResumed());
        }
      });
      await condition(applicationStopped.match);
      unsubscribe();
    },
  });

  startListening({
    actionCreator: applicationStarted,
    async effect(_action, { dispatch, extra, condition }) {
      // Midnight falls on a whole minute in every zone, and no event reports a time-zone change.
      let timer: ReturnType<typeof setTimeout>;
      function refreshEveryMinute(): void {
        dispatch(refreshToday());
        timer = setTimeout(refreshEveryMinute, MINUTE_MS - (extra.clock.now() % MINUTE_MS));
      }
      refreshEveryMinute();
      await condition(applicationStopped.match);
      clearTimeout(timer!);
    },
  });
}
