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
  // iOS reports the tap that launched the app as an event, which can precede the first listener.
  let pendingUrl: string | null = null;

  function emitUrl(url: string) {
    pendingUrl = listeners.size === 0 ? url : null;
    listeners.forEach(listener => listener(url));
  }

  async function handleNotificationEvent({ type, detail }: Event) {
    const url = getNotificationUrl(detail.notification);
    if (type === EventType.PRESS && url !== null) {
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
      if (pendingUrl !== null) {
        emitUrl(pendingUrl);
      }
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
