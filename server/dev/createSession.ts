import type { Auth } from '../src/config/auth.js';

export interface DevSession {
  userId: string;
  email: string;
  token: string;
}

/** Signs `email` in without sending a code, and creates its account if there is none. */
export async function createSession(auth: Auth, email: string): Promise<DevSession> {
  const otp = await auth.api.createVerificationOTP({ body: { email, type: 'sign-in' } });
  const { headers, response } = await auth.api.signInEmailOTP({
    body: { email, otp },
    returnHeaders: true,
  });
  const token = headers.get('set-auth-token');
  if (!token) throw new Error('signInEmailOTP returned no set-auth-token header');
  return { userId: response.user.id, email, token };
}
