import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStore } from '@/services/tokenStore/types';

import { getSwitch } from '../switches';

/** A browser has no keychain. Each journal of the `journal` switch has its own session. */
export function createTokenStoreStandIn(): TokenStore {
  const key = `development/session/${getSwitch('journal')}`;
  return {
    getSession: async () => JSON.parse((await AsyncStorage.getItem(key)) ?? 'null'),
    saveSession: (session) => AsyncStorage.setItem(key, JSON.stringify(session)),
    deleteSession: () => AsyncStorage.removeItem(key),
  };
}
