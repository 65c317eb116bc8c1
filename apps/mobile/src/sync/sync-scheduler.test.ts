import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { ApiError } from '@suindara/shared/api/api-error';

import { SyncScheduler } from './sync-scheduler';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

/** Each pass takes the next of `results`: an error to throw, or whether work remains. */
function createScheduler(results: (Error | boolean)[] = []) {
  const passSeconds: number[] = [];
  const scheduler = new SyncScheduler({
    async runPass() {
      passSeconds.push(Date.now() / 1000);
      const result = results.shift() ?? false;
      if (result instanceof Error) throw result;
      return result;
    },
    getIdleDelayMs: () => 60_000,
    onChange: () => undefined,
  });
  return { scheduler, passSeconds };
}

describe('SyncScheduler', () => {
  it('repeats passes while work remains, then waits for the idle delay', async () => {
    const { scheduler, passSeconds } = createScheduler([true, true]);

    scheduler.requestSync();
    await vi.advanceTimersByTimeAsync(130_000);

    expect(passSeconds).toEqual([0, 0, 0, 60, 120]);
  });

  it('doubles the delay after each failure up to 60 s, and starts over after a success', async () => {
    const error = new ApiError('unreachable', 'timeout');
    const { scheduler, passSeconds } = createScheduler([...Array(7).fill(error), false, error]);

    scheduler.requestSync();
    await vi.advanceTimersByTimeAsync(250_000);

    expect(passSeconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182, 242, 244]);
  });

  it('waits for Retry-After, also when a save requests a sync', async () => {
    const error = new ApiError('rate_limited', 'limit', { retryAfterSeconds: 90 });
    const { scheduler, passSeconds } = createScheduler([error]);

    await scheduler.runSync();
    scheduler.requestSync();
    await vi.advanceTimersByTimeAsync(100_000);

    expect(passSeconds).toEqual([0, 90]);
  });

  it('runs no pass while offline, and one when the connection returns', async () => {
    const { scheduler, passSeconds } = createScheduler();
    await scheduler.runSync();

    scheduler.setOnline(false);
    scheduler.requestSync();
    await vi.advanceTimersByTimeAsync(600_000);
    scheduler.setOnline(true);
    scheduler.setOnline(true);
    await vi.advanceTimersByTimeAsync(1000);

    expect(passSeconds).toEqual([0, 600]);
  });

  it('answers all requests made during a pass with one more pass', async () => {
    const runPass = vi.fn(async () => false);
    const scheduler = new SyncScheduler({ runPass, getIdleDelayMs: () => 60_000, onChange() {} });
    runPass.mockImplementationOnce(async () => {
      for (let count = 0; count < 5; count++) scheduler.requestSync();
      return false;
    });

    await scheduler.runSync();

    expect(runPass).toHaveBeenCalledTimes(2);
  });

  it('stops after a 401', async () => {
    const { scheduler, passSeconds } = createScheduler([
      new ApiError('unauthenticated', 'expired'),
    ]);

    await scheduler.runSync();
    scheduler.requestSync();
    await vi.advanceTimersByTimeAsync(600_000);

    expect(passSeconds).toEqual([0]);
  });
});
