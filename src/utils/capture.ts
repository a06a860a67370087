import type { Coordinate } from './geo';

export interface CapturePosition extends Coordinate {
  accuracyM: number;
}

/** A photo or clip that has not been queued yet. */
export interface Capture {
  mediaType: 'photo' | 'video';
  /** A temporary file. */
  uri: string;
  /** Milliseconds since the epoch at the shutter, or at the start of the recording. */
  shutterTime: number;
  /** Null if no fix had satisfied the GPS rule when the file was ready. */
  position: CapturePosition | null;
}
