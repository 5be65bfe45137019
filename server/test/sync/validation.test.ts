import { afterAll, beforeEach, expect, it } from 'vitest';
import { buildChange, buildReadings, DISH } from '../support/changes.js';
import { sendPull, sendPush } from '../support/syncRequests.js';
import { createTestServer, type TestUser } from '../support/testServer.js';

const server = await createTestServer();
afterAll(() => server.closeServer());

let user: TestUser;
beforeEach(async () => {
  user = await server.createUser();
});

it.each([
  ['a lone surrogate', 'bpReading', { note: 'a\ud83e' }, 'data.note'],
  ['a note of 501 characters', 'bpReading', { note: 'a'.repeat(501) }, 'data.note'],
  ['a number as text', 'bpReading', { systolic: '132' }, 'data.systolic'],
  ['a fractional pressure', 'bpReading', { diastolic: 84.5 }, 'data.diastolic'],
  ['a missing field', 'bpReading', { hidden: undefined }, 'data.hidden'],
  ['an unknown arm', 'bpReading', { arm: 'both' }, 'data.arm'],
  ['an id with a slash', 'bpReading', { id: 'a/b' }, 'id'],
  ['an instant in year 0000', 'bpReading', { updatedAt: '0000-01-01T00:00:00Z' }, 'updatedAt'],
  ['an offset of 23 hours', 'meal', { eatenAt: '2025-03-01T08:00:00+23:00' }, 'data.eatenAt'],
  ['an instant with no offset', 'doseLog', { loggedAt: '2025-03-01T08:00:00' }, 'data.loggedAt'],
  ['a date in year 0000', 'profile', { birthDate: '0000-01-01' }, 'data.birthDate'],
  ['a date that does not exist', 'profile', { birthDate: '1958-02-29' }, 'data.birthDate'],
  ['only a systolic target', 'profile', { targetDiastolic: null }, 'data.targetDiastolic'],
  ['only a diastolic target', 'profile', { targetSystolic: null }, 'data.targetSystolic'],
  ['an inverted target', 'profile', { targetSystolic: 70 }, 'data.targetSystolic'],
  ['a second profile', 'profile', { id: 'other' }, 'id'],
  ['a meal with no dishes', 'meal', { dishes: [] }, 'data.dishes'],
  ['a meal with 31 dishes', 'meal', { dishes: Array(31).fill(DISH) }, 'data.dishes'],
  ['a step day under another date', 'stepDay', { id: '2025-03-02' }, 'id'],
  ['a schedule without its natural key', 'medicationSchedule', { id: 'other' }, 'id'],
  ['a scheduled dose without its natural key', 'doseLog', { id: 'other' }, 'id'],
])('rejects %s', async (_description, type, overrides, field) => {
  const change = buildChange(type, overrides);

  const result = await sendPush(user, [change]);

  expect(result).toMatchObject({
    status: 422,
    error: { code: 'validation_failed', field },
    rejected: [{ index: 0, field }],
  });
});

it.each([
  [{ timings: ['morning', 'morning'] }, 'data.timings'],
  [{ frequency: 'daily', timings: ['asNeeded'] }, 'data.timings'],
  [{ frequency: 'asNeeded', timings: ['asNeeded', 'morning'] }, 'data.timings'],
  [{ timings: ['morning', 'noon'], reminderTimes: { morning: '08:00' } }, 'data.reminderTimes'],
  [{ timings: ['morning'], reminderTimes: { morning: '24:00' } }, 'data.reminderTimes.morning'],
])('rejects the schedule %j', async (overrides, field) => {
  const schedule = buildChange('medicationSchedule', overrides);

  const { rejected } = await sendPush(user, [schedule]);

  expect(rejected).toMatchObject([{ field }]);
});

it.each([
  [null, 'change'],
  ['text', 'change'],
  [[], 'change'],
  [{}, 'type'],
  [{ type: 'glucose', id: 'a' }, 'type'],
  [{ type: 'meal', id: 'a', updatedAt: '2025-03-01T08:00:00Z' }, 'data'],
])('rejects only the malformed item %j of a batch', async (item, field) => {
  const reading = buildChange('bpReading');

  const { rejected } = await sendPush(user, [item, reading]);

  expect(rejected).toMatchObject([{ index: 0, field, stored: null }]);
  expect((await sendPull(user)).changes).toEqual([reading]);
});

it.each([
  [23, 200],
  [25, 422],
])('answers a clock that is %i hours ahead with %i', async (hourCount, expectedStatus) => {
  const updatedAt = new Date(Date.now() + hourCount * 3_600_000).toISOString();

  const { status } = await sendPush(user, [buildChange('bpReading', { updatedAt })]);

  expect(status).toBe(expectedStatus);
});

it('accepts an empty batch', async () => {
  const result = await sendPush(user, []);

  expect(result).toMatchObject({ status: 200, rejected: [], superseded: [] });
});

it('refuses a batch of more than 500 items', async () => {
  const result = await sendPush(user, buildReadings(501));

  expect(result).toMatchObject({
    status: 422,
    error: { field: 'changes', message: expect.stringContaining('500') },
  });
});

it('refuses a body of more than 8 MiB', async () => {
  const result = await sendPush(user, ['a'.repeat(8 * 1024 * 1024)]);

  expect(result).toMatchObject({
    status: 413,
    error: { message: 'request body exceeds 8388608 bytes' },
  });
});
