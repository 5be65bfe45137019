import type { ImportResult } from '@/domain/health/importResult';
import { isInBackground, subscribeToForeground } from '@/platform/appState';
import { getDependencies } from '@/platform/dependencies';
import {
  DISCONNECTED_STATE,
  useHealthImportStore,
  useHealthStatusStore,
} from '@/stores/health.store';
import { saveRecords, subscribeToRecords } from '@/stores/record.store';
import { useSyncHistoryStore } from '@/stores/sync.store';
import { getProfile } from '../profile.service';
import { createSerialTask } from '../serialTask';
import { createTally } from './importContext';
import { runImport } from './runImport';

interface ImportWorker {
  controller: AbortController;
  requestRun: () => Promise<ImportResult | null>;
}

let worker: ImportWorker | null = null;

/** Before the first restore, the phone does not know which samples the account already has. */
function canImport(): boolean {
  return !isInBackground() && useSyncHistoryStore.getState().lastSyncedAt !== null;
}

function createWorker(): ImportWorker {
  const controller = new AbortController();
  const { signal } = controller;
  let tally = createTally();
  const runTask = createSerialTask(async () =>
    !signal.aborted && canImport() ? runImport(signal, tally) : null,
  );

  function requestRun(): Promise<ImportResult | null> {
    // A refresh during an automatic import also reports what that import finds.
    if (!useHealthStatusStore.getState().isImporting) tally = createTally();
    return runTask();
  }

  return { controller, requestRun };
}

/** The user can connect during profile setup, before the profile exists. */
function markProfileLinked(): void {
  const profile = getProfile();
  if (profile && !profile.healthLinked && useHealthImportStore.getState().isEnabled) {
    saveRecords('profile', [{ ...profile, healthLinked: true }], 'automatic');
  }
}

/** Imports now, without a prompt. Never rejects; resolves with null when no import completed. */
export async function importHealthData(): Promise<ImportResult | null> {
  return worker ? worker.requestRun() : null;
}

/** Shows the permission prompt, enables the import for this account on this phone, and runs it. */
export async function connectHealthData(): Promise<ImportResult | null> {
  if (!worker) return null;
  const { signal } = worker.controller;
  const { healthSource } = getDependencies();

  const isAvailable = (await healthSource.getAccess()).availability === 'available';
  if (isAvailable) await healthSource.requestAccess();
  const access = await healthSource.getAccess();
  if (signal.aborted) return null;

  // The access from before the prompt would briefly show as a denial.
  useHealthStatusStore.setState({ access, hasFailed: false });
  useHealthImportStore.setState({ isEnabled: isAvailable });
  markProfileLinked();
  return importHealthData();
}

/** Stops importing on this phone and keeps the records. Connecting again reads all history. */
export function disconnectHealthData(): void {
  if (!worker) return;
  worker.controller.abort();
  worker = createWorker();
  useHealthStatusStore.setState({ isImporting: false, hasFailed: false });
  useHealthImportStore.setState(DISCONNECTED_STATE);
}

/** Imports at launch and on each return to the foreground, until the returned function is called. */
export function startHealthImport(): () => void {
  useHealthStatusStore.setState(useHealthStatusStore.getInitialState());
  worker = createWorker();
  const unsubscribers = [
    subscribeToForeground(() => void importHealthData()),
    useSyncHistoryStore.subscribe((_state, previous) => {
      if (previous.lastSyncedAt === null) void importHealthData();
    }),
    subscribeToRecords(['profile'], markProfileLinked),
  ];
  void importHealthData();

  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
    worker?.controller.abort();
    worker = null;
  };
}
