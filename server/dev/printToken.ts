import { createAuth } from '../src/config/auth.js';
import { createLogger } from '../src/config/logger.js';
import { createSession } from './createSession.js';
import { DEMO_EMAIL } from './demo/seedDemoAccount.js';
import { prepareDatabase } from './prepareDatabase.js';
import { settings } from './settings.js';

const pool = await prepareDatabase(settings.DATABASE_URL, createLogger('silent'));
const { token } = await createSession(createAuth(settings, pool), DEMO_EMAIL);
console.log(token);
await pool.end();
