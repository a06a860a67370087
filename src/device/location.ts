import type { Coordinate } from '../utils/geo';

export interface LocationFix extends Coordinate {
  accuracyM: number;
  /** Milliseconds since the epoch at which the position was measured. */
  timestamp: number;
  isMocked: boolean;
}

export type LocationErrorCode =
  'permission_denied' | 'services_disabled' | 'unavailable';

export interface LocationService {
  /** Reports a fix about once a second until the returned function is called. Never prompts. */
  watchPosition(
    onFix: (fix: LocationFix) => void,
    onError: (code: LocationErrorCode) => void,
  ): () => void;
}
