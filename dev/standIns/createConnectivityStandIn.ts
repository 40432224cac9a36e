import { createConnectivityState } from '@/services/connectivity/createConnectivityState';
import type { Connectivity } from '@/services/connectivity/types';

import { getSwitch } from '../switches';

const POLL_INTERVAL_MS = 200;

/** Follows the `offline` switch. */
export function createConnectivityStandIn(): Connectivity {
  const state = createConnectivityState();
  const isOnline = (): boolean => getSwitch('offline') === 'false';
  state.setOnline(isOnline());
  setInterval(() => state.setOnline(isOnline()), POLL_INTERVAL_MS);
  return { isOnline, subscribe: state.subscribe };
}
