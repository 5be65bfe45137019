import { isAPIError } from 'better-auth/api';
import { getBearerToken, type Auth } from '../config/auth.js';
import type { AppDependencies } from '../dependencies.js';
import { renderSignInMail } from '../views/signInMail.js';
import { createRateLimiter, hashRateLimitKey } from './rateLimit.service.js';

export type SignInErrorCode =
  | 'malformed_email'
  | 'malformed_code'
  | 'incorrect_code'
  | 'expired_code'
  | 'too_many_attempts'
  | 'mail_failed';

const ERROR_CODE_BY_AUTH_CODE: Record<string, SignInErrorCode> = {
  INVALID_OTP: 'incorrect_code',
  OTP_EXPIRED: 'expired_code',
  TOO_MANY_ATTEMPTS: 'too_many_attempts',
};

/** A failure that the sign-in pages explain to the user. */
export class SignInError extends Error {
  readonly code: SignInErrorCode;

  constructor(code: SignInErrorCode, options?: ErrorOptions) {
    super(`sign-in failed: ${code}`, options);
    this.code = code;
  }
}

export interface Session {
  userId: string;
  token: string;
}

/** Returns a function that mails a new code to `email`, replacing any earlier code. */
export function createCodeSender({
  auth,
  mailer,
  pool,
  settings,
}: AppDependencies): (email: string) => Promise<void> {
  const limiters = [
    { name: 'hourly-codes', maxCount: settings.SIGN_IN_CODES_PER_HOUR, windowSeconds: 3600 },
    { name: 'daily-codes', maxCount: settings.SIGN_IN_CODES_PER_DAY, windowSeconds: 86_400 },
  ].map((limit) => createRateLimiter(pool, limit));

  return async (email) => {
    const key = hashRateLimitKey(email, settings.AUTH_SECRET);
    for (const limiter of limiters) await limiter.consumeQuota(key);
    const code = await auth.api.createVerificationOTP({ body: { email, type: 'sign-in' } });
    try {
      await mailer.sendMail({ to: email, ...(await renderSignInMail(code)) });
    } catch (error) {
      // An SMTP outage must not lock the address out, nor leave uncounted codes to be guessed.
      await pool.query('DELETE FROM verification WHERE identifier = $1', [
        getCodeIdentifier(email),
      ]);
      for (const limiter of limiters) await limiter.refundQuota(key);
      throw new SignInError('mail_failed', { cause: error });
    }
  };
}

/** Returns the `verification.identifier` under which better-auth stores the code of `email`. */
export function getCodeIdentifier(email: string): string {
  return `sign-in-otp-${email}`;
}

/** Consumes `code` and opens a session. The first sign-in of `email` creates its account. */
export async function verifyCode(auth: Auth, email: string, code: string): Promise<Session> {
  try {
    const { headers, response } = await auth.api.signInEmailOTP({
      body: { email, otp: code },
      returnHeaders: true,
    });
    return { userId: response.user.id, token: getBearerToken(headers) };
  } catch (error) {
    const errorCode = isAPIError(error) && ERROR_CODE_BY_AUTH_CODE[error.body?.code ?? ''];
    throw errorCode ? new SignInError(errorCode) : error;
  }
}
