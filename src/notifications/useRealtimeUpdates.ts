import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { reportUnauthorized } from '../api/client';
import { receiveNotification } from '../api/notifications';
import { NOTIFICATIONS_KEY } from '../api/queryKeys';
import { receiveReactionUpdate } from '../api/reactions';
import { useAuth } from '../auth/AuthContext';
import { useConfig } from '../config/ConfigContext';
import { useDevice } from '../device/DeviceContext';
import { useIsOnline } from '../hooks/useIsOnline';
import { buildLocalNotification } from './buildLocalNotification';
import { openSocket } from './openSocket';

/** Keeps the member's socket open while online, and applies its events. */
export function useRealtimeUpdates(): void {
  const queryClient = useQueryClient();
  const { apiBaseUrl } = useConfig();
  const { crashReporting, localNotifications } = useDevice();
  const token = useAuth().session?.token;
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!token || !isOnline) {
      return;
    }
    return openSocket(apiBaseUrl, token, {
      // The server does not replay events that were sent while disconnected.
      onConnect: () =>
        queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY }),
      onUnauthorized: () => reportUnauthorized(`Bearer ${token}`),
      onNotification: notification =>
        receiveNotification(queryClient, notification),
      onPush: notification =>
        localNotifications
          .display(buildLocalNotification(notification))
          .catch(crashReporting.recordError),
      onReactionUpdate: update => receiveReactionUpdate(queryClient, update),
    });
  }, [
    apiBaseUrl,
    crashReporting,
    isOnline,
    localNotifications,
    queryClient,
    token,
  ]);
}
