import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { convertToApiError } from '../middleware/errorHandler.js';
import { SignInError, type SignInErrorCode } from '../services/signIn.service.js';

const MESSAGE_BY_CODE: Record<SignInErrorCode, string> = {
  malformed_email: 'Enter your full email address, like name@example.com.',
  malformed_code: 'Enter the 6 digits from the email.',
  incorrect_code: 'That code is not right. Check the newest email, or send a new code.',
  expired_code: 'That code has expired. Send a new code.',
  too_many_attempts: 'That code was tried too many times. Send a new code.',
  mail_failed: 'We could not send the email. Check the address, or try again in a few minutes.',
};

interface SignInFailure {
  message: string;
  status: ContentfulStatusCode;
  retryAfterSeconds?: number;
}

/** Words any error for the user. */
export function describeSignInFailure(error: Error): SignInFailure {
  if (error instanceof SignInError) {
    return {
      message: MESSAGE_BY_CODE[error.code],
      status: error.code === 'mail_failed' ? 503 : 422,
    };
  }
  const { code, status, retryAfterSeconds } = convertToApiError(error);
  if (code === 'rate_limited' && retryAfterSeconds) {
    const delay = formatDistanceStrict(0, retryAfterSeconds * 1000, { roundingMethod: 'ceil' });
    return { message: `Too many tries. Please try again in ${delay}.`, status, retryAfterSeconds };
  }
  return {
    message: 'Something went wrong on our side. Please try again in a moment.',
    status,
    retryAfterSeconds,
  };
}
