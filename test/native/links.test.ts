import notifee, { EventType } from '@notifee/react-native';
import { Linking } from 'react-native';
import { createLinks } from '../../src/native/links';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const SPOT_URL = 'hereabouts://s/abc';
const notification = { data: { url: SPOT_URL } };

let links;
let listener;
let unsubscribe;

function emitNotificationEvent(source: string, type: EventType, detail = {}) {
  const [handleEvent] = notifee[source].mock.lastCall;
  return handleEvent({ type, detail: { notification, ...detail } });
}

beforeEach(() => {
  links = createLinks();
  listener = jest.fn();
  unsubscribe = links.subscribe(listener);
});

test('the initial URL is the link that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(SPOT_URL);
  expect(await links.getInitialUrl()).toBe(SPOT_URL);
});

test('the initial URL is that of the notification that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({ notification });
  expect(await links.getInitialUrl()).toBe(SPOT_URL);
});

test('a plain launch has no initial URL', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce(null);
  expect(await links.getInitialUrl()).toBeNull();
});

test('a link that opens the running app is reported', () => {
  Linking.addEventListener.mock.lastCall[1]({ url: SPOT_URL });
  expect(listener).toHaveBeenCalledWith(SPOT_URL);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'a tap delivered through %s is reported',
  async source => {
    await emitNotificationEvent(source, EventType.PRESS);
    expect(listener).toHaveBeenCalledWith(SPOT_URL);
  },
);

test('the delivery of a notification is not reported', async () => {
  await emitNotificationEvent('onForegroundEvent', EventType.DELIVERED);
  expect(listener).not.toHaveBeenCalled();
});

test('the tap that launched the iOS app is not reported twice', async () => {
  await emitNotificationEvent('onForegroundEvent', EventType.PRESS, {
    initialNotification: 1,
  });
  expect(listener).not.toHaveBeenCalled();
});

test('nothing is reported after unsubscribing', async () => {
  unsubscribe();
  await emitNotificationEvent('onForegroundEvent', EventType.PRESS);
  expect(listener).not.toHaveBeenCalled();
});
