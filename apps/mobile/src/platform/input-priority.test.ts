import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { INPUT_PRIORITY_MS, MAX_YIELD_MS, recordInput, yieldToInput } from './input-priority';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function startYielding() {
  const onResume = vi.fn();
  void yieldToInput().then(onResume);
  return onResume;
}

it('resumes without a timer when there has been no input', async () => {
  await yieldToInput();
  expect(vi.getTimerCount()).toBe(0);
});

it('resumes INPUT_PRIORITY_MS after the last input', async () => {
  recordInput();
  const onResume = startYielding();
  await vi.advanceTimersByTimeAsync(100);
  recordInput();
  await vi.advanceTimersByTimeAsync(INPUT_PRIORITY_MS - 1);
  expect(onResume).not.toHaveBeenCalled();

  await vi.advanceTimersByTimeAsync(1);
  expect(onResume).toHaveBeenCalledOnce();
});

it('resumes after MAX_YIELD_MS under continuous input', async () => {
  recordInput();
  setInterval(recordInput, 10);
  const onResume = startYielding();
  await vi.advanceTimersByTimeAsync(MAX_YIELD_MS - 1);
  expect(onResume).not.toHaveBeenCalled();

  await vi.advanceTimersByTimeAsync(1);
  expect(onResume).toHaveBeenCalledOnce();
});
