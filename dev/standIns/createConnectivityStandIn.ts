// OWNER: sync
import type { Connectivity } from '@/services/connectivity/types';

export function createConnectivityStandIn(): Connectivity {
  return {};
}
