import type { Pool, PoolClient } from 'pg';
import { ApiError } from '../../errors.js';
import {
  RECORD_TYPES,
  type Change,
  type PullPage,
  type RecordKey,
  type RecordType,
} from '../../schemas/sync.schema.js';
import {
  DISH_COLUMN_TYPES,
  getColumnName,
  RECORD_TABLES,
  type ColumnTypes,
} from './recordTables.js';

const PAGE_SIZE = 1000;

/** Formats a timestamptz column as `Date.prototype.toISOString` does. */
function buildInstantSql(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function buildSelectList(columnTypes: ColumnTypes): string {
  const expressions = Object.entries(columnTypes).map(([field, columnType]) => {
    const column = getColumnName(field);
    return `${columnType === 'timestamptz' ? buildInstantSql(column) : column} AS "${field}"`;
  });
  return expressions.join(', ');
}

const DISHES_SQL = `ARRAY(
  SELECT to_json(dish) FROM (
    SELECT ${buildSelectList(DISH_COLUMN_TYPES)} FROM dishes
    WHERE user_id = version.user_id AND meal_id = version.id ORDER BY dish_index
  ) dish
) AS dishes`;

/** Selects the data of the record_versions row `version` as JSON, or NULL for a tombstone. */
function buildDataSql(type: RecordType): string {
  const { tableName, columnTypes } = RECORD_TABLES[type];
  const selectList = buildSelectList(columnTypes);
  return `SELECT to_json(data) FROM (
    SELECT ${type === 'meal' ? `${selectList}, ${DISHES_SQL}` : selectList} FROM ${tableName}
    WHERE user_id = version.user_id AND id = version.id
  ) data`;
}

/** The record_versions row `version` as a Change. */
const CHANGE_SQL = `json_build_object(
  'type', version.type,
  'id', version.id,
  'updatedAt', ${buildInstantSql('version.updated_at')},
  'data', CASE version.type
    ${RECORD_TYPES.map((type) => `WHEN '${type}' THEN (${buildDataSql(type)})`).join('\n')}
  END
)`;

// One statement reads one snapshot, so the changes and both cursors agree.
const PAGE_SQL = `
  WITH version AS (
    SELECT * FROM record_versions WHERE user_id = $1 AND revision > $2
    ORDER BY revision LIMIT ${PAGE_SIZE}
  ), latest AS (
    SELECT coalesce(max(revision), 0) AS revision FROM record_versions WHERE user_id = $1
  )
  SELECT
    (SELECT id FROM sync_generation) AS "syncGeneration",
    (SELECT coalesce(json_agg(${CHANGE_SQL} ORDER BY revision), '[]') FROM version) AS changes,
    coalesce((SELECT max(revision) FROM version), latest.revision)::float8 AS cursor,
    latest.revision::float8 AS "latestCursor"
  FROM "user", latest WHERE "user".id = $1`;

/** Returns the next page of changes with a revision greater than `since`. */
export async function pullChanges(pool: Pool, userId: string, since: number): Promise<PullPage> {
  const { rows } = await pool.query<Omit<PullPage, 'hasMore'>>(PAGE_SQL, [userId, since]);
  const [page] = rows;
  if (!page) throw new ApiError('unauthorized', 'account is deleted');
  return { ...page, hasMore: page.cursor < page.latestCursor };
}

/** Returns the stored version of each key that has one, in the order of `keys`. */
export async function findChanges(
  client: PoolClient,
  userId: string,
  keys: RecordKey[],
): Promise<Change[]> {
  if (keys.length === 0) return [];
  const { rows } = await client.query<{ change: Change }>(
    `SELECT ${CHANGE_SQL} AS change
     FROM unnest($2::record_type[], $3::text[]) WITH ORDINALITY AS key (type, id, ordinal)
     JOIN record_versions version USING (type, id)
     WHERE version.user_id = $1 ORDER BY key.ordinal`,
    [userId, keys.map((key) => key.type), keys.map((key) => key.id)],
  );
  return rows.map((row) => row.change);
}
