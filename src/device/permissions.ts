export type PermissionName =
  'camera' | 'location' | 'microphone' | 'notifications';

/**
 * `requestable`: a request may show the system prompt. Android also reports it
 * from `check` after a denial; only `request` reveals `denied` there.
 * `approximate`: location is granted without precise accuracy.
 */
export type PermissionStatus =
  'approximate' | 'denied' | 'granted' | 'requestable';

export interface PermissionService {
  check(name: PermissionName): Promise<PermissionStatus>;
  /** Never resolves to `requestable`. */
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
