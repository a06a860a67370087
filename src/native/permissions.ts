import { Platform } from 'react-native';
import Permissions, {
  type PermissionStatus as LibraryStatus,
  PERMISSIONS,
} from 'react-native-permissions';
import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '../device/permissions';
import { throwUnknownError } from './deviceErrors';

type Action = 'check' | 'request';

const { ANDROID, IOS } = PERMISSIONS;

const STATUSES: Record<LibraryStatus, PermissionStatus> = {
  blocked: 'denied',
  denied: 'requestable',
  granted: 'granted',
  limited: 'granted',
  unavailable: 'denied',
};

const CAPTURE_PERMISSIONS = {
  camera: { android: ANDROID.CAMERA, ios: IOS.CAMERA },
  microphone: { android: ANDROID.RECORD_AUDIO, ios: IOS.MICROPHONE },
};

async function getIosLocationStatus(action: Action): Promise<PermissionStatus> {
  const status = STATUSES[await Permissions[action](IOS.LOCATION_WHEN_IN_USE)];
  if (status !== 'granted') {
    return status;
  }
  const accuracy = await Permissions.checkLocationAccuracy();
  return accuracy === 'full' ? 'granted' : 'approximate';
}

/** Android 12 and later ignore a request for fine location that omits coarse location. */
async function getAndroidLocationStatus(
  action: Action,
): Promise<PermissionStatus> {
  const { ACCESS_COARSE_LOCATION: coarse, ACCESS_FINE_LOCATION: fine } =
    ANDROID;
  const statuses = await (action === 'check'
    ? Permissions.checkMultiple([fine, coarse])
    : Permissions.requestMultiple([fine, coarse]));
  return statuses[fine] !== 'granted' && statuses[coarse] === 'granted'
    ? 'approximate'
    : STATUSES[statuses[fine]];
}

async function getStatus(
  name: PermissionName,
  action: Action,
): Promise<PermissionStatus> {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  if (name === 'location') {
    return platform === 'ios'
      ? getIosLocationStatus(action)
      : getAndroidLocationStatus(action);
  }
  if (name === 'notifications') {
    const { status } = await (action === 'check'
      ? Permissions.checkNotifications()
      : Permissions.requestNotifications(['alert', 'sound']));
    return STATUSES[status];
  }
  const permission = CAPTURE_PERMISSIONS[name][platform];
  return STATUSES[await Permissions[action](permission)];
}

export const permissions: PermissionService = {
  check: name => getStatus(name, 'check').catch(throwUnknownError),

  async request(name) {
    const status = await getStatus(name, 'request').catch(throwUnknownError);
    return status === 'requestable' ? 'denied' : status;
  },

  openSettings: () => Permissions.openSettings().catch(throwUnknownError),
};
