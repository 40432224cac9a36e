// OWNER: sync
import type { TokenStore } from './types';

export function createTokenStore(): TokenStore {
  return {};
}
