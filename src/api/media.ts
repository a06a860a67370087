import { REQUEST_TIMEOUT_MS } from '../config/limits';
import { getDeviceErrorCode } from '../device/errors';
import type { FileService, UploadResponse } from '../device/files';
import {
  apiClient,
  getAuthorizationHeader,
  reportUnauthorized,
} from './client';
import { ApiError, createResponseError } from './errors';
import type { Schemas } from './types';

const MIME_TYPES = { photo: 'image/jpeg', video: 'video/mp4' };

interface MediaUpload {
  fileUri: string;
  mediaType: Schemas['MediaType'];
  /** The longest interval between two progress events. */
  stallTimeoutMs?: number;
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

async function sendFile(
  files: FileService,
  authorizationHeader: string,
  {
    fileUri,
    mediaType,
    stallTimeoutMs = REQUEST_TIMEOUT_MS,
    signal,
    onProgress,
  }: MediaUpload,
): Promise<UploadResponse> {
  const controller = new AbortController();
  const abortUpload = (): void => controller.abort();
  let stallTimer = setTimeout(abortUpload, stallTimeoutMs);
  let sentFraction = 0;
  signal?.addEventListener('abort', abortUpload);

  try {
    return await files.upload({
      url: apiClient.getUri({ url: '/media' }),
      headers: { Authorization: authorizationHeader },
      fileUri,
      mimeType: MIME_TYPES[mediaType],
      signal: controller.signal,
      onProgress(fraction) {
        if (fraction > sentFraction) {
          sentFraction = fraction;
          clearTimeout(stallTimer);
          stallTimer = setTimeout(abortUpload, stallTimeoutMs);
          onProgress?.(fraction);
        }
      },
    });
  } catch (error) {
    if (signal?.aborted || getDeviceErrorCode(error) === 'file_missing') {
      throw error;
    }
    throw new ApiError(null, {
      code: controller.signal.aborted ? 'timeout' : 'network',
      message: `Upload ended at fraction=${sentFraction}: ${error}`,
    });
  } finally {
    clearTimeout(stallTimer);
    signal?.removeEventListener('abort', abortUpload);
  }
}

/** A proxy answers with HTML. */
function parseErrorBody(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

/** Rejects with an `ApiError`, or with the device's error if the file is missing or `signal` aborts. */
export async function uploadMedia(
  files: FileService,
  upload: MediaUpload,
): Promise<Schemas['Media']> {
  const authorizationHeader = getAuthorizationHeader();
  const { status, headers, body } = await sendFile(
    files,
    authorizationHeader ?? '',
    upload,
  );
  if (status === 201) {
    return JSON.parse(body);
  }
  if (status === 401) {
    reportUnauthorized(authorizationHeader);
  }
  throw createResponseError(
    status,
    parseErrorBody(body),
    headers['retry-after'],
  );
}
