import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '../types';

/**
 * Reports hold the error and its stack, and no user ID, attribute or log line. Crashlytics stores
 * them on the device until it can send them.
 */
export function createCrashReporter(): CrashReporter {
  // A build without the Google service files has no Firebase app.
  if (getApps().length === 0) return { recordError: () => undefined };

  // Creating the instance installs the global error and unhandled-rejection handlers.
  const crashlytics = getCrashlytics();
  return { recordError: (error) => recordError(crashlytics, error) };
}
