import type { RandomSource } from '@/services/random/types';
import type { Socket, SyncTransport } from '@/services/syncTransport/types';
import { getBackoffDelayMs } from '@/utils/backoff';

export type Notice = 'ready' | 'recordsChanged' | 'mediaChanged' | 'disconnected';

interface SubscriptionOptions {
  serverUrl: string;
  getToken(): string;
  onNotice(notice: Notice): void;
  signal: AbortSignal;
  random: RandomSource;
}

function parseNotice(text: string): Notice | undefined {
  try {
    return JSON.parse(text).type;
  } catch {
    return undefined;
  }
}

/** Keeps a WebSocket open until `signal` aborts, and reconnects with backoff. */
export function subscribeToNotices(
  transport: SyncTransport,
  { serverUrl, getToken, onNotice, signal, random }: SubscriptionOptions,
): void {
  let socket: Socket;
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function connect(): void {
    socket = transport.openSocket(`${serverUrl.replace(/^http/, 'ws')}/live`, {
      // A token in the URL would be written to the logs of the server and its proxy.
      onOpen: () => socket.send(JSON.stringify({ token: getToken() })),
      onMessage(text) {
        const notice = parseNotice(text);
        if (notice === 'ready') failureCount = 0;
        if (notice && !signal.aborted) onNotice(notice);
      },
      onClose() {
        if (signal.aborted) return;
        failureCount += 1;
        reconnectTimer = setTimeout(connect, getBackoffDelayMs(failureCount, random.getFraction()));
        onNotice('disconnected');
      },
    });
  }

  connect();
  signal.addEventListener('abort', () => {
    clearTimeout(reconnectTimer);
    socket.close();
  });
}
