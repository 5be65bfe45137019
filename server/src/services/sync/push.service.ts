import type { Pool, PoolClient } from 'pg';
import type { PushResult, Rejection } from '../../schemas/sync.schema.js';
import { formatRecordKey, parseBatch, type InvalidItem } from './batch.js';
import { findChanges } from './pull.service.js';
import { runUserTransaction } from './userTransaction.js';
import { writeChanges } from './writeChanges.js';

async function buildRejections(
  client: PoolClient,
  userId: string,
  invalidItems: InvalidItem[],
): Promise<Rejection[]> {
  const keys = invalidItems.flatMap((item) => item.key ?? []);
  const storedChanges = await findChanges(client, userId, keys);
  const storedByKey = new Map(storedChanges.map((change) => [formatRecordKey(change), change]));
  return invalidItems.map(({ key, ...rejection }) => {
    const stored = key && storedByKey.get(formatRecordKey(key));
    return { ...rejection, stored: stored ?? null };
  });
}

/** Stores the valid `items` that are later than the server's versions, and reports the others. */
export async function pushChanges(
  pool: Pool,
  userId: string,
  items: unknown[],
): Promise<PushResult> {
  const { changes, invalidItems } = parseBatch(items);
  return runUserTransaction(pool, userId, async (client, syncGeneration) => {
    const { stale } = await writeChanges(client, userId, changes);
    return {
      syncGeneration,
      rejected: await buildRejections(client, userId, invalidItems),
      superseded: await findChanges(client, userId, stale),
    };
  });
}

/** Replaces a meal and its photo with a tombstone, also when the meal has never synced. */
export async function deleteMeal(pool: Pool, userId: string, mealId: string): Promise<void> {
  await runUserTransaction(pool, userId, async (client) => {
    const [stored] = await findChanges(client, userId, [{ type: 'meal', id: mealId }]);
    if (stored?.data === null) return;

    // The clock of the phone that wrote the meal can be ahead of the server's.
    const minUpdatedAtMs = stored ? Date.parse(stored.updatedAt) + 1 : 0;
    const updatedAt = new Date(Math.max(Date.now(), minUpdatedAtMs)).toISOString();
    await writeChanges(client, userId, [{ type: 'meal', id: mealId, updatedAt, data: null }]);
  });
}
