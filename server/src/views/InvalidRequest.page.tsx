import type { FC } from 'hono/jsx';

export const InvalidRequestPage: FC<{ parameter: string }> = ({ parameter }) => (
  <>
    <h1>This link does not work</h1>
    <p class="introduction">Signing in starts in the Saltline app.</p>
    <p class="card">Close this page, open Saltline and tap “Sign in with email”.</p>
    <p class="hint">For support: invalid {parameter}</p>
  </>
);
