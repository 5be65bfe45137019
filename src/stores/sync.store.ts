import { create } from 'zustand';
import type { Change } from '@/api/generated/types.gen';
import { createAccountStore } from './persistedStore';

interface SyncHistoryState {
  /** Null until the account's records have been restored on this phone. */
  lastSyncedAt: string | null;
}

export const useSyncHistoryStore = createAccountStore<SyncHistoryState>('syncHistory', {
  lastSyncedAt: null,
});

export interface RejectedChange {
  change: Change;
  /** The dotted path of the invalid field, such as `data.systolic`. */
  field: string;
  /** The version that the server holds, if any. */
  stored: Change | null;
}

interface SyncState {
  isSyncing: boolean;
  /** The last finished run failed. It stays true until a retry has pulled a page. */
  hasFailed: boolean;
  /** The share of the current pull that is stored, from 0 to 1. */
  progress: number;
  /** The changes that wait to be pushed, without the rejected ones. */
  pendingCount: number;
  rejectedChanges: RejectedChange[];
}

export const useSyncStore = create<SyncState>(() => ({
  isSyncing: false,
  hasFailed: false,
  progress: 0,
  pendingCount: 0,
  rejectedChanges: [],
}));
