import type { ComponentType } from 'react';
import type { CameraService } from './camera';
import type { CompressionService, FileService } from './files';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { PermissionService } from './permissions';
import type {
  CrashReportingService,
  KeyValueStorage,
  LinkService,
  LocalNotificationService,
  NetworkService,
  ShareService,
  SocialSignInService,
} from './system';
import type { DatePickerProps, VideoPlayerProps } from './views';

/** Everything that needs native code. The entry point chooses the implementations. */
export interface DeviceServices {
  camera: CameraService;
  compression: CompressionService;
  crashReporting: CrashReportingService;
  files: FileService;
  links: LinkService;
  localNotifications: LocalNotificationService;
  location: LocationService;
  map: MapService;
  network: NetworkService;
  permissions: PermissionService;
  /** The keychain on iOS and the keystore on Android. */
  secureStorage: KeyValueStorage;
  share: ShareService;
  socialSignIn: SocialSignInService;
  storage: KeyValueStorage;
  DatePicker: ComponentType<DatePickerProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
