import notifee, {
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import { Linking } from 'react-native';
import type { LinkService } from '../device/system';
import { throwUnknownError } from './deviceErrors';

function getNotificationUrl(notification?: Notification): string | null {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
}

async function getLaunchUrl(): Promise<string | null> {
  const url = await Linking.getInitialURL();
  if (url) {
    return url;
  }
  const launch = await notifee.getInitialNotification();
  return getNotificationUrl(launch?.notification);
}

export function createLinks(): LinkService {
  const listeners = new Set<(url: string) => void>();

  function emitUrl(url: string) {
    listeners.forEach(listener => listener(url));
  }

  async function handleNotificationEvent({ type, detail }: Event) {
    const url = getNotificationUrl(detail.notification);
    // iOS also sends an event for the tap that launched the app, which `getInitialUrl` reports.
    const isLaunchTap = 'initialNotification' in detail;
    if (type === EventType.PRESS && url !== null && !isLaunchTap) {
      emitUrl(url);
    }
  }

  Linking.addEventListener('url', ({ url }) => emitUrl(url));
  notifee.onForegroundEvent(handleNotificationEvent);
  // Android delivers a tap here while the app is in the background.
  notifee.onBackgroundEvent(handleNotificationEvent);

  return {
    getInitialUrl: () => getLaunchUrl().catch(throwUnknownError),
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
