import type { ApiSchemas, SyncFailure, SyncFailureCode } from '@/types/sync';
import { toOperationError } from '@/utils/errors';

type TransportErrorCode = 'unreachable' | 'invalid_response' | 'payload_too_large';

export type ApiErrorCode = ApiSchemas['ErrorCode'] | TransportErrorCode;

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly details: Partial<ApiSchemas['ErrorResponse']> = {},
  ) {
    super(`Sync request failed with code ${code}`);
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

const FAILURE_CODES: Partial<Record<ApiErrorCode, SyncFailureCode>> = {
  unreachable: 'unreachable',
  invalid_response: 'invalidResponse',
  unsupported_protocol_version: 'incompatibleServer',
  unauthorized: 'unauthorized',
  invalid_code: 'invalidCode',
  code_expired: 'codeExpired',
  invalid_request: 'invalidRequest',
  rate_limited: 'rateLimited',
  quota_exceeded: 'quotaExceeded',
};

export function toSyncFailure(error: unknown): SyncFailure {
  if (!(error instanceof ApiError)) return { code: toOperationError(error).code };
  return {
    code: FAILURE_CODES[error.code] ?? 'serverError',
    retryAfterSeconds: error.details.retryAfterSeconds ?? undefined,
  };
}
