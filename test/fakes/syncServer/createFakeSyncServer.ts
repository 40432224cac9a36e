import { createHash, randomInt, randomUUID } from 'node:crypto';

import { DAY_MS } from '@/constants/time';
import type { SocketHandlers } from '@/services/syncTransport/types';

import {
  copyAccount,
  createAccount,
  exchangeChanges,
  purgeTombstones,
  RouteError,
  storePhoto,
  type Account,
} from './records';

const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_LOOKUP_PHOTO_IDS = 500;
const MAX_SYNC_BODY_BYTES = 4 * 1024 ** 2;
const TOKEN_LIFETIME_MS = 90 * DAY_MS;

export type FakeSyncServer = ReturnType<typeof createFakeSyncServer>;

function createJsonResponse(body: object, status = 200) {
  return new Response(JSON.stringify(body), { status, headers: { 'Content-Type': 'application/json' } });
}

async function readFilePart(request: Request) {
  const body = Buffer.from(await request.arrayBuffer());
  const boundary = request.headers.get('Content-Type').split('boundary=')[1];
  return Uint8Array.from(
    body.subarray(body.indexOf('\r\n\r\n') + 4, body.lastIndexOf(`\r\n--${boundary}--`)),
  );
}

/** The API's routes in memory. test/integration runs one contract suite against this and the real server. */
export function createFakeSyncServer({
  pageSize = 500,
  now = () => Date.parse('2027-06-14T12:00:00Z'),
} = {}) {
  let accountsByEmail = new Map<string, Account>();
  const codesByEmail = new Map<string, { code: string; attemptCount: number }>();
  const sessionsByToken = new Map<string, { email: string }>();
  const sessionsBySocket = new Map<SocketHandlers, { email: string }>();
  const limits = { photoQuotaCount: Infinity };

  function publishNotice(email: string, type: string) {
    for (const [socket, session] of sessionsBySocket) {
      if (session.email === email) socket.onMessage(JSON.stringify({ type }));
    }
  }

  function revokeSessions(isRevoked: (session: { email: string }) => boolean) {
    for (const [token, session] of sessionsByToken) if (isRevoked(session)) sessionsByToken.delete(token);
    for (const [socket, session] of sessionsBySocket) {
      if (isRevoked(session) && sessionsBySocket.delete(socket)) socket.onClose();
    }
  }

  function issueToken(session: { email: string }) {
    const token = randomUUID();
    sessionsByToken.set(token, session);
    return { token, accountId: accountsByEmail.get(session.email).id, expiresAt: now() + TOKEN_LIFETIME_MS };
  }

  function issueCode(email: string) {
    if (!/^[^@\s]+@[^@\s]+\.[^@\s]+$/.test(email)) throw new RouteError(422, 'invalid_request');
    if (codesByEmail.has(email)) throw new RouteError(429, 'rate_limited', { retryAfterSeconds: 60 });
    codesByEmail.set(email, { code: String(randomInt(1_000_000)).padStart(6, '0'), attemptCount: 0 });
    return createJsonResponse({ expiresInSeconds: 600, resendAfterSeconds: 60 }, 202);
  }

  function redeemCode(email: string, code: string) {
    const stored = codesByEmail.get(email);
    if (stored?.attemptCount >= MAX_ATTEMPTS_PER_CODE) throw new RouteError(401, 'code_expired');
    if (stored?.code !== code) {
      if (stored) stored.attemptCount += 1;
      throw new RouteError(401, 'invalid_code');
    }
    codesByEmail.delete(email);
    if (!accountsByEmail.has(email)) accountsByEmail.set(email, createAccount(email));
    return createJsonResponse(issueToken({ email }));
  }

  async function handleSync(account: Account, request: Request) {
    const text = await request.text();
    if (Buffer.byteLength(text) > MAX_SYNC_BODY_BYTES)
      return new Response('Content Too Large', { status: 413 });
    const previousSequence = account.lastSequence;
    const response = exchangeChanges(account, JSON.parse(text), pageSize);
    if (account.lastSequence > previousSequence) publishNotice(account.email, 'recordsChanged');
    return createJsonResponse(response);
  }

  async function handlePhotoLookup(account: Account, request: Request) {
    const { photoIds } = await request.json();
    if (photoIds.length > MAX_LOOKUP_PHOTO_IDS) throw new RouteError(422, 'invalid_request');
    return createJsonResponse({
      missingPhotoIds: photoIds.filter((photoId) => !account.photos.has(photoId)),
    });
  }

  async function handleMedia(account: Account, request: Request, photoId: string) {
    const storedBytes = account.photos.get(photoId);
    if (request.method === 'GET') {
      if (!storedBytes) throw new RouteError(404, 'photo_not_found');
      return new Response(storedBytes.slice(), { headers: { 'Content-Type': 'image/jpeg' } });
    }
    const bytes = await readFilePart(request);
    if (bytes[0] !== 0xff || bytes[1] !== 0xd8) throw new RouteError(415, 'unsupported_media_type');
    if (storedBytes && Buffer.compare(storedBytes, bytes) !== 0) throw new RouteError(409, 'photo_mismatch');
    if (!storedBytes && account.photos.size >= limits.photoQuotaCount)
      throw new RouteError(403, 'quota_exceeded');
    if (!storedBytes) storePhoto(account, photoId, bytes);
    publishNotice(account.email, 'mediaChanged');
    const sha256 = createHash('sha256').update(bytes).digest('hex');
    return createJsonResponse({ sha256, byteCount: bytes.length });
  }

  async function routeRequest(request: Request) {
    const { pathname } = new URL(request.url);
    if (pathname === '/health') return createJsonResponse({ service: 'volvelle', protocolVersion: 1 });
    if (pathname === '/auth/request' || pathname === '/auth/verify') {
      const { email, code } = await request.json();
      return code ? redeemCode(email.toLowerCase(), code) : issueCode(email.toLowerCase());
    }

    const session = sessionsByToken.get(request.headers.get('Authorization')?.replace('Bearer ', ''));
    if (!session) throw new RouteError(401, 'unauthorized');
    const account = accountsByEmail.get(session.email);
    if (pathname === '/sync') return handleSync(account, request);
    if (pathname === '/media/missing') return handlePhotoLookup(account, request);
    if (pathname.startsWith('/media/'))
      return handleMedia(account, request, pathname.slice('/media/'.length));
    if (pathname === '/auth/renew') return createJsonResponse(issueToken(session));
    if (pathname === '/auth/sign-out') {
      revokeSessions((candidate) => candidate === session);
    } else if (pathname === '/account') {
      accountsByEmail.delete(session.email);
      revokeSessions(({ email }) => email === session.email);
    } else {
      return new Response('Not Found', { status: 404 });
    }
    return new Response(null, { status: 204 });
  }

  const copyAccounts = (accounts: Map<string, Account>) =>
    new Map([...accounts].map(([email, account]) => [email, copyAccount(account)]));

  return {
    limits,
    async handleRequest(request: Request) {
      try {
        return await routeRequest(request);
      } catch (error) {
        if (!(error instanceof RouteError)) throw error;
        return createJsonResponse({ code: error.code, message: error.code, ...error.details }, error.status);
      }
    },
    acceptSocket(handlers: SocketHandlers) {
      return {
        send(text: string) {
          const session = sessionsByToken.get(JSON.parse(text).token);
          if (!session) return handlers.onClose();
          sessionsBySocket.set(handlers, session);
          handlers.onMessage(JSON.stringify({ type: 'ready' }));
        },
        close: () => void sessionsBySocket.delete(handlers),
      };
    },
    getCode: async (email: string) => codesByEmail.get(email).code,
    /** Simulates the end of the code's lifetime or resend interval. */
    expireCode: (email: string) => void (codesByEmail.get(email).attemptCount = MAX_ATTEMPTS_PER_CODE),
    allowResend: (email: string) => void codesByEmail.delete(email),
    getAccount: (email: string) => accountsByEmail.get(email),
    revokeAllSessions: () => revokeSessions(() => true),
    /** Purges every tombstone, as if 31 days had passed. */
    runPurge: async () => accountsByEmail.forEach(purgeTombstones),
    createBackup: () => copyAccounts(accountsByEmail),
    restoreBackup: (backup: Map<string, Account>) => void (accountsByEmail = copyAccounts(backup)),
  };
}
