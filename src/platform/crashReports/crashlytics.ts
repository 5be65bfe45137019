import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from './crashReporter';
import { redactError } from './redactError';

/** Starts reporting uncaught errors, and returns the reporter for handled ones. */
export function startCrashlytics(): CrashReporter {
  // This call installs a global handler that would send each uncaught error's message.
  const crashlytics = getCrashlytics();
  // Collection is off in debug builds, where the developer needs the message.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    const handleError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => handleError(redactError(error), isFatal));
  }
  return { recordError: (error) => recordError(crashlytics, redactError(error)) };
}
