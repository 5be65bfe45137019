import { saveMeal } from '@/services/meals/meal.service';
import { createDraft } from '@/services/meals/mealDraft.service';
import { buildMeal } from './builders';

export const NOW = '2027-01-09T12:00:00.000Z';
export const LUNCH = { slot: 'lunch', eatenAt: NOW, utcOffsetMinutes: 0 } as const;

/** Lets every request and file operation that is not held finish. Needs fake timers. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Returns the id of the draft, after the queue has done all that it can. */
export async function queuePhoto() {
  const mealId = await createDraft(LUNCH, 'file:///cache/photo.jpg');
  await flushPromises();
  return mealId;
}

export async function savePhotoMeal() {
  const id = await queuePhoto();
  saveMeal(buildMeal({ ...LUNCH, id, hasPhoto: true }));
  await flushPromises();
  return id;
}
