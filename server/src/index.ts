import { once } from 'node:events';
import { createApp } from './app.js';
import { createAuth } from './config/auth.js';
import { createPool, runMigrations } from './config/database.js';
import { createLogger } from './config/logger.js';
import { parseMailSettings, parseSettings } from './config/settings.js';
import { startHttpServer } from './httpServer.js';
import { createSmtpMailer } from './services/mail.service.js';

const settings = parseSettings(process.env);
const mailer = createSmtpMailer(parseMailSettings(process.env));
const logger = createLogger(settings.LOG_LEVEL);

await runMigrations(settings.DATABASE_URL, logger);
const pool = createPool(settings.DATABASE_URL, logger);
const auth = createAuth(settings, pool);
const estimator = null;
const app = createApp({ settings, pool, logger, auth, mailer, estimator });

const server = await startHttpServer(app.fetch, { port: settings.PORT });
logger.info({ port: server.port }, 'server listening');

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
logger.info('server stopping');
await server.closeServer();
await pool.end();
