import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { createPool, runMigrations } from '../src/config/database.js';

const SETUP_INSTRUCTIONS = `
Start PostgreSQL, then create the role and the database once:

  sudo -u postgres psql -c "CREATE ROLE saltline LOGIN CREATEDB PASSWORD 'saltline'" \\
                        -c "CREATE DATABASE saltline OWNER saltline"

To use another database, set DATABASE_URL in server/.env.`;

/** Connects and migrates. Exits with instructions when the connection fails. */
export async function prepareDatabase(databaseUrl: string, logger: Logger): Promise<Pool> {
  const pool = createPool(databaseUrl, logger);
  await pool.query('SELECT 1').catch((error: NodeJS.ErrnoException) => {
    const { host, pathname } = new URL(databaseUrl);
    console.error(
      `Cannot connect to PostgreSQL at ${host}${pathname}: ${error.message || error.code}`,
    );
    console.error(SETUP_INSTRUCTIONS);
    process.exit(1);
  });
  await runMigrations(databaseUrl, logger);
  return pool;
}
