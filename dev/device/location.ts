import type { LocationService } from '../../src/device/location';
import { getSettings } from '../settingsStore';

const FIX_INTERVAL_MS = 1000;
const STALE_FIX_AGE_MS = 120_000;
const APPROXIMATE_ACCURACY_M = 3000;

export const location: LocationService = {
  watchPosition(onFix, onError) {
    function reportPosition(): void {
      const { gps, position, accuracyM, locationPermission } = getSettings();
      if (['denied', 'requestable'].includes(locationPermission)) {
        onError('permission_denied');
      } else if (gps === 'services_disabled') {
        onError('services_disabled');
      } else if (gps !== 'no_signal') {
        onFix({
          ...position,
          accuracyM:
            locationPermission === 'approximate'
              ? APPROXIMATE_ACCURACY_M
              : accuracyM,
          timestamp: Date.now() - (gps === 'stale' ? STALE_FIX_AGE_MS : 0),
          isMocked: gps === 'mocked',
        });
      }
    }
    const firstFixTimer = setTimeout(reportPosition);
    const interval = setInterval(reportPosition, FIX_INTERVAL_MS);
    return () => {
      clearTimeout(firstFixTimer);
      clearInterval(interval);
    };
  },
};
