/** Text limits count Unicode code points, after trimming. */
export const HANDLE_MIN_LENGTH = 3;
export const HANDLE_MAX_LENGTH = 20;
export const DISPLAY_NAME_MAX_LENGTH = 40;
export const BIO_MAX_LENGTH = 160;
export const CAPTION_MAX_LENGTH = 200;
export const COMMENT_MAX_LENGTH = 500;
export const REPORT_NOTE_MAX_LENGTH = 500;
export const SEARCH_MIN_LENGTH = 2;
export const SEARCH_MAX_LENGTH = 100;
export const SIGN_IN_CODE_LENGTH = 6;

export const REQUEST_TIMEOUT_MS = 15_000;

export const MEDIA_MAX_BYTES = 25_000_000;
export const PHOTO_MAX_EDGE_PX = 2048;
export const PHOTO_JPEG_QUALITY = 80;
export const VIDEO_MAX_DURATION_SEC = 15;
export const VIDEO_MAX_EDGE_PX = 1280;
export const VIDEO_BITRATE_BPS = 2_000_000;

export const FIX_MAX_AGE_MS = 30_000;
export const FIX_MAX_ACCURACY_M = 100;
