import type { Schemas } from './types';

/** A failed call. `status` is null, and `code` is `network` or `timeout`, when no response arrived. */
export class ApiError extends Error {
  readonly status: number | null;
  readonly code: string;
  readonly fields: Record<string, string>;
  readonly retryAfterSec: number | null;

  constructor(
    status: number | null,
    body: Schemas['Error'],
    retryAfterSec: number | null = null,
  ) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? {};
    this.retryAfterSec = retryAfterSec;
  }
}

function isErrorBody(body: unknown): body is Schemas['Error'] {
  return typeof body === 'object' && body !== null && 'code' in body;
}

/** `body` may also be a proxy's HTML page, which has no code. */
export function createResponseError(
  status: number,
  body: unknown,
  retryAfterHeader: unknown,
): ApiError {
  return new ApiError(
    status,
    isErrorBody(body)
      ? body
      : { code: 'unexpected_response', message: `HTTP status ${status}` },
    Number(retryAfterHeader) || null,
  );
}

export function getApiErrorCode(error: unknown): string | null {
  return error instanceof ApiError ? error.code : null;
}

/** True when no response arrived or the server failed, so the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof ApiError && (error.status === null || error.status >= 500)
  );
}
