/**
 * Wraps `task` so that its runs never overlap. Calls made during a run share one further run,
 * and each call resolves after a run that started no earlier than the call.
 */
export function createSerialTask<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let lastRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<Result> | null = null;

  function startQueuedRun(): Promise<Result> {
    queuedRun = null;
    return task();
  }

  return () => {
    queuedRun ??= lastRun.then(startQueuedRun, startQueuedRun);
    lastRun = queuedRun;
    return queuedRun;
  };
}
