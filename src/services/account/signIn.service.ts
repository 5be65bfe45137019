import { withTimeout } from 'es-toolkit/promise';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { getAccount } from '@/api/generated/sdk.gen';
import { getDependencies } from '@/platform/dependencies';
import { useDeviceAccountStore } from '@/stores/session.store';
import { usePendingSignInStore, useSignInStore } from '@/stores/signIn.store';
import { startSession } from './session.service';

const CLIENT_ID = 'saltline';
/** `exchangeCodeAsync` has no timeout of its own. */
const CODE_EXCHANGE_TIMEOUT_MS = 30_000;

async function exchangeCode(code: string, codeVerifier: string): Promise<string> {
  const { apiUrl, redirectUri } = getDependencies();
  const request = {
    clientId: CLIENT_ID,
    redirectUri,
    code,
    extraParams: { code_verifier: codeVerifier },
  };
  const { accessToken } = await withTimeout(
    () => exchangeCodeAsync(request, { tokenEndpoint: `${apiUrl}/auth/token` }),
    CODE_EXCHANGE_TIMEOUT_MS,
  );
  return accessToken;
}

/**
 * Finishes the pending sign-in if `url` is its redirect, and ignores any other URL. The redirect
 * can arrive from the browser session, from a deep link, or from both.
 */
export async function completeSignIn(url: string): Promise<void> {
  const { request } = usePendingSignInStore.getState();
  if (!request || !url.startsWith(getDependencies().redirectUri)) return;
  const { searchParams } = new URL(url);
  const code = searchParams.get('code');
  if (!code || searchParams.get('state') !== request.state) return;

  usePendingSignInStore.setState({ request: null });
  useSignInStore.setState({ status: 'completing' });
  try {
    const token = await exchangeCode(code, request.codeVerifier);
    const { data: account } = await getAccount({ auth: token });
    await startSession(account, token);
    useSignInStore.setState({ status: 'idle' });
  } catch {
    useSignInStore.setState({ status: 'failed' });
  }
}

/** Records that the disclaimer is accepted and opens the server's sign-in page. */
export async function startSignIn(): Promise<void> {
  const { apiUrl, redirectUri } = getDependencies();
  const discovery = { authorizationEndpoint: `${apiUrl}/auth/authorize` };
  if (['prompting', 'completing'].includes(useSignInStore.getState().status)) return;

  useSignInStore.setState({ status: 'prompting' });
  useDeviceAccountStore.setState({ disclaimerAcceptedAt: new Date().toISOString() });
  try {
    const request = new AuthRequest({ clientId: CLIENT_ID, redirectUri });
    await request.makeAuthUrlAsync(discovery);
    if (!request.codeVerifier) throw new Error('AuthRequest generated no codeVerifier');
    usePendingSignInStore.setState({
      request: { state: request.state, codeVerifier: request.codeVerifier },
    });

    // The pages use no cookies, and an ephemeral session spares iOS users a consent alert.
    const result = await request.promptAsync(discovery, { preferEphemeralSession: true });
    if (result.type === 'success') await completeSignIn(result.url);
    if (useSignInStore.getState().status === 'prompting') {
      useSignInStore.setState({ status: result.type === 'error' ? 'failed' : 'idle' });
    }
  } catch {
    useSignInStore.setState({ status: 'failed' });
  }
}
