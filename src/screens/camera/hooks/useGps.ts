import { useEffect, useEffectEvent, useState } from 'react';
import { useDevice } from '../../../device/DeviceContext';
import type { LocationFix } from '../../../device/location';
import type { PermissionStatus } from '../../../device/permissions';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { usePermission } from '../../../hooks/usePermission';

/** A cause of missing fixes that only the user can remove. */
export type GpsProblem =
  'approximate' | 'denied' | 'mocked' | 'not_requested' | 'services_disabled';

export interface Gps {
  latestFix: LocationFix | null;
  problem: GpsProblem | null;
}

const PERMISSION_PROBLEMS: Record<PermissionStatus, GpsProblem | null> = {
  approximate: 'approximate',
  denied: 'denied',
  granted: null,
  requestable: 'not_requested',
};

const NO_READING: Gps = { latestFix: null, problem: null };

/** Watches the position while `isEnabled` and the screen is active. Never prompts. */
export function useGps(
  isEnabled: boolean,
  onFix: (fix: LocationFix) => void,
): Gps {
  const { location } = useDevice();
  const { status } = usePermission('location');
  // iOS reports disabled location services as a denial. Only a watch tells the two apart.
  const canWatch = status === 'granted' || status === 'denied';
  const isWatching = useIsScreenActive() && isEnabled && canWatch;
  const [reading, setReading] = useState(NO_READING);
  const reportFix = useEffectEvent(onFix);

  useEffect(() => {
    setReading(NO_READING);
    if (!isWatching) {
      return;
    }
    return location.watchPosition(
      fix => {
        setReading({ latestFix: fix, problem: fix.isMocked ? 'mocked' : null });
        reportFix(fix);
      },
      code =>
        setReading(({ latestFix }) => ({
          latestFix,
          problem: code === 'services_disabled' ? code : null,
        })),
    );
  }, [isWatching, location]);

  const permissionProblem = status && PERMISSION_PROBLEMS[status];
  return permissionProblem && reading.problem !== 'services_disabled'
    ? { latestFix: null, problem: permissionProblem }
    : reading;
}
