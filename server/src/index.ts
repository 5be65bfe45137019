import { once } from 'node:events';
import { createApp } from './app.js';
import { createAuth } from './config/auth.js';
import { createPool, runMigrations } from './config/database.js';
import { createLogger } from './config/logger.js';
import { parseMailSettings, parseSettings } from './config/settings.js';
import { startHttpServer } from './httpServer.js';
import { startCatalogueUpdates } from './services/catalogue/catalogueUpdates.js';
import { createConfiguredEstimator } from './services/estimator/configuredEstimator.js';
import { createSmtpMailer } from './services/mail.service.js';

const settings = parseSettings(process.env);
const mailer = createSmtpMailer(parseMailSettings(process.env));
const logger = createLogger(settings.LOG_LEVEL);

await runMigrations(settings.DATABASE_URL, logger);
const pool = createPool(settings.DATABASE_URL, logger);
const auth = createAuth(settings, pool);
const estimator = createConfiguredEstimator(settings, pool);
const app = createApp({ settings, pool, logger, auth, mailer, estimator });

const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
const server = await startHttpServer(app.fetch, { port: settings.PORT });
const stopCatalogueUpdates = startCatalogueUpdates({ settings, pool, logger });
logger.info({ port: server.port }, 'server listening');

await stopSignal;
logger.info('server stopping');
stopCatalogueUpdates();
await server.closeServer();
await pool.end();
