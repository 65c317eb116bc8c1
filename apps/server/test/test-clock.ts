import type { Clock } from '@suindara/shared/formats/clock';

export interface TestClock extends Clock {
  advanceTime(durationMs: number): void;
  resetTime(): void;
}

/** The system time plus an offset. Rate limit windows do not follow it. */
export function createTestClock(): TestClock {
  let offsetMs = 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    advanceTime: (durationMs) => void (offsetMs += durationMs),
    resetTime: () => void (offsetMs = 0),
  };
}
