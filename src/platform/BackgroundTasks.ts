export type BackgroundTask = () => Promise<void>;

export interface BackgroundTasks {
  /** Asks the operating system to run `task` periodically, at most every 15 minutes. Replaces the previous task. */
  schedule(task: BackgroundTask): Promise<void>;
  stop(): Promise<void>;
}
