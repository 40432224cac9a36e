// OWNER: premium
import { getSwitch } from '@/dev/switches';
import type { Entitlements } from '@/services/entitlements/types';

export function createEntitlementsStandIn(): Entitlements {
  return {
    current: async () => ({
      premium: getSwitch('premium') !== 'none',
      product: null,
      expiresAt: null,
      willRenew: false,
      checkedAt: 0,
    }),
  };
}
