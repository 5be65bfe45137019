import { isAxiosError } from 'axios';
import { pullChanges, pushChanges } from '@/api/generated/sdk.gen';
import type { Change, PullPage, PushError, PushResult } from '@/api/generated/types.gen';

export interface SyncTransport {
  pushChanges(changes: Change[]): Promise<PushResult>;
  pullPage(since: number): Promise<PullPage>;
}

/** A 422 that lists rejected items is a result: the server stored the other items. */
function extractPartialResult(error: unknown): PushResult {
  const body = isAxiosError<PushError>(error) ? error.response?.data : undefined;
  if (!body?.syncGeneration || !body.rejected || !body.superseded) throw error;
  return {
    syncGeneration: body.syncGeneration,
    rejected: body.rejected,
    superseded: body.superseded,
  };
}

/** Every request fails once `signal` aborts, so a sync cannot outlive its account. */
export function createHttpTransport(signal: AbortSignal): SyncTransport {
  return {
    pushChanges: (changes) =>
      pushChanges({ body: { changes }, signal }).then(({ data }) => data, extractPartialResult),
    pullPage: (since) => pullChanges({ query: { since }, signal }).then(({ data }) => data),
  };
}
