import type { Pool } from 'pg';
import type { AppDependencies } from '../../src/dependencies.js';
import type { Change } from '../../src/schemas/sync.schema.js';
import { storePhoto } from '../../src/services/photo.service.js';
import { createSession } from '../createSession.js';
import { listDays, type DemoPeriod } from './days.js';
import { generateHistory, storeHistory } from './history.js';
import { renderIllustration } from './illustration.js';
import { generateMeals } from './meals.js';
import type { MenuItem } from './menu.js';

export const DEMO_EMAIL = 'demo@example.com';

const DEMO_DAY_COUNT = 90;

/**
 * Moves `updatedAt` to the epoch, so that the change never outranks a developer's edit. A step day
 * advances by 1 ms a step, so that a later run replaces its own partial count.
 */
function toAutomaticWrite(change: Change): Change {
  const updatedAtMs = change.type === 'stepDay' && change.data ? change.data.steps : 0;
  return { ...change, updatedAt: new Date(updatedAtMs).toISOString() };
}

async function getCreationTime(pool: Pool, userId: string): Promise<Date> {
  const { rows } = await pool.query<{ createdAt: Date }>(
    'SELECT "createdAt" FROM "user" WHERE id = $1',
    [userId],
  );
  const [user] = rows;
  if (!user) throw new Error(`user ${userId} does not exist`);
  return user.createdAt;
}

async function storeMissingPhotos(pool: Pool, userId: string, period: DemoPeriod): Promise<void> {
  const { rows } = await pool.query<{ id: string }>(
    `SELECT id FROM meals WHERE user_id = $1 AND has_photo
     EXCEPT SELECT meal_id FROM meal_photos WHERE user_id = $1`,
    [userId],
  );
  const missingIds = new Set(rows.map((row) => row.id));
  const meals = listDays(period)
    .flatMap(generateMeals)
    .filter((meal) => missingIds.has(meal.id));

  const illustrations = new Map<MenuItem, Buffer>();
  for (const { id, menuItem } of meals) {
    const jpeg = illustrations.get(menuItem) ?? (await renderIllustration(menuItem));
    illustrations.set(menuItem, jpeg);
    await storePhoto(pool, userId, id, jpeg);
  }
}

/** Creates the demo account with 90 days of records. A later call appends the time since then. */
export async function seedDemoAccount({
  auth,
  pool,
}: Pick<AppDependencies, 'auth' | 'pool'>): Promise<void> {
  const { userId } = await createSession(auth, DEMO_EMAIL);
  const referenceTime = await getCreationTime(pool, userId);
  const period = { dayCount: DEMO_DAY_COUNT, referenceTime, now: new Date() };

  await storeHistory(pool, userId, generateHistory(period).map(toAutomaticWrite));
  await storeMissingPhotos(pool, userId, period);
}
