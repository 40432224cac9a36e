import NetInfo from '@react-native-community/netinfo';

import { createConnectivityState } from './createConnectivityState';
import type { Connectivity } from './types';

export function createConnectivity(): Connectivity {
  // NetInfo's default reachability test requests a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const state = createConnectivityState();
  NetInfo.addEventListener(({ isConnected }) => state.setOnline(isConnected !== false));
  return state;
}
