import type { DeviceServices } from '../../src/device/services';
import {
  SECURE_STORAGE_KEY_PREFIX,
  STORAGE_KEY_PREFIX,
} from '../deviceSettings';
import { MapMarker } from '../map/MapMarker';
import { MapView } from '../map/MapView';
import { getSettings } from '../settingsStore';
import { DatePicker } from './DatePicker';
import { VideoPlayer } from './VideoPlayer';
import { camera } from './camera';
import { compression } from './compression';
import { createFileService } from './files';
import { location } from './location';
import { network } from './network';
import { permissions } from './permissions';
import {
  crashReporting,
  createStorage,
  links,
  localNotifications,
  share,
  socialSignIn,
} from './system';

export async function createDeviceServices(): Promise<DeviceServices> {
  return {
    camera,
    compression,
    crashReporting,
    files: await createFileService(),
    links,
    localNotifications,
    location,
    map: {
      isConfigured: getSettings().map !== 'token_missing',
      View: MapView,
      Marker: MapMarker,
    },
    network,
    permissions,
    secureStorage: createStorage(SECURE_STORAGE_KEY_PREFIX),
    share,
    socialSignIn,
    storage: createStorage(STORAGE_KEY_PREFIX),
    DatePicker,
    VideoPlayer,
  };
}
