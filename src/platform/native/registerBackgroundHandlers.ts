import type { BackgroundTask } from '../BackgroundTasks';
import { registerHeadlessTask } from './nativeBackgroundTasks';
import { registerNotificationHandlers } from './nativeNotifier';

/**
 * Call this once at the top level of an entry file, because Android can start the bundle without rendering the app.
 * `headlessTask` therefore runs with no React tree.
 */
export function registerBackgroundHandlers(headlessTask: BackgroundTask): void {
  registerNotificationHandlers();
  registerHeadlessTask(headlessTask);
}
