import { createConnectivityState } from '@/services/connectivity/createConnectivityState';

/** Starts online; `setOnline` changes that. */
export function createFakeConnectivity() {
  return createConnectivityState();
}
