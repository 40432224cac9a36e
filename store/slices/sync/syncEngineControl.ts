import { startSyncEngine, type SyncEngine } from '@/services/sync/startSyncEngine';
import type { Services } from '@/services/types';
import { journalChanged } from '@/store/actions';
import type { AppThunk, RootState } from '@/store/types';
import type { Session } from '@/types/sync';

import { selectIsPremium } from '../entitlement/entitlementSlice';
import { sessionChanged } from '../session/sessionSlice';
import { engineStopped, jobFinished, jobProgressed, jobStarted } from './syncSlice';

type SyncMode = 'off' | 'downloadOnly' | 'full';

/** An engine is not serializable state. Each transition awaits the previous promise, so engines never overlap. */
const enginesByServices = new WeakMap<Services, Promise<SyncEngine | null>>();

export function selectSyncMode(state: RootState): SyncMode {
  if (!state.session.account || !state.settings.cloudSync || !state.sync.isOnline) return 'off';
  return selectIsPremium(state) ? 'full' : 'downloadOnly';
}

export function getSyncEngine(): AppThunk<Promise<SyncEngine | null>> {
  return async (_dispatch, _getState, services) => enginesByServices.get(services) ?? null;
}

function startEngine(session: Session): AppThunk<SyncEngine> {
  return (dispatch, getState, services) =>
    startSyncEngine(services, {
      session,
      canUpload: selectSyncMode(getState()) === 'full',
      getVisiblePhotoIds: () => getState().sync.awaitedPhotoIds,
      onJournalChanged: () => dispatch(journalChanged({ origin: 'remote' })),
      onJobStarted: (jobName) => dispatch(jobStarted(jobName)),
      onJobProgressed: (jobName, photoId) => dispatch(jobProgressed({ jobName, photoId })),
      onJobFinished(jobName, failure) {
        dispatch(jobFinished({ jobName, failure }));
        if (failure?.code === 'unauthorized') dispatch(sessionChanged(null));
      },
    });
}

function replaceEngine(createEngine: () => Promise<SyncEngine | null>): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const nextEngine = dispatch(getSyncEngine()).then(async (engine) => {
      if (engine) {
        await engine.stop();
        dispatch(engineStopped());
      }
      return createEngine();
    });
    enginesByServices.set(services, nextEngine);
    await nextEngine;
  };
}

/** Resolves when no sync job can write any more. */
export function stopSyncEngine(): AppThunk<Promise<void>> {
  return replaceEngine(async () => null);
}

/** Stops the running engine, and starts one for the current mode unless that is `off`. */
export function restartSyncEngine(): AppThunk<Promise<void>> {
  return (dispatch, getState, { tokenStore }) =>
    dispatch(
      replaceEngine(async () => {
        if (selectSyncMode(getState()) === 'off') return null;
        const session = await tokenStore.getSession().catch(() => null);
        if (session) return dispatch(startEngine(session));
        dispatch(sessionChanged(null));
        return null;
      }),
    );
}
