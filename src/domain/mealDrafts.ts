import type { ErrorCode } from '@/api/generated/types.gen';
import type { Meal } from './records';

export type EstimateFailure =
  'unreachable' | 'unavailable' | 'timeout' | 'noFood' | 'unreadable' | 'rateLimited';

/** `manual` means that the user chose to type the dishes instead of using an estimate. */
export type DraftState =
  | { status: 'uploading' | 'estimating' | 'estimated' | 'manual' }
  | { status: 'failed'; failure: EstimateFailure };

/** A photographed meal that is not saved yet. It stays on this phone and counts nowhere. */
export type MealDraft = DraftState & { meal: Meal };

const FAILURES_BY_ERROR_CODE: Partial<Record<ErrorCode, EstimateFailure>> = {
  estimator_timeout: 'timeout',
  no_food_found: 'noFood',
  estimator_refused: 'unreadable',
  estimator_invalid_output: 'unreadable',
  not_found: 'unreadable',
  rate_limited: 'rateLimited',
};

/** `errorCode` is null when the server did not answer. */
export function getEstimateFailure(errorCode: ErrorCode | null): EstimateFailure {
  if (errorCode === null) return 'unreachable';
  return FAILURES_BY_ERROR_CODE[errorCode] ?? 'unavailable';
}

export function isAwaitingEstimate({ status }: DraftState): boolean {
  return status === 'uploading' || status === 'estimating';
}
