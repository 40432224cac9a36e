import { parseServerUrl } from './serverUrl';

test.each([
  ['journal.example.com', 'https://journal.example.com'],
  ['  HTTPS://Journal.Example.com:443/ ', 'https://journal.example.com'],
  ['example.com:8443/volvelle/?from=mail#top', 'https://example.com:8443/volvelle'],
])('reads %j as %s', (address, serverUrl) => {
  expect(parseServerUrl(address, false)).toEqual({ serverUrl });
});

test.each(['', 'my server', 'ftp://example.com', 'mira@example.com', 'https://'])('refuses %j', (address) => {
  expect(parseServerUrl(address, false)).toEqual({ error: 'invalidAddress' });
});

test('refuses HTTP unless the transport allows it', () => {
  expect(parseServerUrl('http://example.com', false)).toEqual({ error: 'httpsRequired' });
  expect(parseServerUrl('http://example.com', true)).toEqual({ serverUrl: 'http://example.com' });
});
