import type { BackgroundTask, BackgroundTasks } from '../../src/platform/BackgroundTasks';

export interface FakeBackgroundTasks extends BackgroundTasks {
  isScheduled(): boolean;
  /** Runs the scheduled task, if any, as the operating system does. */
  runTask(): Promise<void>;
}

export function createFakeBackgroundTasks(): FakeBackgroundTasks {
  let scheduledTask: BackgroundTask | null = null;

  return {
    async schedule(task) {
      scheduledTask = task;
    },
    async stop() {
      scheduledTask = null;
    },
    isScheduled: () => scheduledTask !== null,
    runTask: async () => scheduledTask?.(),
  };
}
