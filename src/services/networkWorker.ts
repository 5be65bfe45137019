import { isAxiosError } from 'axios';
import { subscribeToForeground } from '@/platform/appState';
import { reportError } from '@/platform/dependencies';
import { subscribeToReconnect, useNetworkStore } from '@/stores/network.store';
import { useSessionStore } from '@/stores/session.store';
import { createSerialTask } from './serialTask';

const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;

export interface NetworkWorker {
  /** Runs the task now, or after the run in progress. Never rejects. */
  runTask: () => Promise<void>;
  stopWorker: () => void;
}

/**
 * Runs `task` now, on each return to the foreground and on each reconnect, but only while signed
 * in and online. A rejected run is retried with exponential backoff. Stopping aborts `signal`.
 */
export function startNetworkWorker(task: (signal: AbortSignal) => Promise<void>): NetworkWorker {
  const controller = new AbortController();
  const { signal } = controller;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function canRun(): boolean {
    return (
      !signal.aborted &&
      useSessionStore.getState().token !== null &&
      useNetworkStore.getState().isOnline
    );
  }

  const runTask = createSerialTask(async (): Promise<void> => {
    clearTimeout(retryTimer);
    if (!canRun()) return;
    try {
      await task(signal);
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
    } catch (error) {
      if (signal.aborted) return;
      if (!isAxiosError(error)) reportError(error);
      retryTimer = setTimeout(requestRun, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  });

  function requestRun(): void {
    void runTask();
  }

  const unsubscribers = [subscribeToForeground(requestRun), subscribeToReconnect(requestRun)];
  requestRun();

  function stopWorker(): void {
    controller.abort();
    clearTimeout(retryTimer);
    for (const unsubscribe of unsubscribers) unsubscribe();
  }

  return { runTask, stopWorker };
}
