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

interface SignInService {
  /** Mails a new code, which replaces any earlier code of `email`. */
  sendCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<Session>;
}

/** Consumes `code` and opens a session. The first sign-in of `email` creates its account. */
export async function openSession(auth: Auth, email: string, code: string): Promise<Session> {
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

export function createSignInService({
  auth,
  mailer,
  pool,
  settings,
}: AppDependencies): SignInService {
  const codeLimiter = createRateLimiter(pool, {
    name: 'sign-in-codes',
    maxCount: settings.SIGN_IN_CODES_PER_HOUR,
    windowSeconds: 3600,
  });
  // Bounds the guesses at one address across all its codes and all IP addresses.
  const attemptLimiter = createRateLimiter(pool, {
    name: 'sign-in-attempts',
    maxCount: settings.SIGN_IN_ATTEMPTS_PER_DAY,
    windowSeconds: 86_400,
  });

  return {
    async sendCode(email) {
      const key = hashRateLimitKey(email, settings.AUTH_SECRET);
      await codeLimiter.consumeQuota(key);
      const code = await auth.api.createVerificationOTP({ body: { email, type: 'sign-in' } });
      try {
        await mailer.sendMail({ to: email, ...(await renderSignInMail(code)) });
      } catch (error) {
        // Retries during an SMTP outage must not lock the address out.
        await codeLimiter.refundQuota(key);
        throw new SignInError('mail_failed', { cause: error });
      }
    },

    async verifyCode(email, code) {
      await attemptLimiter.consumeQuota(hashRateLimitKey(email, settings.AUTH_SECRET));
      return openSession(auth, email, code);
    },
  };
}
