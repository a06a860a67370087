import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';
import type { CrashReportingService } from '../device/system';
import { redactError } from '../utils/redaction';

export function createCrashReporting(): CrashReportingService {
  // A build without the Firebase configuration file has no default app.
  if (getApps().length === 0) {
    return { recordError: error => console.error(error) };
  }
  // This call also installs the handler of uncaught errors. Its rejection tracker does not see Hermes promises.
  const crashlytics = getCrashlytics();
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    reportUncaughtError(redactError(error), isFatal),
  );
  return { recordError: error => recordError(crashlytics, redactError(error)) };
}
