// OWNER: sync
import type { Connectivity } from '@/services/connectivity/types';

export function createFakeConnectivity(): Connectivity {
  return {};
}
