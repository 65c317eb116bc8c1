import { ApiError, hasErrorCode } from '@suindara/shared/api/api-error';

import { StorageError } from '../storage/storage-error';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

interface SchedulerOptions {
  /** Returns whether another pass has work to do. */
  runPass: () => Promise<boolean>;
  /** The pause after a sync that succeeded. */
  getIdleDelayMs: () => number;
  onChange: () => void;
}

function getRetryAfterMs(error: unknown): number {
  return error instanceof ApiError ? (error.details.retryAfterSeconds ?? 0) * 1000 : 0;
}

/** Decides when to sync. One sync runs at a time, and requests made meanwhile share one more pass. */
export class SyncScheduler {
  isOnline = true;
  /** What the last pass threw, or null. */
  error: unknown = null;
  private readonly options: SchedulerOptions;
  private runningSync: Promise<void> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private needsPass = false;
  private isStopped = false;
  private failureCount = 0;

  constructor(options: SchedulerOptions) {
    this.options = options;
  }

  isRunning(): boolean {
    return this.runningSync !== null;
  }

  setOnline(isOnline: boolean): void {
    if (isOnline === this.isOnline) return;
    this.isOnline = isOnline;
    this.scheduleSync(0);
    this.options.onChange();
  }

  /** Starts a sync, unless the device is offline or the server has asked for a pause. */
  requestSync(): void {
    if (this.isOnline && !this.isSessionRefused() && getRetryAfterMs(this.error) === 0) {
      void this.runSync();
    }
  }

  /** Resolves when a pass that began after this call has left no work, or a pass has failed. */
  runSync(): Promise<void> {
    this.needsPass = true;
    if (!this.runningSync) {
      clearTimeout(this.timer);
      this.runningSync = Promise.resolve().then(() => this.runPasses());
    }
    this.options.onChange();
    return this.runningSync;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private async runPasses(): Promise<void> {
    while (this.needsPass && !this.isStopped) {
      this.needsPass = false;
      try {
        if (await this.options.runPass()) this.needsPass = true;
        this.error = null;
        this.failureCount = 0;
      } catch (error) {
        this.error = error;
        this.failureCount++;
        const isExpected = error instanceof ApiError || error instanceof StorageError;
        if (!isExpected && !this.isStopped) console.error(error);
        if (this.isSessionRefused() || getRetryAfterMs(error) > 0) break;
      }
      if (this.needsPass) this.options.onChange();
    }
    this.runningSync = null;
    this.scheduleSync(this.error ? this.getBackoffMs() : this.options.getIdleDelayMs());
    this.options.onChange();
  }

  private scheduleSync(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.isStopped || !this.isOnline || this.isSessionRefused()) return;
    this.timer = setTimeout(() => void this.runSync(), delayMs);
  }

  private getBackoffMs(): number {
    const backoffMs = FIRST_RETRY_DELAY_MS * 2 ** (this.failureCount - 1);
    return Math.max(Math.min(backoffMs, MAX_RETRY_DELAY_MS), getRetryAfterMs(this.error));
  }

  private isSessionRefused(): boolean {
    return hasErrorCode(this.error, 'unauthenticated', 'member_removed');
  }
}
