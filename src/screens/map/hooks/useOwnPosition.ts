import { useEffect, useEffectEvent, useState } from 'react';
import { useToast } from '../../../components/Toast';
import { useDevice } from '../../../device/DeviceContext';
import type { LocationErrorCode } from '../../../device/location';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import type { Coordinate } from '../../../utils/geo';

const FIX_TIMEOUT_MS = 10_000;

const ERROR_MESSAGES: Record<LocationErrorCode, string> = {
  permission_denied: 'Allow location access to see where you are.',
  services_disabled: 'Turn on location services to see where you are.',
  unavailable: "Couldn't find your location. Try again outdoors.",
};

export interface OwnPosition {
  position: Coordinate | null;
  isLocating: boolean;
  /** Resolves to false if the location permission is denied. */
  locate(): Promise<boolean>;
}

/** The GPS stays off until the first `locate`, and afterwards runs only while the map is visible. */
export function useOwnPosition(
  onLocated: (position: Coordinate) => void,
): OwnPosition {
  const { location, permissions } = useDevice();
  const showToast = useToast();
  const isScreenActive = useIsScreenActive();
  const [status, setStatus] = useState<'off' | 'locating' | 'tracking'>('off');
  const [position, setPosition] = useState<Coordinate | null>(null);

  const handleFix = useEffectEvent(({ lat, lng }: Coordinate) => {
    setPosition({ lat, lng });
    if (status === 'locating') {
      setStatus('tracking');
      onLocated({ lat, lng });
    }
  });

  const handleFailure = useEffectEvent((code: LocationErrorCode) => {
    if (status === 'locating') {
      showToast(ERROR_MESSAGES[code]);
    }
    setStatus('off');
  });

  const isWatching = status !== 'off' && isScreenActive;
  useEffect(() => {
    if (isWatching) {
      const stopWatching = location.watchPosition(
        fix => handleFix(fix),
        // A missing signal may return, so it ends only in the timeout.
        code => code !== 'unavailable' && handleFailure(code),
      );
      return () => {
        stopWatching();
        setPosition(null);
      };
    }
  }, [isWatching, location]);

  useEffect(() => {
    if (status === 'locating' && isScreenActive) {
      const timer = setTimeout(
        () => handleFailure('unavailable'),
        FIX_TIMEOUT_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [isScreenActive, status]);

  async function locate(): Promise<boolean> {
    if (position) {
      onLocated(position);
      return true;
    }
    let permission = await permissions.check('location');
    if (permission === 'requestable') {
      permission = await permissions.request('location');
    }
    if (permission === 'denied') {
      return false;
    }
    setStatus('locating');
    return true;
  }

  return { position, isLocating: status === 'locating', locate };
}
