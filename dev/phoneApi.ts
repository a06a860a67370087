import type { MapViewport } from '../src/device/map';
import type { LocalNotification } from '../src/device/system';
import type { MapCamera } from '../src/utils/geo';
import type { DeviceSettings } from './deviceSettings';

/** What the app has asked of the device since the last restart. */
export interface DeviceLog {
  compressionInputSizesBytes: number[];
  notifications: LocalNotification[];
  settingsOpenCount: number;
  sharedUrls: string[];
  uploadSizesBytes: number[];
}

export interface MapState extends MapViewport {
  styleName: string;
  /** True when the camera is at rest and the visible tiles are drawn. */
  isIdle: boolean;
}

/** `window.phone` in phone.html: the interface for the control panel and the tests. */
export interface PhoneApi {
  log: DeviceLog;
  updateSettings(changes: Partial<DeviceSettings>): void;
  openLink(url: string): void;
  setForeground(isForeground: boolean): void;
  listFileNames(): Promise<string[]>;
  /** Null while no map is displayed. */
  getMapState(): MapState | null;
  moveMap(camera: MapCamera): void;
}

declare global {
  interface Window {
    phone: PhoneApi;
  }
}
