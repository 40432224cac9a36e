import type { SyncTransport } from './types';

export function createSyncTransport(): SyncTransport {
  return {
    defaultServerUrl: null,
    allowsHttp: false,
    // Following a redirect would send the journal to a host that the user did not enter.
    fetch: (request) => fetch(request, { redirect: 'manual', credentials: 'omit' }),
    openSocket(url, { onOpen, onMessage, onClose }) {
      const socket = new WebSocket(url);
      socket.onopen = onOpen;
      socket.onmessage = (event) => onMessage(String(event.data));
      socket.onclose = onClose;
      return {
        send: (text) => socket.send(text),
        close() {
          // Android ignores `close()` on a connecting socket, which would then open and stay open.
          if (socket.readyState === socket.CONNECTING) socket.onopen = () => socket.close();
          else socket.close();
        },
      };
    },
  };
}
