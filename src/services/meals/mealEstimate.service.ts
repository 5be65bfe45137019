import { isAxiosError } from 'axios';
import { getErrorCode } from '@/api/client';
import { estimateMeal } from '@/api/generated/sdk.gen';
import type { Dish } from '@/api/generated/types.gen';
import {
  getEstimateFailure,
  isAwaitingEstimate,
  type DraftState,
  type MealDraft,
} from '@/domain/mealDrafts';
import { reportError } from '@/platform/dependencies';
import { findDraft, replaceDraft, useMealQueueStore } from '@/stores/mealQueue.store';
import { useNetworkStore } from '@/stores/network.store';
import { startNetworkWorker, type NetworkWorker } from '../networkWorker';
import { uploadPhoto } from './mealPhoto.service';

/** The server's deadline of 60 s, plus time for its answer to arrive. */
const ESTIMATE_TIMEOUT_MS = 70_000;

let worker: NetworkWorker | null = null;

/** Returns false, and changes nothing, once the user has typed, saved or discarded the draft. */
function advanceDraft(mealId: string, state: DraftState, dishes: Dish[] = []): boolean {
  const draft = findDraft(mealId);
  if (!draft || !isAwaitingEstimate(draft)) return false;
  replaceDraft({ ...state, meal: { ...draft.meal, dishes } });
  return true;
}

async function estimateDraft(mealId: string, signal: AbortSignal): Promise<void> {
  try {
    await uploadPhoto(mealId, signal);
    if (!advanceDraft(mealId, { status: 'estimating' })) return;
    const { data } = await estimateMeal({
      path: { id: mealId },
      timeout: ESTIMATE_TIMEOUT_MS,
      signal,
    });
    advanceDraft(mealId, { status: 'estimated' }, data.dishes);
  } catch (error) {
    if (signal.aborted) throw error;
    const errorCode = getErrorCode(error);
    // The draft stays queued until the phone is online, or the user has signed in, again.
    if (!useNetworkStore.getState().isOnline || errorCode === 'unauthorized') {
      advanceDraft(mealId, { status: 'uploading' });
      throw error;
    }
    if (!isAxiosError(error)) reportError(error);
    advanceDraft(mealId, { status: 'failed', failure: getEstimateFailure(errorCode) });
  }
}

/** The newest draft goes first, because the user may be waiting for it. */
function findNextDraft(): MealDraft | undefined {
  return useMealQueueStore.getState().drafts.findLast(isAwaitingEstimate);
}

async function processQueue(signal: AbortSignal): Promise<void> {
  for (let draft = findNextDraft(); draft; draft = findNextDraft()) {
    await estimateDraft(draft.meal.id, signal);
  }
  for (const { mealId } of useMealQueueStore.getState().localPhotos) {
    await uploadPhoto(mealId, signal);
  }
}

/** Estimates the queued drafts and uploads the queued photos. Never rejects. */
export async function runMealWorker(): Promise<void> {
  await worker?.runTask();
}

export function startMealWorker(): () => void {
  worker = startNetworkWorker(processQueue);
  return worker.stopWorker;
}
