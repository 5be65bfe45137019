import { afterAll, beforeEach, expect, it } from 'vitest';
import { RECORD_TYPES } from '../../src/schemas/sync.schema.js';
import { buildChange, buildTombstone, DISH, INSTANT, LATER_INSTANT } from '../support/changes.js';
import { sendPull, sendPush } from '../support/syncRequests.js';
import { createTestServer, type TestUser } from '../support/testServer.js';

const server = await createTestServer();
afterAll(() => server.closeServer());

let user: TestUser;
beforeEach(async () => {
  user = await server.createUser();
});

it.each(RECORD_TYPES)('returns a pushed %s unchanged', async (type) => {
  const change = buildChange(type);

  await sendPush(user, [change]);

  expect((await sendPull(user)).changes).toEqual([change]);
});

it.each(RECORD_TYPES)('keeps only the tombstone of a deleted %s', async (type) => {
  await sendPush(user, [buildChange(type)]);

  await sendPush(user, [buildTombstone(type)]);

  expect((await sendPull(user)).changes).toEqual([buildTombstone(type)]);
});

it.each([
  ['bpReading', { systolic: 60, diastolic: 30, pulse: 30, utcOffsetMinutes: -840 }],
  ['bpReading', { systolic: 260, diastolic: 160, pulse: 220, utcOffsetMinutes: 840 }],
  ['bpReading', { pulse: null, irregularPulse: null, arm: null, note: null }],
  ['bpReading', { note: ` é 血圧 🧂 "a", 'b' \\ $1\r\n=1+1 ` }],
  ['bpReading', { note: '血'.repeat(500) }],
  ['bpReading', { id: 'NULL', measuredAt: '1900-01-01T00:00:00.000Z' }],
  ['profile', { targetSystolic: null, targetDiastolic: null }],
  ['medicationSchedule', { frequency: 'asNeeded', timings: ['asNeeded'], reminderTimes: {} }],
  ['doseLog', { id: 'any', timing: 'asNeeded', reminderTime: null, scheduledFor: null }],
  ['doseLog', { dose: 0.001, state: 'missed', loggedAt: null }],
])('preserves the boundary values of a %s (%#)', async (type, overrides) => {
  const change = buildChange(type, overrides);

  await sendPush(user, [change]);

  expect((await sendPull(user)).changes).toEqual([change]);
});

it.each([0.1 + 0.2, 1 / 3, 1e-7, Number.MIN_VALUE, 20])(
  'returns the number %s exactly',
  async (saltG) => {
    const meal = buildChange('meal', { dishes: [{ ...DISH, saltG }] });

    await sendPush(user, [meal]);

    expect((await sendPull(user)).changes).toEqual([meal]);
  },
);

it.each(['2025-03-01T09:00:00+01:00', '2025-03-01T08:00:00Z', '2025-03-01T08:00:00.000900Z'])(
  'returns the instant %s in toISOString format',
  async (instant) => {
    const reading = buildChange('bpReading', { updatedAt: instant, measuredAt: instant });

    await sendPush(user, [reading]);

    expect((await sendPull(user)).changes).toMatchObject([
      { updatedAt: INSTANT, data: { measuredAt: INSTANT } },
    ]);
  },
);

it('treats a difference of less than 1 ms as a tie', async () => {
  const stored = buildChange('medication', { updatedAt: '2025-03-01T08:00:00.000Z' });
  await sendPush(user, [stored]);

  const result = await sendPush(user, [{ ...stored, updatedAt: '2025-03-01T08:00:00.0009Z' }]);

  expect(result.superseded).toEqual([stored]);
});

it('replaces the dishes of an edited meal in their new order', async () => {
  const [first, second, third] = ['a', 'b', 'c'].map((id) => ({ ...DISH, id }));
  await sendPush(user, [buildChange('meal', { dishes: [first, second, third] })]);
  const edited = buildChange('meal', { updatedAt: LATER_INSTANT, dishes: [third, first] });

  await sendPush(user, [edited]);

  expect((await sendPull(user)).changes).toEqual([edited]);
});

it('deletes the dishes of a deleted meal', async () => {
  await sendPush(user, [buildChange('meal')]);

  await sendPush(user, [buildTombstone('meal')]);

  const { rows } = await server.pool.query('SELECT * FROM dishes WHERE user_id = $1', [
    user.userId,
  ]);
  expect(rows).toEqual([]);
});
