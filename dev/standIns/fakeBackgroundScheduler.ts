import type { BackgroundScheduler } from '@/platform/notifications/backgroundScheduler';

/** Runs the background task on demand. */
export class FakeBackgroundScheduler implements BackgroundScheduler {
  private task: (() => Promise<void>) | null = null;

  registerTask(task: () => Promise<void>): Promise<void> {
    this.task = task;
    return Promise.resolve();
  }

  async runTask(): Promise<void> {
    await this.task?.();
  }
}
