import { Buffer } from 'buffer';
import createClient from 'openapi-fetch';
import { z } from 'zod';

import { MINUTE_MS } from '@/constants/time';
import type { SyncTransport } from '@/services/syncTransport/types';
import type { paths } from '@/types/api/schema';
import type { ApiSchemas } from '@/types/sync';

import { ApiError, hasErrorCode } from './ApiError';
import { sendRequest, type RequestResult } from './sendRequest';

const PROTOCOL_VERSION = 1;
const REQUEST_TIMEOUT_MS = 15_000;
const TRANSFER_TIMEOUT_MS = 3 * MINUTE_MS;

const healthSchema = z.object({ service: z.literal('volvelle'), protocolVersion: z.number() });
const codeSchema = z.object({ expiresInSeconds: z.number(), resendAfterSeconds: z.number() });
const sessionSchema = z.object({ token: z.string(), accountId: z.string(), expiresAt: z.number() });
const photoSchema = z.object({ sha256: z.string() });
const missingPhotosSchema = z.object({ missingPhotoIds: z.array(z.string()) });
const syncSchema = z.object({
  results: z.array(z.unknown()),
  changes: z.array(z.unknown()),
  cursor: z.string(),
  hasMore: z.boolean(),
});

/** Every method rejects with an `ApiError`. */
export interface ApiClient {
  checkServer(): Promise<void>;
  requestCode(email: string): Promise<ApiSchemas['CodeResponse']>;
  verifyCode(email: string, code: string): Promise<ApiSchemas['SessionResponse']>;
  renewSession(): Promise<ApiSchemas['SessionResponse']>;
  revokeSession(): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Each of `changes` is the JSON of a `SyncRecord`, which the caller has already built to measure the page. */
  exchangeChanges(cursor: string | null, changes: string[]): Promise<ApiSchemas['SyncResponse']>;
  /** Resolves to the `photoIds` (at most 500) that the account has no file for. */
  findMissingPhotoIds(photoIds: string[]): Promise<string[]>;
  uploadPhoto(photoId: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null if the photo is not uploaded yet. */
  downloadPhoto(photoId: string): Promise<Uint8Array<ArrayBuffer> | null>;
}

interface ApiClientOptions {
  serverUrl: string;
  /** Read on every request, so that a renewed token applies at once. */
  getToken?: () => string;
  signal?: AbortSignal;
}

const matchesSchema = (schema: z.ZodType) => (data: unknown) => schema.safeParse(data).success;
const hasNoContent = (_data: unknown, response: Response): boolean => response.status === 204;
const isJpeg = (_data: unknown, response: Response): boolean =>
  response.headers.get('Content-Type') === 'image/jpeg';

/** React Native's `Blob` cannot hold bytes from JavaScript, so `FormData` cannot either. */
function encodeFilePart(bytes: Uint8Array, boundary: string): Uint8Array {
  const headers =
    'Content-Disposition: form-data; name="file"; filename="photo.jpg"\r\nContent-Type: image/jpeg';
  const opening = Buffer.from(`--${boundary}\r\n${headers}\r\n\r\n`);
  const closing = Buffer.from(`\r\n--${boundary}--\r\n`);
  const body = new Uint8Array(opening.length + bytes.length + closing.length);
  body.set(opening);
  body.set(bytes, opening.length);
  body.set(closing, opening.length + bytes.length);
  return body;
}

function serializeSyncRequest(
  { protocolVersion, cursor }: ApiSchemas['SyncRequest'],
  changes: string[],
): string {
  return `{"protocolVersion":${protocolVersion},"cursor":${JSON.stringify(cursor)},"changes":[${changes.join()}]}`;
}

export function createApiClient(transport: SyncTransport, options: ApiClientOptions): ApiClient {
  const client = createClient<paths>({
    baseUrl: options.serverUrl,
    fetch(request) {
      if (options.getToken) request.headers.set('Authorization', `Bearer ${options.getToken()}`);
      return transport.fetch(request);
    },
  });

  function request<Data>(
    send: (signal: AbortSignal) => Promise<RequestResult<Data>>,
    isValid: (data: Data, response: Response) => boolean,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ): Promise<Data> {
    return sendRequest(send, { isValid, timeoutMs, signal: options.signal });
  }

  return {
    async checkServer() {
      const health = await request(
        (signal) => client.GET('/health', { signal }),
        matchesSchema(healthSchema),
      );
      if (health.protocolVersion !== PROTOCOL_VERSION) throw new ApiError('unsupported_protocol_version');
    },
    requestCode: (email) =>
      request(
        (signal) => client.POST('/auth/request', { body: { email }, signal }),
        matchesSchema(codeSchema),
      ),
    verifyCode: (email, code) =>
      request(
        (signal) => client.POST('/auth/verify', { body: { email, code }, signal }),
        matchesSchema(sessionSchema),
      ),
    renewSession: () =>
      request((signal) => client.POST('/auth/renew', { signal }), matchesSchema(sessionSchema)),
    async revokeSession() {
      await request((signal) => client.POST('/auth/sign-out', { signal }), hasNoContent);
    },
    async deleteAccount() {
      await request((signal) => client.DELETE('/account', { signal }), hasNoContent, TRANSFER_TIMEOUT_MS);
    },
    exchangeChanges: (cursor, changes) =>
      request(
        (signal) =>
          client.POST('/sync', {
            body: { protocolVersion: PROTOCOL_VERSION, cursor, changes: [] },
            bodySerializer: (body) => serializeSyncRequest(body, changes),
            signal,
          }),
        (data) => matchesSchema(syncSchema)(data) && data.results.length === changes.length,
        TRANSFER_TIMEOUT_MS,
      ),
    async findMissingPhotoIds(photoIds) {
      const { missingPhotoIds } = await request(
        (signal) => client.POST('/media/missing', { body: { photoIds }, signal }),
        matchesSchema(missingPhotosSchema),
      );
      return missingPhotoIds;
    },
    async downloadPhoto(photoId) {
      const params = { path: { photoId } };
      try {
        const content = await request(
          (signal) => client.GET('/media/{photoId}', { params, parseAs: 'arrayBuffer', signal }),
          isJpeg,
          TRANSFER_TIMEOUT_MS,
        );
        return new Uint8Array(content);
      } catch (error) {
        if (hasErrorCode(error, 'photo_not_found')) return null;
        throw error;
      }
    },
    async uploadPhoto(photoId, bytes) {
      const boundary = `photo-${photoId}`;
      await request(
        (signal) =>
          client.PUT('/media/{photoId}', {
            params: { path: { photoId } },
            headers: { 'Content-Type': `multipart/form-data; boundary=${boundary}` },
            // The generated type of a binary part is `string`; `bodySerializer` supplies the bytes.
            body: { file: '' },
            bodySerializer: () => encodeFilePart(bytes, boundary),
            signal,
          }),
        matchesSchema(photoSchema),
        TRANSFER_TIMEOUT_MS,
      );
    },
  };
}
