import { TaskQueue } from '../../platform/TaskQueue';

const FIRST_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 30_000;

/** Runs `task` on request, never concurrently, and repeats it with exponential backoff while it rejects. */
export class RetryScheduler {
  private readonly runs = new TaskQueue();
  private pendingRun: Promise<void> | null = null;
  private timer: ReturnType<typeof setTimeout> | null = null;
  private failureCount = 0;
  private isStopped = false;

  constructor(private readonly task: () => Promise<void>) {}

  /** Runs the task after `delayMs`, unless a run is already scheduled. */
  scheduleRun(delayMs: number): void {
    if (this.timer === null && !this.isStopped) this.timer = setTimeout(() => this.startRun(), delayMs);
  }

  /** Like `run`, for a caller that leaves failures to the backoff. */
  startRun(): void {
    this.run().catch(() => {});
  }

  /** Runs the task as soon as the current run ends, and settles with its outcome. Waiting callers share one run. */
  run(): Promise<void> {
    this.cancelTimer();
    this.pendingRun ??= this.runs.run(async () => {
      this.pendingRun = null;
      try {
        await this.task();
        this.failureCount = 0;
      } catch (error) {
        this.scheduleRun(Math.min(FIRST_BACKOFF_MS * 2 ** this.failureCount, MAX_BACKOFF_MS));
        this.failureCount += 1;
        throw error;
      }
    });
    return this.pendingRun;
  }

  stop(): void {
    this.isStopped = true;
    this.cancelTimer();
  }

  private cancelTimer(): void {
    if (this.timer !== null) clearTimeout(this.timer);
    this.timer = null;
  }
}
