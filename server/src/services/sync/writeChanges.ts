import type { PoolClient } from 'pg';
import type { Change, ChangeOf, RecordKey, RecordType } from '../../schemas/sync.schema.js';
import { formatRecordKey } from './batch.js';
import {
  DISH_COLUMN_TYPES,
  getColumnName,
  RECORD_TABLES,
  type ColumnTypes,
} from './recordTables.js';

/** Inserts a row for user $1 from each object in the JSON array $2. */
function buildInsertSql(tableName: string, columnTypes: ColumnTypes): string {
  const columns = Object.keys(columnTypes).map(getColumnName);
  const definitions = Object.entries(columnTypes).map(([field, type]) => `"${field}" ${type}`);
  return `INSERT INTO ${tableName} (user_id, ${columns.join(', ')})
    SELECT $1, * FROM jsonb_to_recordset($2) AS item (${definitions.join(', ')})`;
}

function buildUpsertSql(tableName: string, columnTypes: ColumnTypes): string {
  const assignments = Object.keys(columnTypes)
    .map(getColumnName)
    .map((column) => `${column} = excluded.${column}`);
  return `${buildInsertSql(tableName, { id: 'text', ...columnTypes })}
    ON CONFLICT (user_id, id) DO UPDATE SET ${assignments.join(', ')}`;
}

/** Gives a new revision to each change that is later than the stored one, and returns their keys. */
async function advanceVersions(
  client: PoolClient,
  userId: string,
  changes: Change[],
): Promise<Set<string>> {
  const { rows } = await client.query<RecordKey>(
    `INSERT INTO record_versions (user_id, type, id, updated_at, revision)
     SELECT $1, type, id, updated_at,
       ordinal + (SELECT coalesce(max(revision), 0) FROM record_versions WHERE user_id = $1)
     FROM unnest($2::record_type[], $3::text[], $4::timestamptz[])
       WITH ORDINALITY AS item (type, id, updated_at, ordinal)
     ON CONFLICT (user_id, id, type) DO UPDATE
       SET updated_at = excluded.updated_at, revision = excluded.revision
       WHERE excluded.updated_at > record_versions.updated_at
     RETURNING type, id`,
    [
      userId,
      changes.map((change) => change.type),
      changes.map((change) => change.id),
      // Clients compare milliseconds, so finer digits must not break a tie here.
      changes.map((change) => new Date(change.updatedAt).toISOString()),
    ],
  );
  return new Set(rows.map(formatRecordKey));
}

function getDeletedIds(changes: Change[]): string[] {
  return changes.filter((change) => change.data === null).map((change) => change.id);
}

async function writeRows(
  client: PoolClient,
  userId: string,
  type: RecordType,
  changes: Change[],
): Promise<void> {
  const { tableName, columnTypes } = RECORD_TABLES[type];

  const rows = changes.flatMap(({ id, data }) => (data ? [{ id, ...data }] : []));
  if (rows.length > 0) {
    await client.query(buildUpsertSql(tableName, columnTypes), [userId, JSON.stringify(rows)]);
  }

  const deletedIds = getDeletedIds(changes);
  if (deletedIds.length > 0) {
    await client.query(`DELETE FROM ${tableName} WHERE user_id = $1 AND id = ANY ($2)`, [
      userId,
      deletedIds,
    ]);
  }
}

async function replaceDishes(
  client: PoolClient,
  userId: string,
  meals: ChangeOf<'meal'>[],
): Promise<void> {
  if (meals.length === 0) return;
  await client.query('DELETE FROM dishes WHERE user_id = $1 AND meal_id = ANY ($2)', [
    userId,
    meals.map((meal) => meal.id),
  ]);
  const rows = meals.flatMap(({ id: mealId, data }) =>
    (data?.dishes ?? []).map((dish, dishIndex) => ({ mealId, dishIndex, ...dish })),
  );
  await client.query(
    buildInsertSql('dishes', { mealId: 'text', dishIndex: 'integer', ...DISH_COLUMN_TYPES }),
    [userId, JSON.stringify(rows)],
  );
}

async function deletePhotos(client: PoolClient, userId: string, mealIds: string[]): Promise<void> {
  if (mealIds.length === 0) return;
  await client.query('DELETE FROM meal_photos WHERE user_id = $1 AND meal_id = ANY ($2)', [
    userId,
    mealIds,
  ]);
}

/**
 * Stores each change that is later than the stored version, and returns the others. `changes` must
 * have distinct keys, and `client` must hold the user's row lock.
 */
export async function writeChanges(
  client: PoolClient,
  userId: string,
  changes: Change[],
): Promise<{ stale: Change[] }> {
  const advancedKeys = await advanceVersions(client, userId, changes);
  const accepted = changes.filter((change) => advancedKeys.has(formatRecordKey(change)));

  for (const type of new Set(accepted.map((change) => change.type))) {
    const changesOfType = accepted.filter((change) => change.type === type);
    await writeRows(client, userId, type, changesOfType);
  }

  const meals = accepted.filter((change) => change.type === 'meal');
  await replaceDishes(client, userId, meals);
  await deletePhotos(client, userId, getDeletedIds(meals));

  return { stale: changes.filter((change) => !advancedKeys.has(formatRecordKey(change))) };
}
