import { isAnyOf } from '@reduxjs/toolkit';

import { applicationResumed, applicationStarted, applicationStopped, journalChanged } from '../actions';
import { journalApi } from '../api/journalApi';
import { loadSession } from '../slices/session/signIn';
import {
  getSyncEngine,
  restartSyncEngine,
  selectSyncMode,
  stopSyncEngine,
} from '../slices/sync/syncEngineControl';
import { connectivityChanged, jobFinished, jobProgressed, syncRequested } from '../slices/sync/syncSlice';
import type { StartListening } from '../types';

export function registerSyncListeners(startListening: StartListening): void {
  startListening({
    actionCreator: applicationStarted,
    async effect(_action, { dispatch, extra, condition }) {
      dispatch(connectivityChanged(extra.connectivity.isOnline()));
      const unsubscribe = extra.connectivity.subscribe((isOnline) => dispatch(connectivityChanged(isOnline)));
      // Starting a stopped store again changes no state, so the mode listener below would not run.
      void dispatch(restartSyncEngine());
      void dispatch(loadSession());
      const stopModeListener = startListening({
        // After a suspension, the socket and any request can be dead without having reported it.
        predicate: (action, state, previousState) =>
          isAnyOf(applicationResumed, syncRequested)(action) ||
          selectSyncMode(state) !== selectSyncMode(previousState),
        effect: () => dispatch(restartSyncEngine()),
      });
      await condition(applicationStopped.match);
      unsubscribe();
      stopModeListener();
      await dispatch(stopSyncEngine());
    },
  });

  startListening({
    actionCreator: journalChanged,
    async effect({ payload }, { dispatch, getState }) {
      if (payload.origin !== 'local' || selectSyncMode(getState()) !== 'full') return;
      (await dispatch(getSyncEngine()))?.syncRecords();
    },
  });

  startListening({
    matcher: isAnyOf(jobProgressed, jobFinished),
    effect: (_action, { dispatch }) => void dispatch(journalApi.util.invalidateTags(['Sync'])),
  });
}
