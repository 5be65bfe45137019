import type { HealthAccess } from '@/domain/health/access';
import type {
  HeartRateSample,
  PressureSample,
  StepTotal,
  TimeInterval,
  WeightSample,
} from '@/domain/health/samples';
import type { DateRange } from '@/domain/localDate';

/** A page is stored synchronously, so its size bounds how long the app cannot respond. */
export const SAMPLE_PAGE_SIZE = 100;

export interface ChangePage<Sample> {
  /** Samples that were added or changed. */
  samples: Sample[];
  deletedExternalIds: string[];
}

export type PageHandler<Sample> = (page: ChangePage<Sample>) => Promise<void> | void;

/**
 * Passes the changes since `cursor` to `onPage`, one page at a time, and resolves with the next
 * cursor. A null or expired `cursor` yields every sample.
 */
export type ReadChanges<Sample> = (
  cursor: string | null,
  onPage: PageHandler<Sample>,
) => Promise<string>;

/** The phone's health store. Call `getAccess` first, and read no type that it reports as denied. */
export interface HealthSource {
  readonly platform: 'appleHealth' | 'healthConnect';
  /** Never prompts. */
  getAccess(): Promise<HealthAccess>;
  /** Shows the permission prompt, unless the platform has stopped offering it. */
  requestAccess(): Promise<void>;
  /** Opens the platform's permissions, or its store page when it must be installed or updated. */
  openSettings(): Promise<void>;
  readPressureChanges: ReadChanges<PressureSample>;
  readWeightChanges: ReadChanges<WeightSample>;
  /** Returns the heart rates that the app `sourceId` wrote for `intervals`, which is not empty. */
  readHeartRates(sourceId: string, intervals: TimeInterval[]): Promise<HeartRateSample[]>;
  /** Returns the platform's daily totals, in which phone and watch count once. */
  readStepTotals(range: DateRange): Promise<StepTotal[]>;
}
