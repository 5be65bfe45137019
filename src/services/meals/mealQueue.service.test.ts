import { pickPhoto, recoverPickedPhoto } from '@/platform/photos/photoPicker';
import { findDraft, useMealQueueStore } from '@/stores/mealQueue.store';
import { getRecords } from '@/stores/record.store';
import { buildDish } from '@test/support/builders';
import { buildErrorReply, type InMemoryServer } from '@test/support/inMemoryServer';
import { flushPromises, LUNCH, NOW, queuePhoto, savePhotoMeal } from '@test/support/mealQueue';
import { startTestApp } from '@test/support/testApp';
import {
  createDraftFromPicker,
  discardDraft,
  startManualEntry,
  updateDraftMeal,
} from './mealDraft.service';
import { countUnsyncedMeals } from './mealQueue.service';

jest.mock('@/platform/photos/photoPicker');

let app: Awaited<ReturnType<typeof startTestApp>>;

beforeEach(async () => {
  app = await startTestApp({ now: NOW });
});

/** Holds the server's estimates until the returned function is called. */
function holdEstimates(server: InMemoryServer) {
  const { estimateMeal } = server;
  let releaseEstimates = () => {};
  const released = new Promise<void>((resolve) => (releaseEstimates = resolve));
  server.estimateMeal = () => released.then(estimateMeal);
  return async () => {
    releaseEstimates();
    await flushPromises();
  };
}

it('keeps an estimate as a draft that is not a meal yet', async () => {
  const mealId = await queuePhoto();

  expect(findDraft(mealId)).toMatchObject({
    status: 'estimated',
    meal: { dishes: [{ saltG: 2.4 }] },
  });
  expect(getRecords('meal').listAll()).toEqual([]);
});

it('keeps a photo taken offline as uploading', async () => {
  app.networkMonitor.setOnline(false);

  const mealId = await queuePhoto();

  expect(findDraft(mealId)?.status).toBe('uploading');
});

it('returns a draft to uploading when the connection drops during its estimate', async () => {
  app.server.estimateMeal = async () => {
    app.networkMonitor.setOnline(false);
    return { status: 502 };
  };

  const mealId = await queuePhoto();

  expect(findDraft(mealId)?.status).toBe('uploading');
});

it('resumes a draft after a restart before its upload', async () => {
  app.networkMonitor.setOnline(false);
  const mealId = await queuePhoto();

  app.restartApp();
  app.networkMonitor.setOnline(true);
  await flushPromises();

  expect(findDraft(mealId)?.status).toBe('estimated');
});

it('resumes a draft after a restart during its estimate, without a second upload', async () => {
  const releaseEstimates = holdEstimates(app.server);
  const mealId = await queuePhoto();

  app.restartApp();
  await releaseEstimates();

  expect(findDraft(mealId)?.status).toBe('estimated');
  expect(app.server.requests.filter((request) => request.endsWith('/photo'))).toHaveLength(1);
});

it('does not estimate a ready draft again after a restart', async () => {
  await queuePhoto();

  app.restartApp();
  await flushPromises();

  expect(app.server.requests.filter((request) => request.endsWith('/estimate'))).toHaveLength(1);
});

it('recovers a photo chosen while Android destroyed the activity', async () => {
  jest.mocked(pickPhoto).mockReturnValueOnce(new Promise(() => {}));
  jest.mocked(recoverPickedPhoto).mockResolvedValueOnce('file:///cache/picked.jpg');
  void createDraftFromPicker(LUNCH);

  app.restartApp();
  await flushPromises();

  expect(useMealQueueStore.getState().drafts).toMatchObject([{ status: 'estimated', meal: LUNCH }]);
});

it('never overwrites typed values with a late estimate', async () => {
  const releaseEstimates = holdEstimates(app.server);
  const mealId = await queuePhoto();
  const dishes = [buildDish({ saltG: 1.5 })];
  startManualEntry(useMealQueueStore.getState().drafts[0]);
  updateDraftMeal(mealId, (meal) => ({ ...meal, dishes }));

  await releaseEstimates();

  expect(findDraft(mealId)?.meal.dishes).toEqual(dishes);
});

it('does not restore a discarded draft when its estimate arrives', async () => {
  const releaseEstimates = holdEstimates(app.server);
  const mealId = await queuePhoto();
  discardDraft(mealId);

  await releaseEstimates();

  expect(findDraft(mealId)).toBeNull();
});

it.each([
  [504, 'estimator_timeout', 'timeout'],
  [502, 'estimator_refused', 'unreadable'],
  [503, 'estimator_busy', 'unavailable'],
  [422, 'no_food_found', 'noFood'],
  [429, 'rate_limited', 'rateLimited'],
] as const)('fails a draft on %d %s as %s', async (status, code, failure) => {
  app.server.estimateMeal = async () => buildErrorReply(status, code);

  const mealId = await queuePhoto();

  expect(findDraft(mealId)).toMatchObject({ status: 'failed', failure });
});

it('fails a draft when the phone is online and the server is unreachable', async () => {
  app.server.isReachable = false;

  const mealId = await queuePhoto();

  expect(findDraft(mealId)).toMatchObject({ status: 'failed', failure: 'unreachable' });
});

it('retries an unanswered estimate on reconnect', async () => {
  app.server.isReachable = false;
  const mealId = await queuePhoto();
  app.networkMonitor.setOnline(false);
  app.server.isReachable = true;

  app.networkMonitor.setOnline(true);
  await flushPromises();

  expect(findDraft(mealId)?.status).toBe('estimated');
});

it('resumes a draft at the next sign-in after a 401', async () => {
  app.server.usersByToken.clear();
  const mealId = await queuePhoto();

  await app.signIn();
  await flushPromises();

  expect(findDraft(mealId)?.status).toBe('estimated');
});

it("does not upload one account's photo to the next account", async () => {
  app.server.usersByToken.clear();
  await queuePhoto();

  const otherSession = await app.signIn('other@example.com');
  await flushPromises();

  expect(otherSession.photoIds).toEqual(new Set());
});

it('uploads the photo of a meal saved offline, without an estimate', async () => {
  app.networkMonitor.setOnline(false);
  const mealId = await savePhotoMeal();

  app.networkMonitor.setOnline(true);
  await flushPromises();

  expect(app.session.photoIds).toEqual(new Set([mealId]));
  expect(app.server.requests).not.toContain(`POST /meals/${mealId}/estimate`);
});

it('retries the upload of a saved meal with backoff', async () => {
  app.server.isReachable = false;
  const mealId = await savePhotoMeal();
  app.server.isReachable = true;

  await jest.advanceTimersByTimeAsync(10_000);

  expect(app.session.photoIds).toEqual(new Set([mealId]));
});

it('counts a draft and a photo that is not uploaded as unsynced', async () => {
  await savePhotoMeal();
  app.networkMonitor.setOnline(false);
  await savePhotoMeal();
  await queuePhoto();

  expect(countUnsyncedMeals()).toBe(2);
});
