import type { CrashReporter } from './crashReporter';

export const nativeCrashReporter: CrashReporter = { recordError: () => undefined };
