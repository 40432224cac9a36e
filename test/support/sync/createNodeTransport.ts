import WebSocket from 'ws';

import { createSyncTransport } from '@/services/syncTransport/createSyncTransport';
import type { SyncTransport } from '@/services/syncTransport/types';

/** The app's transport with `ws` for sockets, since Node 20 has no global `WebSocket`. */
export function createNodeTransport(): SyncTransport {
  return {
    ...createSyncTransport(),
    allowsHttp: true,
    openSocket(url, { onOpen, onMessage, onClose }) {
      return new WebSocket(url)
        .on('open', onOpen)
        .on('message', (data) => onMessage(String(data)))
        .on('close', onClose)
        .on('error', () => undefined);
    },
  };
}
