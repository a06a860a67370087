import notifee from '@notifee/react-native';
import { Platform } from 'react-native';
import { localNotifications } from '../../src/native/localNotifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const NOTIFICATION = {
  id: 'n1',
  title: '<b>Ana</b>',
  body: 'I <3 this &amp; that\nreally',
  url: 'hereabouts://s/abc',
};

async function displayOnPlatform(platform: string) {
  jest.replaceProperty(Platform, 'OS', platform);
  await localNotifications.display(NOTIFICATION);
  return notifee.displayNotification.mock.lastCall[0];
}

test('text is escaped on Android, which parses it as HTML', async () => {
  expect(await displayOnPlatform('android')).toMatchObject({
    title: '&lt;b&gt;Ana&lt;/b&gt;',
    body: 'I &lt;3 this &amp;amp; that<br>really',
  });
});

test('text is unchanged on iOS', async () => {
  const { title, body } = NOTIFICATION;
  expect(await displayOnPlatform('ios')).toMatchObject({ title, body });
});

test('a notification uses the channel that was created', async () => {
  const { android } = await displayOnPlatform('android');
  expect(android.channelId).toBe(notifee.createChannel.mock.lastCall[0].id);
});

test('the Android channel plays the default sound', async () => {
  await displayOnPlatform('android');
  expect(notifee.createChannel.mock.lastCall[0].sound).toBe('default');
});

test('a tap opens the app with the URL', async () => {
  expect(await displayOnPlatform('android')).toMatchObject({
    data: { url: 'hereabouts://s/abc' },
    android: { pressAction: { id: 'default' } },
  });
});
