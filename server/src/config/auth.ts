import { betterAuth, type Auth as BetterAuth, type BetterAuthOptions } from 'better-auth';
import { bearer, emailOTP, oneTimeToken } from 'better-auth/plugins';
import type { Pool } from 'pg';
import type { Settings } from './settings.js';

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
        // This hook hides SMTP failures, so the sign-in service sends the code itself.
        sendVerificationOTP: () => Promise.reject(new Error('use createVerificationOTP instead')),
      }),
      bearer({ requireSignature: true }),
      oneTimeToken({ storeToken: 'hashed' }),
    ],
  });
}
