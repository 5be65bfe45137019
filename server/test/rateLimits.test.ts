import { describe, expect, it, onTestFinished } from 'vitest';
import { getClientNetwork } from '../src/middleware/clientNetwork.js';
import { startSignInServer } from './support/signInServer.js';

async function startServer(environment: Record<string, string>) {
  const server = await startSignInServer(environment);
  onTestFinished(() => server.closeServer());
  return server;
}

describe('sign-in per email address', () => {
  it('limits codes per hour', async () => {
    const server = await startServer({ SIGN_IN_CODES_PER_HOUR: '1' });
    await server.requestCode('patient@example.com');

    const page = await server.requestCode('Patient@example.com');

    expect(page.alert).toMatch(/^Too many tries. Please try again in (60 minutes|1 hour)/);
  });

  it('limits attempts per day across codes', async () => {
    const server = await startServer({ SIGN_IN_ATTEMPTS_PER_DAY: '1' });
    await server.authorizeUser('patient@example.com');
    const page = await server.requestCode('patient@example.com');

    const result = await page.pressButton('Sign in', { code: server.getLatestCode() });

    expect(result.alert).toMatch(/^Too many tries. Please try again in (24 hours|1 day)/);
  });

  it('keeps the last code valid when a resend is refused', async () => {
    const server = await startServer({ SIGN_IN_CODES_PER_HOUR: '1' });
    const page = await server.requestCode();
    const refusedPage = await page.pressButton('Send a new code');

    const result = await refusedPage.pressButton('Sign in', { code: server.getLatestCode() });

    expect([refusedPage.status, result.status]).toEqual([429, 303]);
  });

  it('counts each address separately', async () => {
    const server = await startServer({ SIGN_IN_CODES_PER_HOUR: '1' });
    await server.requestCode('first@example.com');

    const page = await server.requestCode('second@example.com');

    expect(page.status).toBe(200);
  });
});

describe('sign-in requests per IP address', () => {
  it('counts code attempts', async () => {
    const server = await startServer({ SIGN_IN_REQUESTS_PER_HOUR: '1' });
    const page = await server.requestCode();

    const result = await page.pressButton('Sign in', { code: server.getLatestCode() });

    expect(result.status).toBe(429);
  });

  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    const server = await startServer({ SIGN_IN_REQUESTS_PER_HOUR: '1' });
    await server.requestCode('first@example.com', { 'x-forwarded-for': '192.0.2.1' });

    const page = await server.requestCode('second@example.com', { 'x-forwarded-for': '192.0.2.2' });

    expect(page.status).toBe(429);
  });

  it('counts the clients of a trusted proxy separately', async () => {
    const server = await startServer({ SIGN_IN_REQUESTS_PER_HOUR: '1', TRUSTED_PROXY_COUNT: '1' });
    await server.requestCode('first@example.com', { 'x-forwarded-for': '192.0.2.1' });

    const page = await server.requestCode('second@example.com', { 'x-forwarded-for': '192.0.2.2' });

    expect(page.status).toBe(200);
  });
});

describe('getClientNetwork', () => {
  it.each([
    ['::ffff:192.0.2.1', undefined, 0, '192.0.2.1'],
    ['2001:db8::1', undefined, 0, '2001:0db8:0000:0000::/64'],
    ['127.0.0.1', undefined, 1, '127.0.0.1'],
    ['127.0.0.1', '192.0.2.9, 192.0.2.1', 1, '192.0.2.1'],
    ['127.0.0.1', '192.0.2.9, 192.0.2.1, 198.51.100.1', 2, '192.0.2.1'],
  ])(
    'maps socket %s, X-Forwarded-For %s and %i proxies to %s',
    (socketAddress, forwardedFor, proxyCount, expected) => {
      const network = getClientNetwork({ socketAddress, forwardedFor }, proxyCount);

      expect(network).toBe(expected);
    },
  );
});

describe('API requests per account', () => {
  it('answers 429 with Retry-After above the limit', async () => {
    const server = await startServer({ API_REQUESTS_PER_MINUTE: '1' });
    const user = await server.createUser();
    await user.sendRequest('/account');

    const response = await user.sendRequest('/account');

    expect(response.status).toBe(429);
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  });

  it('counts each account separately', async () => {
    const server = await startServer({ API_REQUESTS_PER_MINUTE: '1' });
    const [user, otherUser] = [await server.createUser(), await server.createUser()];
    await otherUser.sendRequest('/account');

    const response = await user.sendRequest('/account');

    expect(response.status).toBe(200);
  });
});
