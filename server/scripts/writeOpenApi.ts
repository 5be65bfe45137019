import { writeFile } from 'node:fs/promises';
import { Pool } from 'pg';
import { createApp } from '../src/app.js';
import { createAuth } from '../src/config/auth.js';
import { createLogger } from '../src/config/logger.js';
import { parseSettings } from '../src/config/settings.js';

const OUTPUT_FILE = new URL('../openapi.json', import.meta.url);

// Describing the routes calls no handler, so these dependencies are never used.
const settings = parseSettings({
  DATABASE_URL: 'postgres://unused',
  PUBLIC_URL: 'http://localhost',
  AUTH_SECRET: crypto.randomUUID(),
});
const pool = new Pool();
const app = createApp({
  settings,
  pool,
  logger: createLogger('error'),
  auth: createAuth(settings, pool),
  mailer: { sendMail: async () => {} },
  estimator: null,
});

const response = await app.request('/openapi.json');
if (!response.ok) throw new Error(`GET /openapi.json answered ${response.status}`);
await writeFile(OUTPUT_FILE, `${JSON.stringify(await response.json(), null, 2)}\n`);
