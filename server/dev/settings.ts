import { APP_REDIRECT_URI, omitEmptyVariables, parseSettings } from '../src/config/settings.js';

// End-to-end runs and benchmarks send all their requests from one address.
const UNREACHABLE_LIMIT = '1000000000';

const environment = omitEmptyVariables(process.env);

/** The origin of the app's browser preview. */
export const previewOrigin = new URL(environment.PREVIEW_URL ?? 'http://localhost:8081').origin;

export const settings = parseSettings({
  DATABASE_URL: 'postgres://saltline:saltline@localhost:5432/saltline',
  PUBLIC_URL: `http://localhost:${environment.PORT ?? 3000}`,
  // Constant, so that tokens survive a restart and `dev:token` can sign one.
  AUTH_SECRET: 'saltline-development-secret-not-for-production',
  LOG_LEVEL: 'warn',
  REDIRECT_URIS: `${APP_REDIRECT_URI},${previewOrigin}`,
  API_REQUESTS_PER_MINUTE: UNREACHABLE_LIMIT,
  SIGN_IN_REQUESTS_PER_HOUR: UNREACHABLE_LIMIT,
  SIGN_IN_CODES_PER_HOUR: UNREACHABLE_LIMIT,
  SIGN_IN_ATTEMPTS_PER_DAY: UNREACHABLE_LIMIT,
  ...environment,
});

export const inboxPort = Number(environment.INBOX_PORT ?? settings.PORT + 1);
