import type { TokenStore } from '@/services/tokenStore/types';

export function createFakeTokenStore(): TokenStore {
  let storedSession = null;
  return {
    getSession: async () => storedSession,
    saveSession: async (session) => void (storedSession = session),
    deleteSession: async () => void (storedSession = null),
  };
}
