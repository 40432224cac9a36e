import { ApiError } from '@/services/sync/ApiError';
import { createApiClient, type ApiClient } from '@/services/sync/createApiClient';
import { replaceBinding } from '@/services/sync/syncState';
import type { SyncTransport } from '@/services/syncTransport/types';
import { journalApi } from '@/store/api/journalApi';
import type { AppThunk } from '@/store/types';
import type { Session } from '@/types/sync';

import { settingsChanged } from '../settings/settingsSlice';
import { stopSyncEngine } from '../sync/syncEngineControl';
import { sessionChanged } from './sessionSlice';

function createSessionClient(transport: SyncTransport, { serverUrl, token }: Session): ApiClient {
  return createApiClient(transport, { serverUrl, getToken: () => token });
}

/** Tells the server without waiting. If it is unreachable, the session expires there unused. */
export function revokeSession(session: Session): AppThunk {
  return (_dispatch, _getState, { syncTransport }) =>
    void createSessionClient(syncTransport, session)
      .revokeSession()
      .catch(() => undefined);
}

/** Stops any running sync and forgets the token, also offline. Erases no journal data. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStore }) => {
    dispatch(settingsChanged({ cloudSync: false }));
    await dispatch(stopSyncEngine());
    // An unreadable keychain entry must not prevent signing out or erasing the journal.
    const session = await tokenStore.getSession().catch(() => null);
    await tokenStore.deleteSession();
    dispatch(sessionChanged(null));
    if (session) dispatch(revokeSession(session));
  };
}

/** Deletes the account with its records and photos on the server. The local journal stays, bound to no account. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database, syncTransport, tokenStore }) => {
    const session = await tokenStore.getSession();
    if (!session) throw new ApiError('unauthorized');
    await createSessionClient(syncTransport, session).deleteAccount();
    await dispatch(signOut());
    await database.runTransaction((transaction) => replaceBinding(transaction, null));
    dispatch(journalApi.util.invalidateTags(['Sync']));
  };
}
