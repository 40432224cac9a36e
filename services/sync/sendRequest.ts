import { z } from 'zod';

import type { ApiSchemas } from '@/types/sync';

import { ApiError } from './ApiError';

const errorBodySchema = z.looseObject({ code: z.string(), message: z.string() });

export interface RequestResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

interface RequestOptions<Data> {
  timeoutMs: number;
  signal?: AbortSignal;
  /** Tells the API's success from a captive portal's, which also has status 200. */
  isValid(data: Data, response: Response): boolean;
}

function createResponseError(body: unknown, status: number): ApiError {
  if (errorBodySchema.safeParse(body).success) {
    const errorBody = body as ApiSchemas['ErrorResponse'];
    return new ApiError(errorBody.code, errorBody);
  }
  if (status === 413) return new ApiError('payload_too_large');
  return new ApiError(status >= 500 ? 'unavailable' : 'invalid_response');
}

/** Runs one openapi-fetch call with a timeout. Rejects only with an `ApiError`. */
export async function sendRequest<Data>(
  send: (signal: AbortSignal) => Promise<RequestResult<Data>>,
  { timeoutMs, signal, isValid }: RequestOptions<Data>,
): Promise<Data> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) abortRequest();

  let result: RequestResult<Data>;
  try {
    result = await send(controller.signal);
  } catch (error) {
    const isParseError = (error as Error).name === 'SyntaxError';
    throw new ApiError(isParseError ? 'invalid_response' : 'unreachable');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }

  if (!result.response.ok) throw createResponseError(result.error, result.response.status);
  if (!isValid(result.data as Data, result.response)) throw new ApiError('invalid_response');
  return result.data as Data;
}
