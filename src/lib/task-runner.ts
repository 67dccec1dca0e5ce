const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

/** Doubles with `failureCount`. The jitter keeps devices from retrying in step after an outage. */
export function getBackoffMs(failureCount: number): number {
  const limit = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return limit * (0.5 + Math.random() / 2);
}

interface TaskRunnerOptions {
  task: () => Promise<void>;
  onSuccess: () => void;
  /** May return the minimum delay before the retry, in milliseconds. */
  onFailure: (error: unknown) => number | void;
}

/** Runs one task at a time, coalesces requests to run it, and retries a failure with backoff. */
export class TaskRunner {
  private readonly options: TaskRunnerOptions;
  private lastRun = Promise.resolve(true);
  private queuedRun: Promise<boolean> | null = null;
  private timer: ReturnType<typeof setTimeout> | null = null;
  private failureCount = 0;
  private isStopped = false;

  constructor(options: TaskRunnerOptions) {
    this.options = options;
  }

  /** Resolves to whether a run that started after this call succeeded. Never rejects. */
  runNow(): Promise<boolean> {
    this.queuedRun ??= this.lastRun = this.lastRun.then(() => this.run());
    return this.queuedRun;
  }

  /** Does nothing when a run or a retry is already scheduled. */
  schedule(delayMs: number): void {
    if (this.timer !== null || this.isStopped) return;
    this.timer = setTimeout(() => void this.runNow(), delayMs);
  }

  /** Ends scheduled runs and retries. `runNow` still works. */
  stop(): void {
    this.isStopped = true;
    this.clearTimer();
  }

  private async run(): Promise<boolean> {
    this.queuedRun = null;
    this.clearTimer();
    try {
      await this.options.task();
    } catch (error) {
      const minimumDelayMs = this.options.onFailure(error) ?? 0;
      this.clearTimer();
      this.schedule(Math.max(minimumDelayMs, getBackoffMs(++this.failureCount)));
      return false;
    }
    this.failureCount = 0;
    this.options.onSuccess();
    return true;
  }

  private clearTimer(): void {
    if (this.timer !== null) clearTimeout(this.timer);
    this.timer = null;
  }
}
