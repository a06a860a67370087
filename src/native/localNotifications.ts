import notifee, { AndroidImportance } from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  LocalNotification,
  LocalNotificationService,
} from '../device/system';
import { THEMES } from '../styles/theme';
import { throwUnknownError } from './deviceErrors';

const ANDROID_CHANNEL = {
  id: 'activity',
  name: 'Likes and comments',
  importance: AndroidImportance.HIGH,
  // notifee's default is silence, and a channel's sound cannot be changed later.
  sound: 'default',
};

/** notifee parses the title and the body as HTML on Android only. */
function toDisplayText(text: string): string {
  return Platform.OS === 'android'
    ? text
        .replace(/&/g, '&amp;')
        .replace(/</g, '&lt;')
        .replace(/>/g, '&gt;')
        .replace(/\n/g, '<br>')
    : text;
}

async function displayNotification({
  id,
  title,
  body,
  url,
}: LocalNotification): Promise<void> {
  // Idempotent on Android, and does nothing on iOS.
  await notifee.createChannel(ANDROID_CHANNEL);
  await notifee.displayNotification({
    id,
    title: toDisplayText(title),
    body: toDisplayText(body),
    data: { url },
    android: {
      channelId: ANDROID_CHANNEL.id,
      // Android 7 has no channels.
      importance: ANDROID_CHANNEL.importance,
      sound: ANDROID_CHANNEL.sound,
      smallIcon: 'ic_notification',
      color: THEMES.light.colors.photo,
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  });
}

export const localNotifications: LocalNotificationService = {
  display: notification =>
    displayNotification(notification).catch(throwUnknownError),
  cancelAll: () => notifee.cancelAllNotifications().catch(throwUnknownError),
};
