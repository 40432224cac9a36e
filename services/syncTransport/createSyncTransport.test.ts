import { createSyncTransport } from './createSyncTransport';

const CONNECTING = 0;
const OPEN = 1;

function openSocket(readyState) {
  const nativeSocket = { readyState, CONNECTING, close: jest.fn() };
  globalThis.WebSocket = jest.fn(() => nativeSocket);
  const handlers = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  const socket = createSyncTransport().openSocket('wss://journal.example.com/live', handlers);
  return { socket, nativeSocket };
}

test('closes an open socket at once', () => {
  const { socket, nativeSocket } = openSocket(OPEN);

  socket.close();

  expect(nativeSocket.close).toHaveBeenCalledTimes(1);
});

test('closes a connecting socket when it opens', () => {
  const { socket, nativeSocket } = openSocket(CONNECTING);

  socket.close();
  expect(nativeSocket.close).not.toHaveBeenCalled();
  nativeSocket.onopen();

  expect(nativeSocket.close).toHaveBeenCalledTimes(1);
});
