import { afterAll, expect, it } from 'vitest';
import { startSignInServer } from './support/signInServer.js';

const server = await startSignInServer({ SIGN_IN_CODES_PER_HOUR: '1' });
await server.inbox.closeInbox();
afterAll(() => server.closeServer());

it('shows an SMTP failure on the email page', async () => {
  const page = await server.requestCode();

  expect(page).toMatchObject({
    heading: 'What is your email?',
    alert: expect.stringMatching(/^We could not send the email/),
  });
});

it('does not count an undelivered code against the address', async () => {
  await server.requestCode('patient@example.com');

  const page = await server.requestCode('patient@example.com');

  expect(page.status).toBe(503);
});
