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

function emitNotificationEvent(source: string, type: EventType) {
  const [handleEvent] = notifee[source].mock.lastCall;
  return handleEvent({ type, detail: { notification } });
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

test('a tap that precedes the first listener is reported once', async () => {
  unsubscribe();
  await emitNotificationEvent('onForegroundEvent', EventType.PRESS);
  links.subscribe(listener)();
  links.subscribe(listener);
  expect(listener.mock.calls).toEqual([[SPOT_URL]]);
});

test('nothing is reported after unsubscribing', async () => {
  unsubscribe();
  await emitNotificationEvent('onForegroundEvent', EventType.PRESS);
  expect(listener).not.toHaveBeenCalled();
});
