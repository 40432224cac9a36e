import { FREE_ENTITLEMENT } from '@/utils/premiumAccess';

import type { Entitlements } from './types';

/** No store is connected, so nothing is on offer. See docs/connecting-services.md. */
export function createEntitlements(): Entitlements {
  return {
    getOffers: async () => [],
    async purchase(product) {
      throw new Error(`Cannot purchase product "${product}": no store is connected`);
    },
    restore: async () => FREE_ENTITLEMENT,
    current: async () => FREE_ENTITLEMENT,
  };
}
