import { createApiSession, DEMO_EMAIL } from './api';

/** Parallel sign-ins to one address replace each other's code, so all workers share a token. */
export default async function signInDemoAccount() {
  process.env.DEMO_TOKEN = (await createApiSession(DEMO_EMAIL)).token;
}
