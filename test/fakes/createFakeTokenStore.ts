// OWNER: sync
import type { TokenStore } from '@/services/tokenStore/types';

export function createFakeTokenStore(): TokenStore {
  return {};
}
