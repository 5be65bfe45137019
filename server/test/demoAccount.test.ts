import { addDays, format } from 'date-fns';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { listDays } from '../dev/demo/days.js';
import { generateHistory } from '../dev/demo/history.js';
import { generateMeals, sumSaltG } from '../dev/demo/meals.js';
import { DEMO_EMAIL, seedDemoAccount } from '../dev/demo/seedDemoAccount.js';
import { parseBatch } from '../src/services/sync/batch.js';
import { buildChange } from './support/changes.js';
import { fetchPhotoMetadata, sendPull, sendPush } from './support/syncRequests.js';
import { createTestServer } from './support/testServer.js';

const server = await createTestServer();
afterAll(() => server.closeServer());
afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

await seedDemoAccount(server);
const user = await server.createUser(DEMO_EMAIL);

describe('seedDemoAccount', () => {
  it('stores an illustration for a meal with a photo', async () => {
    const { changes } = await sendPull(user);
    const meal = changes.find((change) => change.data?.hasPhoto);

    const metadata = await fetchPhotoMetadata(user, meal.id);

    expect(metadata).toMatchObject({ format: 'jpeg', width: 1200, height: 500 });
  });

  it('writes nothing when repeated at the same time', async () => {
    vi.setSystemTime(Date.now());
    await seedDemoAccount(server);
    const { latestCursor } = await sendPull(user);

    await seedDemoAccount(server);

    expect((await sendPull(user, latestCursor)).changes).toEqual([]);
  });

  it("keeps a developer's edit", async () => {
    const profile = buildChange('profile', { name: 'Edited' });
    await sendPush(user, [profile]);

    await seedDemoAccount(server);

    expect((await sendPull(user)).changes).toContainEqual(profile);
  });

  it('appends the days since the previous run', async () => {
    const tomorrow = addDays(new Date(), 1);
    vi.setSystemTime(addDays(tomorrow, 1));

    await seedDemoAccount(server);

    const { changes } = await sendPull(user);
    expect(changes.map((change) => change.id)).toContain(format(tomorrow, 'yyyy-MM-dd'));
  });
});

describe('generateHistory', () => {
  const now = new Date('2025-04-10T09:30:00Z');
  const period = { dayCount: 90, referenceTime: now, now };

  it.each(['Europe/Berlin', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
    'generates no instant after now in %s',
    (timeZone) => {
      vi.stubEnv('TZ', timeZone);

      const instants = JSON.stringify(generateHistory(period)).match(/[\d-]{10}T[\d:.]+Z/g);

      expect(Math.max(...instants.map(Date.parse))).toBeLessThanOrEqual(now.getTime());
    },
  );

  it('generates only valid records with distinct keys', () => {
    const history = generateHistory(period);

    expect(parseBatch(history).changes).toEqual(history);
  });

  it('generates 4 to 10 g of salt a day', () => {
    const totals = listDays({ ...period, dayCount: 1000 })
      .map(generateMeals)
      .map(sumSaltG);

    expect(Math.min(...totals)).toBeCloseTo(4, 0);
    expect(Math.max(...totals)).toBeCloseTo(10, 0);
  });
});
