export interface BackgroundScheduler {
  /** Asks the system to run `task` now and then while the app is closed. It may never do so. */
  registerTask(task: () => Promise<void>): Promise<void>;
}
