import type { GestureResponderEvent } from 'react-native';

const MAX_INTERVAL_MS = 350;
const MAX_DISTANCE = 24;

interface Tap {
  timestamp: number;
  pageX: number;
  pageY: number;
  /** The click count, which only browsers report. */
  detail?: number;
}

let previousPress: { tap: Tap; control: unknown } | undefined;

function isSecondTap(tap: Tap, previousTap: Tap): boolean {
  if (tap.detail !== undefined) return tap.detail === 2;
  const distance = Math.hypot(tap.pageX - previousTap.pageX, tap.pageY - previousTap.pageY);
  return tap.timestamp - previousTap.timestamp < MAX_INTERVAL_MS && distance < MAX_DISTANCE;
}

/**
 * Returns false for the second tap of a double tap, unless it repeats a repeatable `control`. The
 * first tap often opens or closes a sheet, which puts another control under the finger.
 */
export function acceptPress(
  event: GestureResponderEvent | undefined,
  control: unknown,
  isRepeatable: boolean,
): boolean {
  const tap: Tap | undefined = event?.nativeEvent;
  if (!tap) return true;
  if (
    previousPress &&
    isSecondTap(tap, previousPress.tap) &&
    !(isRepeatable && control === previousPress.control)
  )
    return false;
  previousPress = { tap, control };
  return true;
}
