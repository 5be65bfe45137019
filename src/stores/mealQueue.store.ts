import type { MealDraft } from '@/domain/mealDrafts';
import type { MealContext } from '@/domain/meals';
import { createAccountStore } from './persistedStore';

export interface LocalPhoto {
  mealId: string;
  needsUpload: boolean;
}

interface MealQueueState {
  /** In the order of their creation. */
  drafts: MealDraft[];
  /** The files in the photo store. */
  localPhotos: LocalPhoto[];
  /** The meals whose photo was loaded from the server into the image caches. */
  cachedPhotoIds: string[];
  /** The meal for which the system photo picker is open. */
  pickerContext: MealContext | null;
}

/** One store, so that a draft and its photo are recorded in a single write. */
export const useMealQueueStore = createAccountStore<MealQueueState>('mealQueue', {
  drafts: [],
  localPhotos: [],
  cachedPhotoIds: [],
  pickerContext: null,
});

function selectDraft({ drafts }: MealQueueState, mealId: string): MealDraft | null {
  return drafts.find(({ meal }) => meal.id === mealId) ?? null;
}

export function findDraft(mealId: string): MealDraft | null {
  return selectDraft(useMealQueueStore.getState(), mealId);
}

export function useDraft(mealId: string): MealDraft | null {
  return useMealQueueStore((state) => selectDraft(state, mealId));
}

/** Does nothing when the draft was saved or discarded. */
export function replaceDraft(draft: MealDraft): void {
  useMealQueueStore.setState(({ drafts }) => ({
    drafts: drafts.map((stored) => (stored.meal.id === draft.meal.id ? draft : stored)),
  }));
}
