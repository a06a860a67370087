import { ApiError, getApiErrorCode } from '../api/errors';
import { uploadMedia } from '../api/media';
import { createSpot, fetchCreatedSpot } from '../api/spotCreation';
import type { Schemas } from '../api/types';
import { MEDIA_MAX_BYTES } from '../config/limits';
import type { DeviceServices } from '../device/services';
import type { PendingUpload } from '../store/uploadQueue';
import type { CaptureStorage } from './CaptureStorage';
import { computeStallTimeoutMs } from './retryPolicy';

export interface Attempt {
  key: string;
  storage: CaptureStorage;
  device: Pick<DeviceServices, 'compression' | 'crashReporting' | 'files'>;
  signal: AbortSignal;
  /** Runs from 0 to 1 for the compression, and again for the upload. */
  onProgress(fraction: number): void;
}

/** Every step starts here, so none runs after a discard or with the next account's token. */
function requireUpload({ key, storage, signal }: Attempt): PendingUpload {
  const upload = storage.findUpload(key);
  if (!upload || signal.aborted) {
    throw new Error(`The attempt for key=${key} was cancelled`);
  }
  return upload;
}

async function compressFile(attempt: Attempt): Promise<void> {
  const { key, storage, device, signal, onProgress } = attempt;
  const upload = requireUpload(attempt);
  storage.updateUpload(key, { state: 'compressing' });
  const originalUri = device.files.getUri(upload.fileName);
  const compressedUri = await (upload.mediaType === 'photo'
    ? device.compression.resizePhoto(originalUri)
    : device.compression.compressVideo(originalUri, onProgress));

  if (compressedUri === originalUri) {
    return storage.updateUpload(key, { isCompressed: true });
  }
  try {
    if (!signal.aborted) {
      await storage.saveCompressedFile(upload, compressedUri);
    }
  } finally {
    await device.files.remove(compressedUri);
  }
}

/** A server that refuses a body may reset the connection, which the queue would retry for ever. */
async function assertSizeWithinLimit(attempt: Attempt): Promise<void> {
  const { files } = attempt.device;
  const { fileName } = requireUpload(attempt);
  const sizeBytes = await files.getSizeBytes(files.getUri(fileName));
  if (sizeBytes > MEDIA_MAX_BYTES) {
    throw new ApiError(413, {
      code: 'media_too_large',
      message: `sizeBytes=${sizeBytes} exceeds ${MEDIA_MAX_BYTES}`,
    });
  }
}

/** Resolves to the media id. */
async function uploadFile(attempt: Attempt): Promise<string> {
  const { key, storage, device, signal, onProgress } = attempt;
  if (!requireUpload(attempt).isCompressed) {
    // The server also accepts the original, and compresses it itself.
    await compressFile(attempt).catch(device.crashReporting.recordError);
  }
  await assertSizeWithinLimit(attempt);

  const upload = requireUpload(attempt);
  onProgress(0);
  storage.updateUpload(key, { state: 'uploading' });
  const media = await uploadMedia(device.files, {
    fileUri: device.files.getUri(upload.fileName),
    mediaType: upload.mediaType,
    stallTimeoutMs: computeStallTimeoutMs(upload),
    signal,
    onProgress,
  });
  storage.updateUpload(key, { mediaId: media.id, serverErrorCount: 0 });
  return media.id;
}

function sendSpot(attempt: Attempt, mediaId: string): Promise<Schemas['Spot']> {
  const { idempotencyKey, caption, lat, lng, accuracyM, capturedAt } =
    requireUpload(attempt);
  attempt.onProgress(1);
  attempt.storage.updateUpload(idempotencyKey, { state: 'uploading' });
  return createSpot(
    { idempotencyKey, mediaId, caption, lat, lng, accuracyM, capturedAt },
    attempt.signal,
  );
}

async function resumePosting(attempt: Attempt): Promise<Schemas['Spot']> {
  const { mediaId, spotId } = requireUpload(attempt);
  if (spotId) {
    return fetchCreatedSpot(spotId, attempt.signal);
  }
  if (mediaId) {
    try {
      return await sendSpot(attempt, mediaId);
    } catch (error) {
      if (getApiErrorCode(error) !== 'media_not_found') {
        throw error;
      }
      // The server removes unattached media after 24 hours.
      attempt.storage.updateUpload(attempt.key, { mediaId: null });
    }
  }
  return sendSpot(attempt, await uploadFile(attempt));
}

/**
 * Runs the steps that the capture has not completed: compress, upload, create the spot.
 * Resolves to a spot that is `live`, or `uploading` while the server transcodes its video.
 */
export async function postUpload(attempt: Attempt): Promise<Schemas['Spot']> {
  const spot = await resumePosting(attempt);
  if (spot.status === 'deleted') {
    throw new ApiError(410, {
      code: 'spot_removed',
      message: `Spot id=${spot.id} has status=deleted`,
    });
  }
  return spot;
}
