import { Platform } from 'react-native';
import Geolocation, {
  type GeoError,
  type GeoPosition,
  type GeoWatchOptions,
  PositionError,
} from 'react-native-geolocation-service';
import type {
  LocationErrorCode,
  LocationFix,
  LocationService,
} from '../device/location';

const WATCH_OPTIONS: GeoWatchOptions = {
  accuracy: { android: 'high', ios: 'best' },
  // The default of 100 m would let the fix of a stationary user go stale.
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
  showLocationDialog: false,
  // Android: use GPS alone when the user has switched off network location.
  forceRequestLocation: true,
};

/** On Android a watch that fails to start does not resume by itself. */
const RESTART_DELAY_MS = 2000;

/** A constant of the library. Its iOS code for this case also covers a temporary lack of signal. */
const IOS_SERVICES_DISABLED_MESSAGE = 'Location service is turned off';

interface Watcher {
  onFix(fix: LocationFix): void;
  onError(code: LocationErrorCode): void;
}

function toErrorCode({ code, message }: GeoError): LocationErrorCode {
  if (code === PositionError.PERMISSION_DENIED) {
    return 'permission_denied';
  }
  const areServicesDisabled =
    Platform.OS === 'ios'
      ? message === IOS_SERVICES_DISABLED_MESSAGE
      : code === PositionError.POSITION_UNAVAILABLE;
  return areServicesDisabled ? 'services_disabled' : 'unavailable';
}

function toFix({ coords, timestamp, mocked }: GeoPosition): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    timestamp,
    isMocked: mocked === true,
  };
}

/** All watchers share one watch, because the library restarts its native watch only when none is left. */
export function createLocation(): LocationService {
  const watchers = new Set<Watcher>();
  let watchId: number;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;

  function handlePosition(position: GeoPosition) {
    // iOS marks an invalid coordinate with a negative accuracy; Android reports an unknown one as 0.
    if (position.coords.accuracy > 0) {
      clearTimeout(restartTimer);
      watchers.forEach(watcher => watcher.onFix(toFix(position)));
    }
  }

  function handleError(error: GeoError) {
    clearTimeout(restartTimer);
    restartTimer = setTimeout(() => {
      stopWatch();
      startWatch();
    }, RESTART_DELAY_MS);
    watchers.forEach(watcher => watcher.onError(toErrorCode(error)));
  }

  function startWatch() {
    watchId = Geolocation.watchPosition(
      handlePosition,
      handleError,
      WATCH_OPTIONS,
    );
  }

  function stopWatch() {
    clearTimeout(restartTimer);
    Geolocation.clearWatch(watchId);
  }

  return {
    watchPosition(onFix, onError) {
      const watcher = { onFix, onError };
      watchers.add(watcher);
      if (watchers.size === 1) {
        startWatch();
      }
      return () => {
        if (watchers.delete(watcher) && watchers.size === 0) {
          stopWatch();
        }
      };
    },
  };
}
