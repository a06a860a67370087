import type { PendingUpload } from '../../store/uploadQueue';
import { formatQuantity } from '../../utils/format';

const FAILURE_MESSAGES: Record<string, string> = {
  file_missing: 'The file is no longer on this phone.',
  media_resolution_too_high: 'Its resolution is too high to post.',
  media_too_large: "It's over the 25 MB limit.",
  media_unreadable: "The file couldn't be read.",
  spot_not_found: "The video couldn't be processed.",
  spot_removed: 'It was posted, and has since been removed.',
  video_frame_rate_too_high: 'Its frame rate is too high to post.',
  video_too_long: "It's longer than 15 seconds.",
};

const DELAY_MESSAGES: Record<string, string> = {
  network: "Can't connect. Trying again soon.",
  rate_limited: 'Posting limit reached. Trying again later.',
  timeout: 'Weak connection. Trying again soon.',
};

const PERMANENT_ERROR_CODES = ['file_missing', 'spot_removed'];

export function isInProgress({ state }: PendingUpload): boolean {
  return state === 'compressing' || state === 'uploading';
}

export function canRetry(upload: PendingUpload): boolean {
  return (
    !isInProgress(upload) &&
    upload.errorCode !== null &&
    !PERMANENT_ERROR_CODES.includes(upload.errorCode)
  );
}

/** Says why a capture is not in progress. */
export function describeWait(
  { state, errorCode, spotId }: PendingUpload,
  isOnline: boolean,
): string {
  if (state === 'failed') {
    return FAILURE_MESSAGES[errorCode ?? ''] ?? 'Something went wrong.';
  }
  if (!isOnline) {
    return "It'll post when you're back online.";
  }
  if (errorCode) {
    return DELAY_MESSAGES[errorCode] ?? 'Server trouble. Trying again soon.';
  }
  return spotId ? 'Processing video…' : 'Waiting to upload';
}

export interface QueueSummary {
  /** The capture that the card pictures. */
  upload: PendingUpload;
  title: string;
  /** Null while `upload` is in progress. */
  description: string | null;
}

/** Progress takes precedence over failures, and failures over waiting. Null for an empty queue. */
export function summarizeQueue(
  uploads: PendingUpload[],
  isOnline: boolean,
): QueueSummary | null {
  const failedUploads = uploads.filter(({ state }) => state === 'failed');
  const waitingCount = uploads.length - failedUploads.length;
  const waitingSpots = formatQuantity(waitingCount, 'spot');

  const activeUpload = uploads.find(isInProgress);
  if (isOnline && activeUpload) {
    return {
      upload: activeUpload,
      title: `Posting ${waitingCount === 1 ? 'your spot' : waitingSpots}`,
      description: null,
    };
  }
  if (failedUploads[0]) {
    return {
      upload: failedUploads[0],
      title: `${formatQuantity(failedUploads.length, 'spot')} didn't post`,
      description: 'Tap to retry or discard.',
    };
  }
  if (uploads[0]) {
    return {
      upload: uploads[0],
      title: `${waitingSpots} waiting`,
      description:
        !isOnline && waitingCount > 1
          ? "They'll post when you're back online."
          : describeWait(uploads[0], isOnline),
    };
  }
  return null;
}
