import { union } from 'es-toolkit/array';
import { subscribeToForeground } from '@/platform/appState';
import { reportError } from '@/platform/dependencies';
import { useMealQueueStore } from '@/stores/mealQueue.store';
import { subscribeToReconnect } from '@/stores/network.store';
import { subscribeToRecords } from '@/stores/record.store';
import { deleteOrphanPhotos, reconcileMeals } from './mealCleanup.service';
import { recoverPickerDraft, retryUnansweredEstimates } from './mealDraft.service';
import { startMealWorker } from './mealEstimate.service';

function runReconciliation(): void {
  reconcileMeals().catch(reportError);
}

function resumeDrafts(): void {
  retryUnansweredEstimates();
  recoverPickerDraft().catch(reportError);
}

/** Uploads, estimates and cleans up for the open account until the returned function is called. */
export function startMealQueue(): () => void {
  deleteOrphanPhotos().catch(reportError);
  runReconciliation();
  const stopFunctions = [
    startMealWorker(),
    subscribeToRecords(['meal'], runReconciliation),
    subscribeToForeground(resumeDrafts),
    subscribeToReconnect(retryUnansweredEstimates),
  ];
  resumeDrafts();
  return () => stopFunctions.forEach((stopFunction) => stopFunction());
}

/** Counts the meals that would lose their draft or their photo if the phone's data were erased. */
export function countUnsyncedMeals(): number {
  const { drafts, localPhotos } = useMealQueueStore.getState();
  return union(
    drafts.map(({ meal }) => meal.id),
    localPhotos.filter(({ needsUpload }) => needsUpload).map(({ mealId }) => mealId),
  ).length;
}
