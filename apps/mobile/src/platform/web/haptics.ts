import type { Haptics } from '../device';

/** Alternating durations of vibration and pause. */
const VIBRATION_PATTERNS_MS = {
  selection: [10],
  success: [20, 60, 20],
  warning: [40, 80, 40],
  error: [60, 60, 60, 60, 60],
};

export const haptics: Haptics = {
  triggerFeedback(type) {
    // Safari and Firefox lack the Vibration API.
    navigator.vibrate?.(VIBRATION_PATTERNS_MS[type]);
  },
};
