import { createTestDatabase } from './testDatabase.js';

// Runs the dev entry on a temporary database, for the app's end-to-end tests.
const database = await createTestDatabase();
process.env.DATABASE_URL = database.url;
process.once('SIGTERM', () => database.dropDatabase().finally(() => process.exit()));

await import('../../dev/index.js');
