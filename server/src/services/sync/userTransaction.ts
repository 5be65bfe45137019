import type { Pool, PoolClient } from 'pg';
import { runTransaction } from '../../config/database.js';
import { ApiError } from '../../errors.js';

/**
 * Runs `operation` under the user's row lock. One user's writes then commit in revision order, so
 * a pull cannot skip a revision that commits later, and account deletion waits for them.
 */
export async function runUserTransaction<Result>(
  pool: Pool,
  userId: string,
  operation: (client: PoolClient, syncGeneration: string) => Promise<Result>,
): Promise<Result> {
  return runTransaction(pool, async (client) => {
    const { rows } = await client.query<{ syncGeneration: string }>(
      `SELECT (SELECT id FROM sync_generation) AS "syncGeneration"
       FROM "user" WHERE id = $1 FOR NO KEY UPDATE`,
      [userId],
    );
    const [row] = rows;
    if (!row) throw new ApiError('unauthorized', 'account is deleted');
    return operation(client, row.syncGeneration);
  });
}
