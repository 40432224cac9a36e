import type { DeviceAuthentication } from '@/services/deviceAuthentication/types';

import { getSwitch } from '../switches';
import { simulateDelay } from './simulateDelay';

const PROMPT_DURATION_MS = 600;
const RESULTS = {
  succeed: 'succeeded',
  cancel: 'cancelled',
  fail: 'failed',
  unavailable: 'unavailable',
} as const;

export function createDeviceAuthenticationStandIn(): DeviceAuthentication {
  return {
    async authenticate() {
      await simulateDelay(PROMPT_DURATION_MS);
      return RESULTS[getSwitch('authentication')];
    },
  };
}
