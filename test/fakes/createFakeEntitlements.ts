// OWNER: premium
import type { Entitlements } from '@/services/entitlements/types';

export function createFakeEntitlements({ isPremium = false } = {}): Entitlements {
  return {
    current: async () => ({
      premium: isPremium,
      product: null,
      expiresAt: null,
      willRenew: false,
      checkedAt: 0,
    }),
  };
}
