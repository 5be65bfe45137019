import type { AvailableAccess, HealthDataType } from '@/domain/health/access';
import type { ImportCounts } from '@/domain/health/importResult';
import type { HealthSource } from '@/platform/health/healthSource';
import { useHealthImportStore } from '@/stores/health.store';

/** The ids behind each count, so that a record which is written twice counts once. */
export type ImportTally = Record<keyof ImportCounts, Set<string>>;

export interface ImportContext {
  source: HealthSource;
  access: AvailableAccess;
  /** Aborts when the account closes or the user disconnects. */
  signal: AbortSignal;
  tally: ImportTally;
}

export function createTally(): ImportTally {
  return {
    readings: new Set(),
    weights: new Set(),
    stepDays: new Set(),
    deleted: new Set(),
    skipped: new Set(),
  };
}

/** Call between every `await` and the next write: another account may be open by then. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('health import was aborted');
}

/** Call after the records are saved, so that an interrupted import repeats them and loses none. */
export function saveCheckpoint(
  { access, signal }: ImportContext,
  type: HealthDataType,
  cursor: string,
): void {
  throwIfAborted(signal);
  useHealthImportStore.setState(({ checkpoints }) => ({
    checkpoints: { ...checkpoints, [type]: { cursor, scope: access.scope } },
  }));
}
