import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { createApp } from '../src/app.js';
import { createAuth } from '../src/config/auth.js';
import { createLogger } from '../src/config/logger.js';
import { startHttpServer } from '../src/httpServer.js';
import { startCatalogueUpdates } from '../src/services/catalogue/catalogueUpdates.js';
import { createConfiguredEstimator } from '../src/services/estimator/configuredEstimator.js';
import { createSmtpMailer } from '../src/services/mail.service.js';
import { DEMO_EMAIL, seedDemoAccount } from './demo/seedDemoAccount.js';
import { createFakeEstimator } from './fakeEstimator.js';
import { createInboxApp } from './inbox/inboxApp.js';
import { startSmtpInbox } from './inbox/smtpInbox.js';
import { prepareDatabase } from './prepareDatabase.js';
import { seedSampleCatalogues } from './sampleCatalogues/seedSampleCatalogues.js';
import { inboxPort, previewOrigin, settings } from './settings.js';

const logger = createLogger(settings.LOG_LEVEL);
const pool = await prepareDatabase(settings.DATABASE_URL, logger);
const inbox = await startSmtpInbox(({ to, code }) =>
  console.log(`Sign-in code for ${to}: ${code}`),
);
const dependencies = {
  settings,
  pool,
  logger,
  auth: createAuth(settings, pool),
  mailer: createSmtpMailer(inbox.mailSettings),
  estimator: createConfiguredEstimator(settings, pool) ?? createFakeEstimator(),
};

// Seeding precedes listening, so an answer from /health means that the data is present.
await seedDemoAccount(dependencies);
await seedSampleCatalogues(dependencies);
startCatalogueUpdates(dependencies);

// Only the browser preview needs CORS.
const app = new Hono()
  .use(cors({ origin: previewOrigin, exposeHeaders: ['*'], maxAge: 3600 }))
  .mount('/', createApp(dependencies).fetch, { replaceRequest: false });

const inboxServer = await startHttpServer(createInboxApp(inbox.messages).fetch, {
  port: inboxPort,
  host: '127.0.0.1',
});
const server = await startHttpServer(app.fetch, { port: settings.PORT });

console.log(`Saltline server  http://localhost:${server.port} (API reference at /docs)`);
console.log(`Mail inbox       http://127.0.0.1:${inboxServer.port}`);
console.log(`Demo account     ${DEMO_EMAIL}`);
