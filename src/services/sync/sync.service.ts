import type { RecordKey } from '@/domain/records';
import { getDatabase, subscribeToLocalEdits } from '@/stores/record.store';
import { useSyncHistoryStore, useSyncStore } from '@/stores/sync.store';
import { startNetworkWorker, type NetworkWorker } from '../networkWorker';
import { syncDatabase } from './syncDatabase';
import { createHttpTransport } from './syncTransport';

let worker: NetworkWorker | null = null;

function publishOutboxState(): void {
  const entries = getDatabase().outbox.listEntries();
  const rejectedChanges = entries.flatMap(({ change, rejection }) =>
    rejection ? { change, ...rejection } : [],
  );
  useSyncStore.setState({ pendingCount: entries.length - rejectedChanges.length, rejectedChanges });
}

function publishSyncResult(hasFailed: boolean): void {
  publishOutboxState();
  useSyncStore.setState({ isSyncing: false, hasFailed });
}

/** Once `signal` aborts, the stores belong to another account or to none. */
async function runSync(signal: AbortSignal): Promise<void> {
  useSyncStore.setState({ isSyncing: true });
  try {
    await syncDatabase(getDatabase(), createHttpTransport(signal), (progress) =>
      useSyncStore.setState({ progress, hasFailed: false }),
    );
    if (signal.aborted) return;
    useSyncHistoryStore.setState({ lastSyncedAt: new Date().toISOString() });
    publishSyncResult(false);
  } catch (error) {
    if (!signal.aborted) publishSyncResult(true);
    throw error;
  }
}

/** Syncs now. Never rejects: the outcome is in `useSyncStore`. */
export async function requestSync(): Promise<void> {
  await worker?.runTask();
}

function handleOutboxChange(): void {
  publishOutboxState();
  void requestSync();
}

export function retryRejectedChange(key: RecordKey): void {
  getDatabase().retryRejectedChange(key, new Date());
  handleOutboxChange();
}

export function discardRejectedChange(key: RecordKey): void {
  getDatabase().discardRejectedChange(key);
  handleOutboxChange();
}

/** Keeps the open account in sync until the returned function is called. */
export function startSync(): () => void {
  publishOutboxState();
  worker = startNetworkWorker(runSync);
  const unsubscribe = subscribeToLocalEdits(handleOutboxChange);
  return () => {
    unsubscribe();
    worker?.stopWorker();
    worker = null;
    useSyncStore.setState(useSyncStore.getInitialState());
  };
}
