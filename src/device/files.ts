export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** Sent as the multipart field `file`. */
  fileUri: string;
  mimeType: string;
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. iOS may omit these events. */
  onProgress(fraction: number): void;
}

export interface UploadResponse {
  status: number;
  /** Header names are lower case. */
  headers: Record<string, string>;
  body: string;
}

/**
 * Persistent files are addressed by a name relative to the captures directory,
 * because the absolute path of the documents directory changes between app updates.
 */
export interface FileService {
  /** Copies `sourceUri` to `fileName`, replacing any file of that name. */
  persist(sourceUri: string, fileName: string): Promise<void>;
  getUri(fileName: string): string;
  listFileNames(): Promise<string[]>;
  /** Rejects with `file_missing`. */
  getSizeBytes(uri: string): Promise<number>;
  /** Deletes a temporary or persistent file. A missing file is not an error. */
  remove(uri: string): Promise<void>;
  /** Resolves for every HTTP status. Rejects with `network`, `cancelled` or `file_missing`. */
  upload(request: UploadRequest): Promise<UploadResponse>;
}

/** Each method resolves to the URI of a temporary file, which may be `uri` itself. */
export interface CompressionService {
  /** Applies `PHOTO_MAX_EDGE_PX` and `PHOTO_JPEG_QUALITY`. */
  resizePhoto(uri: string): Promise<string>;
  /** Applies `VIDEO_MAX_EDGE_PX` and `VIDEO_BITRATE_BPS`. */
  compressVideo(
    uri: string,
    onProgress: (fraction: number) => void,
  ): Promise<string>;
}
