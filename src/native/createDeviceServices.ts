import type { DeviceServices } from '../device/services';
import { DatePicker } from './DatePicker';
import { VideoPlayer } from './VideoPlayer';
import type { BuildSettings } from './buildSettings';
import { camera } from './camera/camera';
import { createCrashReporting } from './crashReporting';
import { compression } from './files/compression';
import { files } from './files/files';
import { createLinks } from './links';
import { localNotifications } from './localNotifications';
import { createLocation } from './location';
import { createMap } from './map/map';
import { createNetwork } from './network';
import { permissions } from './permissions';
import { share } from './share';
import { createSocialSignIn } from './socialSignIn';
import { secureStorage, storage } from './storage';

/** Call once, before the first render: several libraries keep process-wide configuration. */
export function createDeviceServices(settings: BuildSettings): DeviceServices {
  return {
    camera,
    compression,
    crashReporting: createCrashReporting(),
    files,
    links: createLinks(),
    localNotifications,
    location: createLocation(),
    map: createMap(settings.mapboxAccessToken),
    network: createNetwork(settings.apiBaseUrl),
    permissions,
    secureStorage,
    share,
    socialSignIn: createSocialSignIn(settings),
    storage,
    DatePicker,
    VideoPlayer,
  };
}
