import type { FC } from 'hono/jsx';
import { Field } from './Field.js';

interface EmailPageProps {
  /** The authorization request, as a query string. */
  query: string;
  email?: string;
  error?: string;
}

export const EmailPage: FC<EmailPageProps> = ({ query, email, error }) => (
  <>
    <h1>What is your email?</h1>
    <p class="introduction">We will send you a 6-digit code. There is no password to remember.</p>
    <form method="post" action={`/auth/authorize/send?${query}`} novalidate>
      <Field
        name="email"
        label="Email address"
        error={error}
        input={{
          type: 'email',
          value: email,
          autocomplete: 'email',
          autocapitalize: 'none',
          placeholder: 'name@example.com',
        }}
      />
      <button>Send code</button>
      <button class="tertiary" formaction={`/auth/authorize/code?${query}`}>
        I already have a code
      </button>
    </form>
    <p class="hint">
      New to Saltline? This creates your account. Used it before? Enter the same address to get your
      records back.
    </p>
  </>
);
