import { buildDeletion } from '@/stores/database/changes';
import { findDraft, useMealQueueStore } from '@/stores/mealQueue.store';
import { buildMeal } from '@test/support/builders';
import { flushPromises, NOW, queuePhoto, savePhotoMeal } from '@test/support/mealQueue';
import { startTestApp } from '@test/support/testApp';
import { requestSync } from '../sync/sync.service';
import { deleteMeal, saveMeal } from './meal.service';
import { discardDraft } from './mealDraft.service';
import { loadPhotoSource, recordCachedPhoto } from './mealPhoto.service';

let app: Awaited<ReturnType<typeof startTestApp>>;

beforeEach(async () => {
  app = await startTestApp({ now: NOW });
});

function listLocalPhotoIds() {
  return app.photoStore.listMealIds(app.session.account.id);
}

async function deleteOnAnotherPhone(id: string) {
  app.session.store.pushChanges([buildDeletion({ type: 'meal', id }, '2027-01-09T13:00:00.000Z')]);
  await requestSync();
  await flushPromises();
}

async function restartAt(instant: string) {
  jest.setSystemTime(new Date(instant));
  app.restartApp();
  await flushPromises();
}

it('removes a draft whose meal was saved just before the process ended', async () => {
  const id = await queuePhoto();
  const stateBeforeSave = useMealQueueStore.getState();
  saveMeal(buildMeal({ id }));
  useMealQueueStore.setState(stateBeforeSave);

  await restartAt(NOW);

  expect(findDraft(id)).toBeNull();
});

it('deletes the uploaded photo of a draft discarded offline, on reconnect', async () => {
  const mealId = await queuePhoto();
  app.networkMonitor.setOnline(false);
  discardDraft(mealId);

  app.networkMonitor.setOnline(true);
  await flushPromises();

  expect(app.session.photoIds).toEqual(new Set());
});

it('deletes the local photo and clears the image caches with a meal', async () => {
  const mealId = await savePhotoMeal();
  app.photoStore.clearImageCaches.mockClear();

  deleteMeal(mealId);
  await flushPromises();

  expect(await listLocalPhotoIds()).toEqual([]);
  expect(app.photoStore.clearImageCaches).toHaveBeenCalledTimes(1);
});

it('deletes the local photo of a meal deleted on another phone', async () => {
  const mealId = await savePhotoMeal();

  await deleteOnAnotherPhone(mealId);

  expect(await listLocalPhotoIds()).toEqual([]);
});

it('clears the image caches when a downloaded photo is deleted on another phone', async () => {
  const meal = buildMeal({ hasPhoto: true });
  saveMeal(meal);
  recordCachedPhoto(meal.id);
  app.photoStore.clearImageCaches.mockClear();

  await deleteOnAnotherPhone(meal.id);

  expect(app.photoStore.clearImageCaches).toHaveBeenCalledTimes(1);
});

it('keeps the local photo of a meal that is 29 days old', async () => {
  const mealId = await savePhotoMeal();

  await restartAt('2027-02-07T12:00:00Z');

  expect(await listLocalPhotoIds()).toEqual([mealId]);
});

it("uses the server's photo for a meal that is 30 days old", async () => {
  const mealId = await savePhotoMeal();

  await restartAt('2027-02-08T12:00:00Z');

  expect(await loadPhotoSource(mealId)).toEqual({
    uri: `http://localhost/meals/${mealId}/photo`,
    headers: { Authorization: `Bearer ${app.session.token}` },
  });
});

it('keeps a photo of any age until it is uploaded', async () => {
  app.networkMonitor.setOnline(false);
  const mealId = await savePhotoMeal();

  await restartAt('2028-01-09T12:00:00Z');

  expect(await listLocalPhotoIds()).toEqual([mealId]);
});

it('deletes a file without a draft or a meal at the next start', async () => {
  const key = { accountId: app.session.account.id, mealId: 'unrecorded' };
  await app.photoStore.storePhoto(key, 'file:///cache/photo.jpg');

  await restartAt(NOW);

  expect(await listLocalPhotoIds()).toEqual([]);
});
