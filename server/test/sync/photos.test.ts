import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { buildChange, buildTombstone, INSTANT, LATER_INSTANT } from '../support/changes.js';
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

const jpeg = await createImage(400, 300).toBuffer();

describe('upload', () => {
  it('stores a photo before its meal', async () => {
    await uploadPhoto(user, 'meal', jpeg);

    expect(await fetchPhotoMetadata(user, 'meal')).toMatchObject({ format: 'jpeg', width: 400 });
  });

  it('does not write the meal', async () => {
    await uploadPhoto(user, 'meal', jpeg);

    expect((await sendPull(user)).changes).toEqual([]);
  });

  it('replaces the previous photo', async () => {
    await uploadPhoto(user, 'meal', jpeg);

    await uploadPhoto(user, 'meal', await createImage(200, 100).toBuffer());

    expect(await fetchPhotoMetadata(user, 'meal')).toMatchObject({ width: 200 });
  });

  it('shrinks the longer side to 1600 pixels', async () => {
    await uploadPhoto(user, 'meal', await createImage(1500, 2000).toBuffer());

    expect(await fetchPhotoMetadata(user, 'meal')).toMatchObject({ width: 1200, height: 1600 });
  });

  it('applies the EXIF orientation', async () => {
    const rotated = await createImage(400, 300).withMetadata({ orientation: 6 }).toBuffer();

    await uploadPhoto(user, 'meal', rotated);

    expect(await fetchPhotoMetadata(user, 'meal')).toMatchObject({ width: 300, height: 400 });
  });

  it('removes EXIF data', async () => {
    const located = await createImage()
      .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
      .toBuffer();

    await uploadPhoto(user, 'meal', located);

    expect(await fetchPhotoMetadata(user, 'meal')).not.toHaveProperty('exif');
  });

  it.each([
    ['a PNG', () => createImage().png().toBuffer()],
    ['a HEIF', () => createImage().heif({ compression: 'av1' }).toBuffer()],
    ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a truncated JPEG header', () => jpeg.subarray(0, 20)],
    ['truncated JPEG pixels', () => jpeg.subarray(0, -200)],
    ['an empty file', () => Buffer.alloc(0)],
  ])('refuses %s', async (_description, createBytes) => {
    const response = await uploadPhoto(user, 'meal', await createBytes());

    expect((await response.json()).error).toMatchObject({
      code: 'validation_failed',
      field: 'photo',
    });
  });

  it('refuses a form without a photo', async () => {
    const body = new FormData();
    body.set('image', new Blob([jpeg]));

    const response = await user.sendRequest('/meals/meal/photo', { method: 'POST', body });

    expect((await response.json()).error.field).toBe('photo');
  });

  it.each([
    ['request body exceeds 8388608 bytes', () => Buffer.alloc(8 * 1024 * 1024)],
    ['photo: 5001 x 5000 exceeds 25000000 pixels', () => createImage(5001, 5000).toBuffer()],
  ])('refuses with "%s"', async (message, createBytes) => {
    const response = await uploadPhoto(user, 'meal', await createBytes());

    expect((await response.json()).error).toMatchObject({ code: 'payload_too_large', message });
  });

  it('refuses more than 200 uploads a day', async () => {
    await Promise.all(Array.from({ length: 200 }, () => uploadPhoto(user, 'meal', jpeg)));

    const response = await uploadPhoto(user, 'meal', jpeg);

    expect(response.status).toBe(429);
  });
});

describe('download', () => {
  it('allows only a private cache, keyed by the bearer token', async () => {
    await uploadPhoto(user, 'meal', jpeg);

    const { headers } = await user.sendRequest('/meals/meal/photo');

    expect(headers.get('cache-control')).toBe('private, max-age=3600');
    expect(headers.get('vary')).toBe('Authorization');
  });
});

describe.each([
  ['DELETE /meals/:id', () => user.sendRequest('/meals/meal', { method: 'DELETE' })],
  ['a pushed tombstone', () => sendPush(user, [buildTombstone('meal')])],
])('deletion by %s', (_route, deleteMeal) => {
  it('deletes the photo of a saved meal', async () => {
    await sendPush(user, [buildChange('meal')]);
    await uploadPhoto(user, 'meal', jpeg);

    await deleteMeal();

    expect((await user.sendRequest('/meals/meal/photo')).status).toBe(404);
  });

  it('deletes the photo of a meal that never synced', async () => {
    await uploadPhoto(user, 'meal', jpeg);

    await deleteMeal();

    expect((await user.sendRequest('/meals/meal/photo')).status).toBe(404);
  });

  it('answers a later upload with 410', async () => {
    await deleteMeal();

    const response = await uploadPhoto(user, 'meal', jpeg);

    expect(response.status).toBe(410);
  });

  it('writes nothing when repeated', async () => {
    await deleteMeal();
    const { cursor } = await sendPull(user);

    await deleteMeal();

    expect((await sendPull(user, cursor)).changes).toEqual([]);
  });
});

describe('conflicts', () => {
  it('keeps the photo when the tombstone is superseded', async () => {
    await uploadPhoto(user, 'meal', jpeg);
    await sendPush(user, [buildChange('meal', { updatedAt: LATER_INSTANT })]);

    await sendPush(user, [buildTombstone('meal', INSTANT)]);

    expect((await user.sendRequest('/meals/meal/photo')).status).toBe(200);
  });

  it('deletes a meal whose updatedAt is ahead of the server time', async () => {
    const updatedAt = new Date(Date.now() + 3_600_000).toISOString();
    await sendPush(user, [buildChange('meal', { updatedAt })]);

    await user.sendRequest('/meals/meal', { method: 'DELETE' });

    expect((await sendPull(user)).changes).toMatchObject([{ id: 'meal', data: null }]);
  });
});
