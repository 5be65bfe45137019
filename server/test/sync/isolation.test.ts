import { afterAll, beforeEach, expect, it } from 'vitest';
import { RECORD_TYPES } from '../../src/schemas/sync.schema.js';
import { buildChange, buildTombstone, DISH, LATER_INSTANT } from '../support/changes.js';
import {
  createImage,
  fetchPhotoMetadata,
  sendPull,
  sendPush,
  uploadPhoto,
} from '../support/syncRequests.js';
import { createTestServer, type TestUser } from '../support/testServer.js';

const server = await createTestServer();
afterAll(() => server.closeServer());

let user: TestUser;
beforeEach(async () => {
  user = await server.createUser();
});

const OWNER_PHOTO_WIDTH = 40;
const ownerChanges = RECORD_TYPES.map((type) => buildChange(type));
const owner = await server.createUser();
await sendPush(owner, ownerChanges);
await uploadPhoto(owner, 'meal', await createImage(OWNER_PHOTO_WIDTH).toBuffer());

async function expectOwnerDataUnchanged() {
  expect((await sendPull(owner)).changes).toEqual(ownerChanges);
  expect((await fetchPhotoMetadata(owner, 'meal')).width).toBe(OWNER_PHOTO_WIDTH);
}

it("does not pull another user's records", async () => {
  const page = await sendPull(user);

  expect(page).toMatchObject({ changes: [], latestCursor: 0 });
});

it("does not pull another user's data for a tombstone with the same id", async () => {
  const tombstones = RECORD_TYPES.map((type) => buildTombstone(type));

  await sendPush(user, tombstones);

  expect((await sendPull(user)).changes).toEqual(tombstones);
});

it("does not pull another user's dishes for a meal with the same id", async () => {
  const meal = buildChange('meal', { dishes: [{ ...DISH, name: 'Salad' }] });

  await sendPush(user, [meal]);

  expect((await sendPull(user)).changes).toEqual([meal]);
});

it("does not report another user's record as superseding", async () => {
  const result = await sendPush(user, ownerChanges);

  expect(result.superseded).toEqual([]);
});

it("does not report another user's record as the stored version of a rejected item", async () => {
  const result = await sendPush(user, [buildChange('bpReading', { systolic: 0 })]);

  expect(result.rejected).toMatchObject([{ stored: null }]);
});

it("does not overwrite another user's records", async () => {
  await sendPush(user, [
    buildChange('profile', { updatedAt: LATER_INSTANT, name: 'Other Patient' }),
    buildChange('meal', { updatedAt: LATER_INSTANT, dishes: [{ ...DISH, name: 'Salad' }] }),
  ]);

  await expectOwnerDataUnchanged();
});

it("does not apply tombstones to another user's records or photo", async () => {
  const tombstones = RECORD_TYPES.map((type) => buildTombstone(type));

  await sendPush(user, tombstones);

  await expectOwnerDataUnchanged();
});

it("does not delete another user's meal or photo", async () => {
  await user.sendRequest('/meals/meal', { method: 'DELETE' });

  await expectOwnerDataUnchanged();
});

it("does not replace another user's photo", async () => {
  await uploadPhoto(user, 'meal', await createImage(OWNER_PHOTO_WIDTH + 1).toBuffer());

  await expectOwnerDataUnchanged();
});

it.each([
  ['GET', '/meals/meal/photo'],
  ['POST', '/meals/meal/estimate'],
])("does not find another user's photo for %s %s", async (method, path) => {
  const response = await user.sendRequest(path, { method });

  expect(await response.json()).toMatchObject({
    error: { code: 'not_found', message: expect.stringContaining('has no photo') },
  });
});
