import type { SocketHandlers } from '@/services/syncTransport/types';

import { createFakeSyncServer } from './syncServer/createFakeSyncServer';

export const FAKE_SERVER_URL = 'https://journal.example.com';

const UNAUTHORIZED_BODY = JSON.stringify({ code: 'unauthorized', message: 'The token is invalid.' });

function waitForDelay(delayMs: number, signal: AbortSignal) {
  return new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => resolve(clearTimeout(timer)));
  });
}

/** One phone's connection to `server`. Its `switches` apply to the next request. */
export function createFakeSyncTransport(server = createFakeSyncServer()) {
  const switches = {
    delayMs: 0,
    isOffline: false,
    isUnauthorized: false,
    /** Runs after the server has handled a request. It can throw, or return a replacement response. */
    interceptResponse: async (_request: Request): Promise<Response | void> => undefined,
  };
  /** `METHOD /path` of every request that reached the server. */
  const requestLog: string[] = [];

  return {
    server,
    switches,
    requestLog,
    defaultServerUrl: null,
    allowsHttp: false,
    async fetch(request: Request) {
      if (switches.delayMs > 0) await waitForDelay(switches.delayMs, request.signal);
      if (switches.isOffline || request.signal.aborted) throw new TypeError('Network request failed');
      if (switches.isUnauthorized) return new Response(UNAUTHORIZED_BODY, { status: 401 });
      requestLog.push(`${request.method} ${new URL(request.url).pathname}`);
      const response = await server.handleRequest(request);
      return (await switches.interceptResponse(request)) || response;
    },
    openSocket(_url: string, handlers: SocketHandlers) {
      void Promise.resolve().then(switches.isOffline ? handlers.onClose : handlers.onOpen);
      return server.acceptSocket(handlers);
    },
  };
}
