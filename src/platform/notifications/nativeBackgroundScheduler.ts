import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundScheduler } from './backgroundScheduler';

const TASK_NAME = 'dose-sweep';
const MIN_INTERVAL_MINUTES = 60;

let registeredTask: (() => Promise<void>) | null = null;

// A background launch mounts no views, so the task is defined when the bundle loads.
defineTask(TASK_NAME, async () => {
  await registeredTask?.();
  return BackgroundTaskResult.Success;
});

export const nativeBackgroundScheduler: BackgroundScheduler = {
  registerTask(task) {
    registeredTask = task;
    return registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
  },
};
