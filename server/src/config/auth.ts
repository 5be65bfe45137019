import { betterAuth, type Auth as BetterAuth, type BetterAuthOptions } from 'better-auth';
import { bearer, emailOTP, oneTimeToken } from 'better-auth/plugins';
import type { Pool } from 'pg';
import type { Settings } from './settings.js';

export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const AUTHORIZATION_CODE_LIFETIME_MINUTES = 3;
const MAX_SIGN_IN_CODE_ATTEMPTS = 5;
const SESSION_LIFETIME_SECONDS = 365 * 24 * 60 * 60;

interface AuthOptions extends BetterAuthOptions {
  plugins: [
    ReturnType<typeof emailOTP>,
    ReturnType<typeof bearer>,
    ReturnType<typeof oneTimeToken>,
  ];
}

export type Auth = BetterAuth<AuthOptions>;

export function createAuth(settings: Settings, pool: Pool): Auth {
  return betterAuth<AuthOptions>({
    baseURL: settings.PUBLIC_URL,
    secret: settings.AUTH_SECRET,
    database: pool,
    session: { expiresIn: SESSION_LIFETIME_SECONDS },
    advanced: { database: { generateId: 'uuid' } },
    telemetry: { enabled: false },
    // Its messages can contain email addresses.
    logger: { disabled: true },
    plugins: [
      emailOTP({
        storeOTP: 'encrypted',
        expiresIn: SIGN_IN_CODE_LIFETIME_MINUTES * 60,
        allowedAttempts: MAX_SIGN_IN_CODE_ATTEMPTS,
        // This hook hides SMTP failures, so the sign-in service sends the code itself.
        sendVerificationOTP: () => Promise.reject(new Error('use createVerificationOTP instead')),
      }),
      bearer({ requireSignature: true }),
      oneTimeToken({ storeToken: 'hashed', expiresIn: AUTHORIZATION_CODE_LIFETIME_MINUTES }),
    ],
  });
}

/** Reads the token from the response headers of a better-auth call that opens a session. */
export function getBearerToken(headers: Headers): string {
  const token = headers.get('set-auth-token');
  if (!token) throw new Error('better-auth returned no set-auth-token header');
  return token;
}
