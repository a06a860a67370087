import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  startObserving: jest.fn(),
  stopObserving: jest.fn(),
};
NativeModules.RNFusedLocation = nativeModule;
const { createLocation } = require('../../src/native/location');

jest.useFakeTimers();

const location = createLocation();
const watchers = [];

function startWatcher() {
  const onFix = jest.fn();
  const onError = jest.fn();
  const stop = location.watchPosition(onFix, onError);
  watchers.push(stop);
  return { onFix, onError, stop };
}

function emitPosition(accuracy: number, mocked?: boolean) {
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: { latitude: 41.9, longitude: -87.6, accuracy },
    timestamp: 1000,
    mocked,
  });
}

function emitError(code: number, message = '') {
  DeviceEventEmitter.emit('geolocationError', { code, message });
}

afterEach(() => {
  watchers.splice(0).forEach(stop => stop());
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

test('asks for updates of a stationary user without a prompt', () => {
  startWatcher();
  expect(nativeModule.startObserving.mock.lastCall[0]).toMatchObject({
    distanceFilter: 0,
    showLocationDialog: false,
  });
});

test('translates a position into a fix', () => {
  const { onFix } = startWatcher();
  emitPosition(8, true);
  expect(onFix).toHaveBeenCalledWith({
    lat: 41.9,
    lng: -87.6,
    accuracyM: 8,
    timestamp: 1000,
    isMocked: true,
  });
});

test.each([-1, 0])('drops a position with accuracy %d', accuracy => {
  const { onFix } = startWatcher();
  emitPosition(accuracy);
  expect(onFix).not.toHaveBeenCalled();
});

test.each([
  ['ios', 1, 'Location permission denied', 'permission_denied'],
  ['ios', 2, 'Location service is turned off', 'services_disabled'],
  ['ios', 2, 'Unable to retrieve location', 'unavailable'],
  ['android', 2, 'No location provider available.', 'services_disabled'],
  ['android', 5, 'Location settings are not satisfied.', 'unavailable'],
])('on %s, code %d "%s" is %s', (platform, code, message, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const { onError } = startWatcher();
  emitError(code, message);
  expect(onError).toHaveBeenCalledWith(expected);
});

test('restarts the native watch after an error, with several watchers', () => {
  startWatcher();
  startWatcher();
  emitError(2);
  jest.runOnlyPendingTimers();
  expect(nativeModule.startObserving).toHaveBeenCalledTimes(2);
});

test('does not restart after the last watcher has stopped', () => {
  const { stop } = startWatcher();
  emitError(2);
  stop();
  jest.runOnlyPendingTimers();
  expect(nativeModule.startObserving).toHaveBeenCalledTimes(1);
});

test('stops the GPS with the last watcher', () => {
  const first = startWatcher();
  const second = startWatcher();
  first.stop();
  expect(nativeModule.stopObserving).not.toHaveBeenCalled();
  second.stop();
  expect(nativeModule.stopObserving).toHaveBeenCalledTimes(1);
});
