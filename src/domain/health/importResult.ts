import type { ConnectionStatus } from './access';

/** The number of records that an import wrote or deleted, and of samples that it skipped. */
export type ImportCounts = Record<
  'readings' | 'weights' | 'stepDays' | 'deleted' | 'skipped',
  number
>;

export interface ImportResult {
  status: ConnectionStatus;
  counts: ImportCounts;
}
