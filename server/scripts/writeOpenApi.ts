import { writeFile } from 'node:fs/promises';
import { pino } from 'pino';
import { createApp } from '../src/app.js';
import { createAuth } from '../src/config/auth.js';
import { createPool } from '../src/config/database.js';
import { parseSettings } from '../src/config/settings.js';

const settings = parseSettings({
  DATABASE_URL: 'postgres://saltline:saltline@localhost:5432/saltline',
  PUBLIC_URL: 'http://localhost:3000',
  AUTH_SECRET: crypto.randomUUID(),
});
const logger = pino({ level: 'silent' });
const pool = createPool(settings.DATABASE_URL, logger);
const app = createApp({
  settings,
  pool,
  logger,
  auth: createAuth(settings, pool),
  mailer: { sendMail: async () => {} },
  estimator: null,
});
const document: unknown = await (await app.request('/openapi.json')).json();
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
await pool.end();
