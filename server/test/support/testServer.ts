import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { createSession } from '../../dev/createSession.js';
import { createApp } from '../../src/app.js';
import { createAuth } from '../../src/config/auth.js';
import { createPool, runMigrations } from '../../src/config/database.js';
import { parseSettings } from '../../src/config/settings.js';
import type { AppDependencies } from '../../src/dependencies.js';
import { createTestDatabase } from './testDatabase.js';

interface TestServerOptions {
  environment?: Record<string, string>;
  overrideDependencies?: (defaults: AppDependencies) => Partial<AppDependencies>;
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['createUser']>>;

/** Builds the app on a new, migrated database. */
export async function createTestServer({
  environment,
  overrideDependencies,
}: TestServerOptions = {}) {
  const database = await createTestDatabase();
  const settings = parseSettings({
    DATABASE_URL: database.url,
    PUBLIC_URL: 'http://localhost',
    AUTH_SECRET: randomUUID(),
    ...environment,
  });
  const logger = pino({ level: 'silent' });
  await runMigrations(database.url, logger);
  const pool = createPool(database.url, logger);
  const auth = createAuth(settings, pool);
  const defaults = {
    settings,
    pool,
    logger,
    auth,
    mailer: { sendMail: async () => {} },
    estimator: null,
  };
  const dependencies = { ...defaults, ...overrideDependencies?.(defaults) };
  const app = createApp(dependencies);

  async function createUser(email = `${randomUUID()}@example.com`) {
    const session = await createSession(auth, email);
    const sendRequest = async (path: string, init: RequestInit = {}) =>
      app.request(path, {
        ...init,
        headers: { authorization: `Bearer ${session.token}`, ...init.headers },
      });
    return { ...session, sendRequest };
  }

  async function closeServer() {
    await pool.end();
    await database.dropDatabase();
  }

  return { ...dependencies, app, createUser, closeServer };
}
