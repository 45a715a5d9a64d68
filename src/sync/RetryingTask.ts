import { getBackoffDelayMs } from '../services/backoff';

/** Runs a task one at a time, and again with backoff for as long as it resolves false or rejects. */
export class RetryingTask {
  private isRunning = false;
  private isRunRequested = false;
  private isStopped = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly task: () => Promise<boolean>,
    private readonly onError: (error: unknown) => void,
  ) {}

  /** Runs the task as soon as possible, unless it is waiting out a backoff delay. */
  schedule(): void {
    if (this.retryTimer === undefined) {
      this.isRunRequested = true;
      this.runWhileRequested();
    }
  }

  /** Runs the task as soon as possible, ending any backoff delay. */
  runNow(): void {
    this.cancelRetry();
    this.failureCount = 0;
    this.schedule();
  }

  stop(): void {
    this.isStopped = true;
    this.cancelRetry();
  }

  private cancelRetry(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
  }

  private async runWhileRequested(): Promise<void> {
    if (this.isRunning) {
      return;
    }
    this.isRunning = true;
    while (this.isRunRequested && !this.isStopped) {
      this.isRunRequested = false;
      const hasSucceeded = await this.task().catch(this.onError);
      this.failureCount = hasSucceeded ? 0 : this.failureCount + 1;
      if (!hasSucceeded && !this.isStopped) {
        this.isRunRequested = false;
        this.retryTimer = setTimeout(() => {
          this.cancelRetry();
          this.schedule();
        }, getBackoffDelayMs(this.failureCount));
      }
    }
    this.isRunning = false;
  }
}
