import { create } from 'zustand';
import type { HealthAccess, HealthDataType } from '@/domain/health/access';
import type { ImportCounts } from '@/domain/health/importResult';
import { createAccountStore } from './persistedStore';

interface ImportCheckpoint {
  /** An anchor or a changes token; for steps, the date of the import. */
  cursor: string;
  /** The access scope under which everything before `cursor` was read. */
  scope: string;
}

/** An imported reading whose heart-rate sample may still arrive. */
export interface PulseLookup {
  readingId: string;
  sourceId: string;
  expiresAt: string;
}

interface HealthImportState {
  /** Permissions belong to the phone, so each account must also connect on it. */
  isEnabled: boolean;
  checkpoints: Partial<Record<HealthDataType, ImportCheckpoint>>;
  pendingPulseLookups: PulseLookup[];
  lastCheckedAt: string | null;
  /** The last import that found anything. */
  lastImport: { importedAt: string; counts: ImportCounts } | null;
}

export const DISCONNECTED_STATE: HealthImportState = {
  isEnabled: false,
  checkpoints: {},
  pendingPulseLookups: [],
  lastCheckedAt: null,
  lastImport: null,
};

export const useHealthImportStore = createAccountStore('healthImport', DISCONNECTED_STATE);

interface HealthStatusState {
  access: HealthAccess | null;
  isImporting: boolean;
  hasFailed: boolean;
}

export const useHealthStatusStore = create<HealthStatusState>(() => ({
  access: null,
  isImporting: false,
  hasFailed: false,
}));
