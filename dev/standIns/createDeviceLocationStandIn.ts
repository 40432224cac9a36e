import type { DeviceLocation } from '@/services/deviceLocation/types';

import { getSwitch } from '../switches';
import { simulateDelay } from './simulateDelay';

const EDINBURGH_CASTLE = { lat: 55.9486, lng: -3.1999 };
const POSITION_DELAY_MS = 600;

export function createDeviceLocationStandIn(): DeviceLocation {
  return {
    async getCurrentLocation() {
      const outcome = getSwitch('location');
      if (outcome === 'denied') return { status: 'denied' };
      await simulateDelay(outcome === 'timeout' ? undefined : POSITION_DELAY_MS);
      return outcome === 'timeout'
        ? { status: 'timeout' }
        : { status: 'found', coordinate: EDINBURGH_CASTLE };
    },
  };
}
