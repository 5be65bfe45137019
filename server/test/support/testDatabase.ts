import { randomBytes } from 'node:crypto';
import { Client } from 'pg';

const ADMIN_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://saltline:saltline@localhost:5432/saltline';

async function runAdminQuery(sql: string) {
  const client = new Client(ADMIN_DATABASE_URL);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** Creates an empty database beside the one in DATABASE_URL. The role needs CREATEDB. */
export async function createTestDatabase() {
  const name = `saltline_test_${randomBytes(6).toString('hex')}`;
  await runAdminQuery(`CREATE DATABASE ${name}`);
  const url = new URL(ADMIN_DATABASE_URL);
  url.pathname = name;
  return {
    url: url.href,
    dropDatabase: () => runAdminQuery(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
