import type { Entitlements } from '@/services/entitlements/types';
import type { Entitlement } from '@/types/premium';

import { getSwitch, setSwitches } from '../switches';
import { createClockStandIn } from './createClockStandIn';
import { buildSampleEntitlement, SAMPLE_OFFERS } from './sampleProducts';
import { simulateDelay } from './simulateDelay';

const SLOW_STORE_MS = 12_000;

async function simulateTransaction(): Promise<void> {
  if (getSwitch('purchase') === 'slow') await simulateDelay(SLOW_STORE_MS);
  if (getSwitch('purchase') === 'fail' || getSwitch('offline') === 'true') {
    throw new Error('The store refused the transaction');
  }
}

/** The `premium` switch is the store account: a purchase sets it. */
export function createEntitlementsStandIn(): Entitlements {
  const clock = createClockStandIn();
  const getEntitlement = (): Entitlement => buildSampleEntitlement(getSwitch('premium'), clock.now());

  return {
    async getOffers() {
      if (getSwitch('offers') === 'slow') await simulateDelay(SLOW_STORE_MS);
      if (getSwitch('offers') === 'failed' || getSwitch('offline') === 'true') {
        throw new Error('The store is unreachable');
      }
      return getSwitch('offers') === 'unavailable' ? [] : SAMPLE_OFFERS;
    },
    async purchase(product) {
      await simulateTransaction();
      if (getSwitch('purchase') === 'cancel') return null;
      await setSwitches({ premium: product });
      return getEntitlement();
    },
    async restore() {
      await simulateTransaction();
      return getEntitlement();
    },
    current: async () => getEntitlement(),
  };
}
