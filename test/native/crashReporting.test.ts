import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';
import { createCrashReporting } from '../../src/native/crashReporting';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics'),
  recordError: jest.fn(),
}));

const error = new Error('Render failed');

beforeEach(() => jest.clearAllMocks());

test('errors go to Crashlytics when Firebase is configured', () => {
  getApps.mockReturnValue([{}]);
  createCrashReporting().recordError(error);
  expect(recordError).toHaveBeenCalledWith('crashlytics', error);
});

test('errors go to the console when Firebase is not configured', () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  getApps.mockReturnValue([]);
  createCrashReporting().recordError(error);
  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(logError).toHaveBeenCalledWith(error);
});

test('a recorded error is redacted', () => {
  getApps.mockReturnValue([{}]);
  createCrashReporting().recordError(new Error('No tile at 41.9211'));
  expect(recordError.mock.calls[0][1].message).toBe('No tile at [redacted]');
});

test("an uncaught error is redacted before Crashlytics' handler gets it", () => {
  const crashlyticsHandler = jest.fn();
  ErrorUtils.setGlobalHandler(crashlyticsHandler);
  getApps.mockReturnValue([{}]);
  createCrashReporting();
  ErrorUtils.getGlobalHandler()(new Error('No tile at 41.9211'), true);
  expect(crashlyticsHandler).toHaveBeenCalledWith(
    new Error('No tile at [redacted]'),
    true,
  );
});
