import { createHash } from 'node:crypto';
import { isAPIError } from 'better-auth/api';
import { AUTHORIZATION_CODE_LIFETIME_MINUTES, getBearerToken } from '../config/auth.js';
import type { AppDependencies } from '../dependencies.js';
import type { AuthorizationRequest, TokenRequest } from '../schemas/auth.schema.js';
import type { Session } from './signIn.service.js';

function computeSha256(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

export async function issueAuthorizationCode(
  { auth, pool }: AppDependencies,
  session: Session,
  request: AuthorizationRequest,
): Promise<string> {
  const { token: code } = await auth.api.generateOneTimeToken({
    headers: new Headers({ authorization: `Bearer ${session.token}` }),
  });
  await pool.query('DELETE FROM authorization_codes WHERE expires_at < now()');
  await pool.query(
    `INSERT INTO authorization_codes (code_hash, user_id, code_challenge, redirect_uri, expires_at)
     VALUES ($1, $2, $3, $4, now() + make_interval(mins => $5))`,
    [
      computeSha256(code),
      session.userId,
      request.code_challenge,
      request.redirect_uri,
      AUTHORIZATION_CODE_LIFETIME_MINUTES,
    ],
  );
  return code;
}

/** Returns the bearer token, or null when the grant is invalid. Any attempt consumes the code. */
export async function exchangeAuthorizationCode(
  { auth, pool }: AppDependencies,
  request: TokenRequest,
): Promise<string | null> {
  const { rows } = await pool.query<{ code_challenge: string; redirect_uri: string }>(
    `DELETE FROM authorization_codes WHERE code_hash = $1 AND expires_at > now()
     RETURNING code_challenge, redirect_uri`,
    [computeSha256(request.code)],
  );
  const [grant] = rows;
  if (grant?.code_challenge !== computeSha256(request.code_verifier)) return null;
  if (grant.redirect_uri !== request.redirect_uri) return null;
  try {
    const { headers } = await auth.api.verifyOneTimeToken({
      body: { token: request.code },
      returnHeaders: true,
    });
    return getBearerToken(headers);
  } catch (error) {
    if (isAPIError(error) && error.status === 'BAD_REQUEST') return null;
    throw error;
  }
}
