export type ServerUrlResult = { serverUrl: string } | { error: 'invalidAddress' | 'httpsRequired' };

const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** Returns the canonical form of a typed server address. Without a scheme, it is HTTPS. */
export function parseServerUrl(address: string, allowsHttp: boolean): ServerUrlResult {
  const text = address.trim();
  const url = /\s/.test(text) ? null : parseUrl(SCHEME_PATTERN.test(text) ? text : `https://${text}`);
  if (!url || !['https:', 'http:'].includes(url.protocol) || url.username || url.password) {
    return { error: 'invalidAddress' };
  }
  if (url.protocol === 'http:' && !allowsHttp) return { error: 'httpsRequired' };
  return { serverUrl: `${url.protocol}//${url.host.toLowerCase()}${url.pathname.replace(/\/+$/, '')}` };
}

/** Omits `https://`, which `parseServerUrl` assumes. */
export function formatServerUrl(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}
