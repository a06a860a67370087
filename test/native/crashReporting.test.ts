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
