import { generateRandomCodeVerifier } from 'oauth4webapi';
import { afterAll, describe, expect, it } from 'vitest';
import { startSignInServer } from './support/signInServer.js';

const server = await startSignInServer();
afterAll(() => server.closeServer());

const INVALID_GRANT = { status: 400, error: 'invalid_grant' };

describe('GET /auth/authorize', () => {
  it.each([
    ['redirect_uri', 'https://example.com/callback'],
    ['redirect_uri', 'saltline://sign-in.example.com'],
    ['redirect_uri', 'http://localhost:8081'],
    ['client_id', 'other-app'],
    ['response_type', 'token'],
    ['code_challenge', ''],
    ['code_challenge_method', 'plain'],
  ])('refuses %s=%s without redirecting', async (parameter, value) => {
    const page = await server.openEmailPage({ [parameter]: value });

    expect(page).toMatchObject({ status: 400, location: null, heading: 'This link does not work' });
  });

  it('lets the form redirect to the scheme of the app', async () => {
    const page = await server.openEmailPage();

    expect(page.headers.get('content-security-policy')).toMatch(/form-action 'self' saltline:$/);
  });

  it('keeps window.opener available to a popup', async () => {
    const page = await server.openEmailPage();

    expect(page.headers.get('cross-origin-opener-policy')).toBeNull();
  });
});

describe('POST /auth/token', () => {
  it('refuses an incorrect code_verifier', async () => {
    const callback = await server.authorizeUser();

    const exchange = server.requestToken(callback, { verifier: generateRandomCodeVerifier() });

    await expect(exchange).rejects.toMatchObject(INVALID_GRANT);
  });

  it('refuses a redirect_uri that differs from the authorization request', async () => {
    const callback = await server.authorizeUser();

    const exchange = server.requestToken(callback, { redirectUri: 'other://sign-in' });

    await expect(exchange).rejects.toMatchObject(INVALID_GRANT);
  });

  it('refuses an authorization code that was already exchanged', async () => {
    const callback = await server.authorizeUser();
    await server.requestToken(callback);

    const exchange = server.requestToken(callback);

    await expect(exchange).rejects.toMatchObject(INVALID_GRANT);
  });

  it('refuses an expired authorization code', async () => {
    const callback = await server.authorizeUser();
    await server.pool.query(
      `UPDATE authorization_codes SET expires_at = expires_at - interval '181 s'`,
    );

    const exchange = server.requestToken(callback);

    await expect(exchange).rejects.toMatchObject(INVALID_GRANT);
  });

  it('issues one token for concurrent exchanges of one code', async () => {
    const callback = await server.authorizeUser();

    const results = await Promise.allSettled([1, 2, 3, 4].map(() => server.requestToken(callback)));

    expect(results.filter((result) => result.status === 'fulfilled')).toHaveLength(1);
  });

  it('names an invalid parameter', async () => {
    const callback = await server.authorizeUser();

    const exchange = server.requestToken(callback, { verifier: 'short' });

    await expect(exchange).rejects.toMatchObject({
      error: 'invalid_request',
      error_description: 'code_verifier is missing or invalid',
    });
  });
});
