import { createApiClient } from '@/services/sync/createApiClient';
import { getBinding, isSameAccount, replaceBinding } from '@/services/sync/syncState';
import { journalApi } from '@/store/api/journalApi';
import type { AppThunk } from '@/store/types';
import type { ApiSchemas, Session, SyncBinding } from '@/types/sync';

import { settingsChanged } from '../settings/settingsSlice';
import { stopSyncEngine } from '../sync/syncEngineControl';
import { sessionChanged } from './sessionSlice';

interface Verification {
  session: Session;
  /** Set if the journal is bound to another account. `startSession` then needs the user's consent. */
  previousBinding: SyncBinding | null;
}

/** Discards a token that has no binding: the iOS Keychain outlives an uninstall. */
export function loadSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database, tokenStore }) => {
    let account: SyncBinding | null = null;
    try {
      const [binding, session] = await Promise.all([getBinding(database), tokenStore.getSession()]);
      if (binding && session && isSameAccount(binding, session)) account = binding;
      else if (session) await tokenStore.deleteSession();
    } catch {
      // An unreadable keychain counts as signed out; signing in again replaces its entry.
    }
    dispatch(sessionChanged(account));
  };
}

export function checkServer(serverUrl: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { syncTransport }) =>
    createApiClient(syncTransport, { serverUrl }).checkServer();
}

export function requestCode(serverUrl: string, email: string): AppThunk<Promise<ApiSchemas['CodeResponse']>> {
  return (_dispatch, _getState, { syncTransport }) =>
    createApiClient(syncTransport, { serverUrl }).requestCode(email);
}

/** Stores nothing: `startSession` does. */
export function verifyCode(serverUrl: string, email: string, code: string): AppThunk<Promise<Verification>> {
  return async (_dispatch, _getState, { database, syncTransport }) => {
    const response = await createApiClient(syncTransport, { serverUrl }).verifyCode(email, code);
    const session = { ...response, serverUrl, email };
    const binding = await getBinding(database);
    return { session, previousBinding: binding && !isSameAccount(binding, session) ? binding : null };
  };
}

/** Binds the journal to the account of `session`, and turns cloud sync on. */
export function startSession(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database, tokenStore }) => {
    const account = { serverUrl: session.serverUrl, accountId: session.accountId, email: session.email };
    dispatch(sessionChanged(null));
    await dispatch(stopSyncEngine());
    await tokenStore.saveSession(session);
    await database.runTransaction(async (transaction) => {
      const binding = await getBinding(transaction);
      if (!binding || !isSameAccount(binding, account)) await replaceBinding(transaction, account);
    });
    dispatch(sessionChanged(account));
    dispatch(settingsChanged({ cloudSync: true }));
    dispatch(journalApi.util.invalidateTags(['Sync']));
  };
}
