import type { ConnectionStatus } from './access';

export const WRITE_COUNT_KEYS = ['readings', 'weights', 'stepDays'] as const;

/** The number of records that an import wrote or deleted, and of samples that it skipped. */
export type ImportCounts = Record<
  (typeof WRITE_COUNT_KEYS)[number] | 'deleted' | 'skipped',
  number
>;

export interface ImportResult {
  status: ConnectionStatus;
  counts: ImportCounts;
}
