// OWNER: premium
import type { Entitlements } from './types';

export function createEntitlements(): Entitlements {
  return {
    current: async () => ({ premium: false, product: null, expiresAt: null, willRenew: false, checkedAt: 0 }),
  };
}
