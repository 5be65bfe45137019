export interface CrashReporter {
  /** Reports a handled error. Its message never leaves the phone. */
  recordError(error: unknown): void;
}
