import type { FC } from 'hono/jsx';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../config/auth.js';
import { Field } from './Field.js';

interface CodePageProps {
  /** The authorization request, as a query string. */
  query: string;
  email: string;
  code?: string;
  error?: string;
  isResent?: boolean;
}

export const CodePage: FC<CodePageProps> = ({ query, email, code, error, isResent }) => (
  <>
    <h1>Check your email</h1>
    <p class="introduction">
      Enter the 6-digit code sent to <strong>{email}</strong>
    </p>
    <form method="post" action={`/auth/authorize/verify?${query}`} novalidate>
      <input type="hidden" name="email" value={email} />
      <Field
        name="code"
        label="Code"
        error={error}
        notice={isResent ? 'We sent a new code. Use the newest email.' : undefined}
        input={{
          type: 'text',
          value: code,
          inputmode: 'numeric',
          autocomplete: 'one-time-code',
          placeholder: '––––––',
        }}
      />
      <button>Sign in</button>
      <button class="secondary" formaction={`/auth/authorize/resend?${query}`}>
        Send a new code
      </button>
      <button class="tertiary" formaction={`/auth/authorize/email?${query}`}>
        Use a different address
      </button>
    </form>
    <p class="hint">
      The code works for {SIGN_IN_CODE_LIFETIME_MINUTES} minutes. If you cannot find it, look in
      your junk or spam folder.
    </p>
  </>
);
