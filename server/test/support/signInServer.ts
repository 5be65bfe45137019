import * as oauth from 'oauth4webapi';
import { startSmtpInbox } from '../../dev/inbox/smtpInbox.js';
import { startHttpServer } from '../../src/httpServer.js';
import { createSmtpMailer } from '../../src/services/mail.service.js';
import { loadPage } from './htmlPage.js';
import { createTestServer } from './testServer.js';

const CLIENT = { client_id: 'saltline' };
const REDIRECT_URI = 'saltline://sign-in';
const STATE = oauth.generateRandomState();
const CODE_VERIFIER = oauth.generateRandomCodeVerifier();
const CODE_CHALLENGE = await oauth.calculatePKCECodeChallenge(CODE_VERIFIER);

export function buildAuthorizationUrl(serverUrl: string, parameters = {}) {
  const query = new URLSearchParams({
    ...CLIENT,
    response_type: 'code',
    redirect_uri: REDIRECT_URI,
    code_challenge: CODE_CHALLENGE,
    code_challenge_method: 'S256',
    state: STATE,
    ...parameters,
  });
  return `${serverUrl}/auth/authorize?${query}`;
}

function createRandomEmail() {
  return `${crypto.randomUUID()}@example.com`;
}

/** Serves the app on loopback with a real SMTP inbox. oauth4webapi is the OAuth client. */
export async function startSignInServer(environment: Record<string, string> = {}) {
  const inbox = await startSmtpInbox();
  const testServer = await createTestServer({
    environment,
    overrideDependencies: () => ({ mailer: createSmtpMailer(inbox.mailSettings) }),
  });
  const httpServer = await startHttpServer(testServer.app.fetch, { port: 0, host: '127.0.0.1' });
  const url = `http://127.0.0.1:${httpServer.port}`;
  const metadata = { issuer: url, token_endpoint: `${url}/auth/token` };

  function openEmailPage(parameters = {}, headers = {}) {
    return loadPage(buildAuthorizationUrl(url, parameters), { headers });
  }

  async function requestCode(email = createRandomEmail(), headers = {}) {
    const emailPage = await openEmailPage({}, headers);
    return emailPage.pressButton('Send code', { email });
  }

  function getLatestCode() {
    return inbox.messages[0]?.code ?? '';
  }

  /** Completes both pages and returns the parameters of the redirect to the app. */
  async function authorizeUser(email = createRandomEmail()) {
    const codePage = await requestCode(email);
    const { location } = await codePage.pressButton('Sign in', { code: getLatestCode() });
    return oauth.validateAuthResponse(metadata, CLIENT, new URL(location ?? ''), STATE);
  }

  async function requestToken(
    callbackParameters: URLSearchParams,
    { verifier = CODE_VERIFIER, redirectUri = REDIRECT_URI } = {},
  ) {
    const response = await oauth.authorizationCodeGrantRequest(
      metadata,
      CLIENT,
      oauth.None(),
      callbackParameters,
      redirectUri,
      verifier,
      { [oauth.allowInsecureRequests]: true },
    );
    const tokens = await oauth.processAuthorizationCodeResponse(metadata, CLIENT, response);
    return tokens.access_token;
  }

  async function signInUser(email: string) {
    const token = await requestToken(await authorizeUser(email));
    const response = await fetch(`${url}/account`, {
      headers: { authorization: `Bearer ${token}` },
    });
    return response.json();
  }

  async function closeServer() {
    await httpServer.closeServer();
    await inbox.closeInbox();
    await testServer.closeServer();
  }

  return {
    ...testServer,
    url,
    inbox,
    openEmailPage,
    requestCode,
    getLatestCode,
    authorizeUser,
    requestToken,
    signInUser,
    closeServer,
  };
}
