import type {
  CrashReportingService,
  KeyValueStorage,
  LinkService,
  LocalNotificationService,
  ShareService,
  SocialSignInService,
} from '../../src/device/system';
import { hideBanner, showBanner } from '../phone/banner';
import { showShareSheet } from '../phone/shareSheet';
import { getSettings } from '../settingsStore';
import { deviceLog } from './deviceLog';

export function createStorage(keyPrefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: async key => localStorage.removeItem(keyPrefix + key),
  };
}

const linkListeners = new Set<(url: string) => void>();
const undeliveredUrls: string[] = [];
const initialUrl = new URLSearchParams(window.location.search).get('link');

/** A URL that arrives before the app subscribes is delivered on subscription. */
export function openLink(url: string): void {
  if (linkListeners.size === 0) {
    undeliveredUrls.push(url);
  }
  linkListeners.forEach(listener => listener(url));
}

export const links: LinkService = {
  getInitialUrl: async () => initialUrl,
  subscribe(listener) {
    linkListeners.add(listener);
    undeliveredUrls.splice(0).forEach(url => listener(url));
    return () => {
      linkListeners.delete(listener);
    };
  },
};

export const localNotifications: LocalNotificationService = {
  async display(notification) {
    if (getSettings().notificationsPermission === 'granted') {
      deviceLog.notifications.push(notification);
      showBanner({
        ...notification,
        onPress: () => openLink(notification.url),
      });
    }
  },
  cancelAll: async () => hideBanner(),
};

export const share: ShareService = {
  shareUrl(url) {
    deviceLog.sharedUrls.push(url);
    return showShareSheet(url);
  },
};

export const socialSignIn: SocialSignInService = {
  providers: ['apple', 'google'],
  async signIn(provider) {
    const { socialEmail } = getSettings();
    return socialEmail ? { provider, idToken: `dev:${socialEmail}` } : null;
  },
};

export const crashReporting: CrashReportingService = {
  recordError(error) {
    console.warn('Crash report:', error);
  },
};
