import { difference, partition } from 'es-toolkit/array';
import { countDaysBetween, toLocalDate } from '@/domain/localDate';
import { getMealDateTime, RECENT_DAY_COUNT } from '@/domain/meals';
import { getDependencies } from '@/platform/dependencies';
import { findDraft, useMealQueueStore, type LocalPhoto } from '@/stores/mealQueue.store';
import { getDatabase, getRecords } from '@/stores/record.store';
import { getAccountId } from './mealPhoto.service';

const MAX_CACHED_PHOTO_COUNT = 200;

function isMealDeleted(mealId: string): boolean {
  return !findDraft(mealId) && !getRecords('meal').findById(mealId);
}

/** The server has the photo, and the meal is too old to be offered for repeating. */
function isPhotoExpired({ mealId, needsUpload }: LocalPhoto): boolean {
  const meal = getRecords('meal').findById(mealId);
  if (needsUpload || !meal) return false;
  return countDaysBetween(getMealDateTime(meal).date, toLocalDate(new Date())) >= RECENT_DAY_COUNT;
}

/** A draft ends with the write that saves or deletes its meal, so no restart can repeat either. */
function removeFinishedDrafts(): void {
  const { drafts } = useMealQueueStore.getState();
  const openDrafts = drafts.filter(
    ({ meal }) => getDatabase().tables.getUpdatedAt({ type: 'meal', id: meal.id }) === null,
  );
  if (openDrafts.length < drafts.length) useMealQueueStore.setState({ drafts: openDrafts });
}

async function clearStaleImageCaches(): Promise<void> {
  const { localPhotos, cachedPhotoIds } = useMealQueueStore.getState();
  const mealIds = [...localPhotos.map(({ mealId }) => mealId), ...cachedPhotoIds];
  if (cachedPhotoIds.length <= MAX_CACHED_PHOTO_COUNT && !mealIds.some(isMealDeleted)) return;

  useMealQueueStore.setState({ cachedPhotoIds: [] });
  await getDependencies().photoStore.clearImageCaches();
}

async function deletePhotos(accountId: string, mealIds: string[]): Promise<void> {
  const { photoStore } = getDependencies();
  for (const mealId of mealIds) await photoStore.deletePhoto({ accountId, mealId });
}

async function deleteObsoletePhotos(): Promise<void> {
  const [obsoletePhotos, localPhotos] = partition(
    useMealQueueStore.getState().localPhotos,
    (photo) => isMealDeleted(photo.mealId) || isPhotoExpired(photo),
  );
  if (obsoletePhotos.length === 0) return;

  useMealQueueStore.setState({ localPhotos });
  const obsoleteIds = obsoletePhotos.map(({ mealId }) => mealId);
  await deletePhotos(getAccountId(), obsoleteIds);
}

/** Brings drafts, photos and image caches in line with the meal records, whoever changed them. */
export async function reconcileMeals(): Promise<void> {
  removeFinishedDrafts();
  await Promise.all([clearStaleImageCaches(), deleteObsoletePhotos()]);
}

/** Deletes the files that the last process left behind between a file operation and its record. */
export async function deleteOrphanPhotos(): Promise<void> {
  const accountId = getAccountId();
  const recordedIds = useMealQueueStore.getState().localPhotos.map(({ mealId }) => mealId);
  const storedIds = await getDependencies().photoStore.listMealIds(accountId);
  await deletePhotos(accountId, difference(storedIds, recordedIds));
}
