import { createFakeSyncTransport, FAKE_SERVER_URL } from '@/test/fakes/createFakeSyncTransport';

import { createApiClient } from './createApiClient';

afterEach(() => jest.useRealTimers());

test('reports a server that does not answer within the timeout as unreachable', async () => {
  jest.useFakeTimers();
  const transport = createFakeSyncTransport();
  transport.switches.delayMs = 60_000;

  const outcome = createApiClient(transport, { serverUrl: FAKE_SERVER_URL })
    .checkServer()
    .catch((error) => error);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await outcome).toMatchObject({ code: 'unreachable' });
});

test('refuses a server with another protocol version', async () => {
  const transport = createFakeSyncTransport();
  transport.switches.interceptResponse = async () =>
    new Response('{"service":"volvelle","protocolVersion":2}');

  await expect(
    createApiClient(transport, { serverUrl: FAKE_SERVER_URL }).checkServer(),
  ).rejects.toMatchObject({
    code: 'unsupported_protocol_version',
  });
});
