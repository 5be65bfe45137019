import type { Pool } from 'pg';
import { runTransaction } from '../config/database.js';
import type { AppDependencies } from '../dependencies.js';
import type { Account } from '../schemas/account.schema.js';
import { hashRateLimitKey } from './rateLimit.service.js';

/** Only `verification` and `rate_limits` lack a cascading foreign key to the user. */
export async function deleteAccount(
  { pool, settings }: AppDependencies,
  account: Account,
): Promise<void> {
  await runTransaction(pool, async (client) => {
    await client.query(
      `DELETE FROM verification
       WHERE identifier = $1
          OR value IN (SELECT token FROM session WHERE "userId" = $2)`,
      [`sign-in-otp-${account.email}`, account.id],
    );
    await client.query(`DELETE FROM rate_limits WHERE split_part(key, ':', 2) IN ($1, $2)`, [
      account.id,
      hashRateLimitKey(account.email, settings.AUTH_SECRET),
    ]);
    await client.query('DELETE FROM "user" WHERE id = $1', [account.id]);
  });
}

/** better-auth's `signOut` reports success when its query fails, so this uses SQL. */
export async function revokeSession(pool: Pool, sessionId: string): Promise<void> {
  await pool.query('DELETE FROM session WHERE id = $1', [sessionId]);
}
