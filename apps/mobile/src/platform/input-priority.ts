/** Long enough for a press to end, and for its result to be saved and rendered. */
export const INPUT_PRIORITY_MS = 250;
/** Under continuous input, background work still advances one step per interval of this length. */
export const MAX_YIELD_MS = 400;
/** After this long without input, the user is reading or has put the phone away. */
const INACTIVITY_MS = 5000;

let lastInputMs = -Infinity;

/** Called for each press, keystroke, signature point and scroll event of a list. */
export function recordInput(): void {
  lastInputMs = performance.now();
}

export function isUserActive(): boolean {
  return performance.now() < lastInputMs + INACTIVITY_MS;
}

/**
 * Background work shares the JavaScript thread with the screens, and awaits this between its steps.
 * It must hold no lock that a save or a screen's read needs.
 */
export async function yieldToInput(): Promise<void> {
  const deadlineMs = performance.now() + MAX_YIELD_MS;
  for (;;) {
    const delayMs = Math.min(lastInputMs + INPUT_PRIORITY_MS, deadlineMs) - performance.now();
    if (delayMs <= 0) return;
    await new Promise<void>((resolve) => setTimeout(resolve, delayMs));
  }
}
