import { getDatabase, subscribeToLocalEdits } from '@/stores/record.store';
import { useSyncHistoryStore, useSyncStore } from '@/stores/sync.store';
import { startNetworkWorker, type NetworkWorker } from '../networkWorker';
import { syncDatabase } from './syncDatabase';
import { createHttpTransport } from './syncTransport';

let worker: NetworkWorker | null = null;

async function runSync(signal: AbortSignal): Promise<void> {
  useSyncStore.setState({ status: 'syncing' });
  try {
    await syncDatabase(getDatabase(), createHttpTransport(signal), (progress) =>
      useSyncStore.setState({ progress }),
    );
  } catch (error) {
    if (!signal.aborted) useSyncStore.setState({ status: 'failed' });
    throw error;
  }
  useSyncHistoryStore.setState({ lastSyncedAt: new Date().toISOString() });
  useSyncStore.setState({ status: 'idle' });
}

/** Syncs now. Never rejects: the outcome is in `useSyncStore`. */
export async function requestSync(): Promise<void> {
  await worker?.runTask();
}

/** Keeps the open account in sync until the returned function is called. */
export function startSync(): () => void {
  useSyncStore.setState(useSyncStore.getInitialState());
  worker = startNetworkWorker(runSync);
  const unsubscribe = subscribeToLocalEdits(() => void requestSync());
  return () => {
    unsubscribe();
    worker?.stopWorker();
    worker = null;
  };
}
