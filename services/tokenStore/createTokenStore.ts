import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from './types';

const SESSION_KEY = 'syncSession';

/** "This device only" keeps the token out of backups. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createTokenStore(): TokenStore {
  return {
    getSession: async () => JSON.parse((await SecureStore.getItemAsync(SESSION_KEY, OPTIONS)) ?? 'null'),
    saveSession: (session) => SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), OPTIONS),
    deleteSession: () => SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS),
  };
}
