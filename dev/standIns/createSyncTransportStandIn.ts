import Constants from 'expo-constants';

import { createSyncTransport } from '@/services/syncTransport/createSyncTransport';
import type { SyncTransport } from '@/services/syncTransport/types';

import { getSwitch } from '../switches';

const DEVELOPMENT_API_PORT = 8000;

/** The real transport, with HTTP allowed, the development API preset and the `offline` switch obeyed. */
export function createSyncTransportStandIn(): SyncTransport {
  const transport = createSyncTransport();
  // On a phone, the API runs on the computer that serves the bundle.
  const hostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';
  return {
    ...transport,
    defaultServerUrl: `http://${hostname}:${DEVELOPMENT_API_PORT}`,
    allowsHttp: true,
    async fetch(request) {
      if (getSwitch('offline') === 'true') throw new TypeError('Network request failed');
      return transport.fetch(request);
    },
  };
}
