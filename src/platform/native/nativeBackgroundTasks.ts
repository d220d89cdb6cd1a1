import { getErrorReason } from '@sorrel/domain';
import BackgroundFetch from 'react-native-background-fetch';

import type { BackgroundTask, BackgroundTasks } from '../BackgroundTasks';

const MIN_INTERVAL_MINUTES = 15;

async function runTask(task: BackgroundTask, taskId: string): Promise<void> {
  try {
    await task();
  } catch (error) {
    console.warn(`Background task ${taskId} failed with reason ${getErrorReason(error)}`);
  } finally {
    // The operating system throttles an app that leaves a task unfinished.
    BackgroundFetch.finish(taskId);
  }
}

/** Android runs `task` instead of the scheduled task after the app has been terminated. iOS has no equivalent. */
export function registerHeadlessTask(task: BackgroundTask): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout: hasTimedOut }) => {
    if (hasTimedOut) BackgroundFetch.finish(taskId);
    else await runTask(task, taskId);
  });
}

export const nativeBackgroundTasks: BackgroundTasks = {
  async schedule(task) {
    // `configure` rejects when Background App Refresh is turned off on iOS.
    if ((await BackgroundFetch.status()) !== BackgroundFetch.STATUS_AVAILABLE) return;

    await BackgroundFetch.configure(
      {
        minimumFetchInterval: MIN_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      (taskId) => runTask(task, taskId),
      (timedOutTaskId) => BackgroundFetch.finish(timedOutTaskId),
    );
  },
  async stop() {
    await BackgroundFetch.stop();
  },
};
