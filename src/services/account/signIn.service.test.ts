import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { useDeviceAccountStore, useSessionStore } from '@/stores/session.store';
import { useSignInStore } from '@/stores/signIn.store';
import { createTestApp } from '@test/support/testApp';
import { completeSignIn, startSignIn } from './signIn.service';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const openBrowser = jest.mocked(openAuthSessionAsync);
const fetchToken = jest.fn();

function mockTokenResponse(body: object) {
  fetchToken.mockReset().mockResolvedValue({
    headers: new Headers({ 'content-type': 'application/json' }),
    json: async () => body,
  });
}

function getAuthorizeParameter(name: string) {
  return new URL(openBrowser.mock.lastCall[0]).searchParams.get(name);
}

function buildRedirectUrl(state = getAuthorizeParameter('state')) {
  return `saltline://sign-in?code=authorization-code&state=${state}`;
}

/** With `dismiss`, the browser closes without handing over the redirect. */
function createSignedOutApp(browserResult: 'success' | 'dismiss') {
  const app = createTestApp();
  const session = app.server.createSession('patient@example.com');
  useSignInStore.setState({ status: 'idle' });
  globalThis.fetch = fetchToken;
  mockTokenResponse({ access_token: session.token, token_type: 'Bearer' });
  openBrowser
    .mockReset()
    .mockImplementation(async () => ({ type: browserResult, url: buildRedirectUrl() }));
  return { ...app, session };
}

it('starts the session when the browser returns the redirect', async () => {
  const { session } = createSignedOutApp('success');

  await startSignIn();

  expect(useSessionStore.getState().token).toBe(session.token);
  expect(useDeviceAccountStore.getState().account).toEqual(session.account);
});

it('sends the verifier of the PKCE challenge', async () => {
  createSignedOutApp('success');

  await startSignIn();

  const verifier = new URLSearchParams(fetchToken.mock.lastCall[1].body).get('code_verifier');
  const challenge = createHash('sha256').update(verifier).digest('base64url');
  expect(challenge).toBe(getAuthorizeParameter('code_challenge'));
});

it('completes from a deep link after the process was killed', async () => {
  const app = createSignedOutApp('dismiss');
  await startSignIn();
  app.restartApp();

  await completeSignIn(buildRedirectUrl());

  expect(useSessionStore.getState().token).toBe(app.session.token);
});

it('exchanges the code once when the redirect arrives twice', async () => {
  createSignedOutApp('dismiss');
  await startSignIn();

  await Promise.all([completeSignIn(buildRedirectUrl()), completeSignIn(buildRedirectUrl())]);

  expect(fetchToken).toHaveBeenCalledTimes(1);
});

it('ignores a deep link with the wrong state', async () => {
  createSignedOutApp('dismiss');
  await startSignIn();

  await completeSignIn(buildRedirectUrl('wrong-state'));

  expect(fetchToken).not.toHaveBeenCalled();
});

it('opens one browser for a double tap', async () => {
  createSignedOutApp('dismiss');

  await Promise.all([startSignIn(), startSignIn()]);

  expect(openBrowser).toHaveBeenCalledTimes(1);
});

it('shows no failure when the user closes the browser', async () => {
  createSignedOutApp('dismiss');

  await startSignIn();

  expect(useSignInStore.getState().status).toBe('idle');
});

it('fails when the server refuses the code', async () => {
  createSignedOutApp('success');
  mockTokenResponse({ error: 'invalid_grant' });

  await startSignIn();

  expect(useSignInStore.getState().status).toBe('failed');
});

it('fails without a session when the account cannot be read', async () => {
  const app = createSignedOutApp('success');
  app.server.isReachable = false;

  await startSignIn();

  expect(useSignInStore.getState().status).toBe('failed');
  expect(useSessionStore.getState().token).toBeNull();
});
