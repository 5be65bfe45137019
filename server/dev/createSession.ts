import type { Auth } from '../src/config/auth.js';
import { openSession, type Session } from '../src/services/signIn.service.js';

export interface DevSession extends Session {
  email: string;
}

/** Signs `email` in without sending a code, and creates its account if there is none. */
export async function createSession(auth: Auth, email: string): Promise<DevSession> {
  const code = await auth.api.createVerificationOTP({ body: { email, type: 'sign-in' } });
  return { email, ...(await openSession(auth, email, code)) };
}
