import { NativeModules } from 'react-native';
import type { CrashReporter } from './crashReporter';

// A build without Firebase files lacks the native module, and the library then throws on import.
const reporterPromise = NativeModules.NativeRNFBTurboCrashlytics
  ? import('./crashlytics').then(({ startCrashlytics }) => startCrashlytics())
  : null;

export const nativeCrashReporter: CrashReporter = {
  recordError: (error) => void reporterPromise?.then((reporter) => reporter.recordError(error)),
};
