import { useEffect, useState } from 'react';
import { useDevice } from '../device/DeviceContext';
import type { PermissionStatus } from '../device/permissions';
import { useIsScreenActive } from '../hooks/useIsScreenActive';

interface NotificationPermission {
  /** Null until the first check ends. */
  status: PermissionStatus | null;
  requestPermission(): Promise<void>;
}

/** Checks again whenever the screen becomes active, since system settings can change it. */
export function useNotificationPermission(): NotificationPermission {
  const { crashReporting, permissions } = useDevice();
  const isScreenActive = useIsScreenActive();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    if (isScreenActive) {
      permissions
        .check('notifications')
        .then(setStatus, crashReporting.recordError);
    }
  }, [crashReporting, isScreenActive, permissions]);

  return {
    status,
    requestPermission: () =>
      permissions
        .request('notifications')
        .then(setStatus, crashReporting.recordError),
  };
}
