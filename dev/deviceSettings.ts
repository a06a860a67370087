import type {
  PermissionName,
  PermissionStatus,
} from '../src/device/permissions';
import type { Coordinate } from '../src/utils/geo';

export const DEVICE_SETTINGS_KEY = 'preview.deviceSettings';
export const STORAGE_KEY_PREFIX = 'storage.';
export const SECURE_STORAGE_KEY_PREFIX = 'keychain.';

export const LINCOLN_PARK: Coordinate = { lat: 41.91702, lng: -87.6371 };

type PermissionSettings = Record<
  `${PermissionName}Permission`,
  PermissionStatus
>;

/** The state of the simulated phone. The control panel and the tests write it; the stand-ins read it. */
export interface DeviceSettings extends PermissionSettings {
  position: Coordinate;
  accuracyM: number;
  gps: 'available' | 'no_signal' | 'stale' | 'mocked' | 'services_disabled';
  /** The user's answer to the system prompt for a `requestable` permission. */
  promptAnswer: 'granted' | 'denied';
  /** `unreachable` reports a connection, but requests fail. `unresponsive` never answers them. */
  network: 'online' | 'slow' | 'unresponsive' | 'unreachable' | 'offline';
  cameras: 'both' | 'back_only' | 'none';
  cameraFault: 'none' | 'unavailable' | 'interrupted';
  isStorageFull: boolean;
  /** Applies from the next launch. */
  textSizePercent: number;
  /** `blank` has a camera and markers but no tiles, which are slow to draw without a GPU. */
  map: 'available' | 'blank' | 'tile_failure' | 'token_missing';
  /** The account that Apple and Google sign in. An empty string cancels the sign-in. */
  socialEmail: string;
}

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  position: LINCOLN_PARK,
  accuracyM: 8,
  gps: 'available',
  cameraPermission: 'granted',
  locationPermission: 'granted',
  microphonePermission: 'granted',
  notificationsPermission: 'granted',
  promptAnswer: 'granted',
  network: 'online',
  cameras: 'both',
  cameraFault: 'none',
  isStorageFull: false,
  textSizePercent: 100,
  map: 'available',
  socialEmail: 'social@example.com',
};
