import { Platform } from 'react-native';
import Permissions, { PERMISSIONS } from 'react-native-permissions';
import { permissions } from '../../src/native/permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;

afterEach(() => jest.restoreAllMocks());

test.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('check maps the library status %s to %s', async (status, expected) => {
  Permissions.check.mockResolvedValueOnce(status);
  expect(await permissions.check('camera')).toBe(expected);
});

test('a refused request is denied even if Android would prompt again', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Permissions.request.mockResolvedValueOnce('denied');
  expect(await permissions.request('microphone')).toBe('denied');
});

test('the microphone permission is RECORD_AUDIO on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await permissions.request('microphone');

  expect(Permissions.request).toHaveBeenLastCalledWith(
    'android.permission.RECORD_AUDIO',
  );
});

test.each([
  ['full', 'granted'],
  ['reduced', 'approximate'],
])('iOS location with %s accuracy is %s', async (accuracy, expected) => {
  Permissions.check.mockResolvedValueOnce('granted');
  Permissions.checkLocationAccuracy.mockResolvedValueOnce(accuracy);
  expect(await permissions.check('location')).toBe(expected);
});

test.each([
  ['granted', 'granted', 'granted'],
  ['denied', 'granted', 'approximate'],
  ['blocked', 'blocked', 'denied'],
])(
  'Android location with fine %s and coarse %s is %s',
  async (fine, coarse, expected) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    Permissions.requestMultiple.mockResolvedValueOnce({
      [ACCESS_FINE_LOCATION]: fine,
      [ACCESS_COARSE_LOCATION]: coarse,
    });
    expect(await permissions.request('location')).toBe(expected);
  },
);

test('notifications use their own library call', async () => {
  Permissions.requestNotifications.mockResolvedValueOnce({ status: 'blocked' });
  expect(await permissions.request('notifications')).toBe('denied');
});
