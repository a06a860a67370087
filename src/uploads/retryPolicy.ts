import { ApiError, getApiErrorCode, isTransientError } from '../api/errors';
import { REQUEST_TIMEOUT_MS } from '../config/limits';
import { getDeviceErrorCode } from '../device/errors';
import type { PendingUpload } from '../store/uploadQueue';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120_000;
const MAX_STALL_TIMEOUT_MS = 480_000;
const MAX_SERVER_ERROR_COUNT = 3;

/** After a 401 the session ends, and the capture waits for the account's next sign-in. */
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

export interface FailureOutcome {
  changes: Partial<PendingUpload>;
  /** Null if the upload waits for Retry or Discard. */
  retryDelayMs: number | null;
}

/**
 * iOS may omit the progress events of a healthy upload, which a fixed timeout
 * would then cancel on every attempt. Each stall therefore doubles the timeout.
 */
export function computeStallTimeoutMs({ stallCount }: PendingUpload): number {
  return Math.min(REQUEST_TIMEOUT_MS * 2 ** stallCount, MAX_STALL_TIMEOUT_MS);
}

function getErrorCode(error: unknown): string {
  if (error instanceof ApiError && error.status === 413) {
    // The proxy's 413 has no code.
    return 'media_too_large';
  }
  return getApiErrorCode(error) ?? getDeviceErrorCode(error);
}

function isRetryable(error: unknown): error is ApiError {
  return (
    isTransientError(error) ||
    (error instanceof ApiError &&
      RETRYABLE_CLIENT_STATUSES.includes(error.status ?? 0))
  );
}

export function classifyFailure(
  upload: PendingUpload,
  error: unknown,
): FailureOutcome {
  const failure = {
    attempts: upload.attempts + 1,
    errorCode: getErrorCode(error),
  };
  if (!isRetryable(error)) {
    // Retry starts again from the file. The idempotency key prevents a second spot.
    return {
      changes: { ...failure, state: 'failed', mediaId: null, spotId: null },
      retryDelayMs: null,
    };
  }

  const serverErrorCount =
    error.status === 500 ? upload.serverErrorCount + 1 : 0;
  if (serverErrorCount >= MAX_SERVER_ERROR_COUNT) {
    return { changes: { ...failure, state: 'failed' }, retryDelayMs: null };
  }

  const isStall = error.code === 'timeout' && upload.mediaId === null;
  const backoffMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** upload.attempts,
    MAX_RETRY_DELAY_MS,
  );
  return {
    changes: {
      ...failure,
      state: 'queued',
      serverErrorCount,
      stallCount: upload.stallCount + (isStall ? 1 : 0),
    },
    retryDelayMs: Math.max(backoffMs, (error.retryAfterSec ?? 0) * 1000),
  };
}
