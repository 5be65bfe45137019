import type { MealDraft } from '@/domain/mealDrafts';
import type { MealContext } from '@/domain/meals';
import type { Meal } from '@/domain/records';
import { getDependencies, reportError } from '@/platform/dependencies';
import { pickPhoto, recoverPickedPhoto } from '@/platform/photos/photoPicker';
import { findDraft, replaceDraft, useMealQueueStore } from '@/stores/mealQueue.store';
import { createMeal, deleteMeal } from './meal.service';
import { reconcileMeals } from './mealCleanup.service';
import { runMealWorker } from './mealEstimate.service';
import { getAccountId } from './mealPhoto.service';

/** Queues the photo at `sourceUri` for an estimate, and returns the id of its draft. */
export async function createDraft(context: MealContext, sourceUri: string): Promise<string> {
  const meal = { ...createMeal(context, []), hasPhoto: true };
  const photoKey = { accountId: getAccountId(), mealId: meal.id };
  await getDependencies().photoStore.storePhoto(photoKey, sourceUri);
  const draft: MealDraft = { status: 'uploading', meal };
  useMealQueueStore.setState(({ drafts, localPhotos }) => ({
    drafts: [...drafts, draft],
    localPhotos: [...localPhotos, { mealId: meal.id, needsUpload: true }],
  }));
  void runMealWorker();
  return meal.id;
}

/** Opens the system photo picker. Returns the id of the draft, or null on cancel. */
export async function createDraftFromPicker(context: MealContext): Promise<string | null> {
  useMealQueueStore.setState({ pickerContext: context });
  const uri = await pickPhoto();
  useMealQueueStore.setState({ pickerContext: null });
  return uri === null ? null : createDraft(context, uri);
}

/** Completes a `createDraftFromPicker` during which Android destroyed the activity. */
export async function recoverPickerDraft(): Promise<void> {
  const { pickerContext } = useMealQueueStore.getState();
  if (!pickerContext) return;
  const uri = await recoverPickedPhoto();
  if (uri === null) return;
  useMealQueueStore.setState({ pickerContext: null });
  await createDraft(pickerContext, uri);
}

export function updateDraftMeal(mealId: string, updateMeal: (meal: Meal) => Meal): void {
  const draft = findDraft(mealId);
  if (draft) replaceDraft({ ...draft, meal: updateMeal(draft.meal) });
}

export function discardDraft(mealId: string): void {
  deleteMeal(mealId);
  // Deleting a meal that was never saved changes no record, so no subscriber runs.
  reconcileMeals().catch(reportError);
}

/** Gives up on the estimate: one that arrives later is ignored. */
export function startManualEntry({ meal }: MealDraft): void {
  replaceDraft({ status: 'manual', meal });
}

export function retryEstimate({ meal }: MealDraft): void {
  replaceDraft({ status: 'uploading', meal });
  void runMealWorker();
}

/** A request also goes unanswered when the phone suspends the app or changes networks. */
export function retryUnansweredEstimates(): void {
  for (const draft of useMealQueueStore.getState().drafts) {
    if (draft.status === 'failed' && draft.failure === 'unreachable') retryEstimate(draft);
  }
}
