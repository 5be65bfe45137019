import { create } from 'zustand';
import { createAccountStore } from './persistedStore';

/** `lastSyncedAt` is null until the account's records have been restored on this phone. */
export const useSyncHistoryStore = createAccountStore<{ lastSyncedAt: string | null }>(
  'syncHistory',
  {
    lastSyncedAt: null,
  },
);

interface SyncState {
  status: 'idle' | 'syncing' | 'failed';
  /** The share of the current pull that is stored, from 0 to 1. */
  progress: number;
}

export const useSyncStore = create<SyncState>(() => ({ status: 'idle', progress: 0 }));
