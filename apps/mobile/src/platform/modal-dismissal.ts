import { Platform } from 'react-native';

/**
 * UIKit dismisses a modal after React has unmounted it. Until then it refuses to present another
 * one, and a dismissal of the parent modal applies to the child and leaves the parent on screen.
 */
export const MODAL_DISMISSAL_MS = Platform.OS === 'ios' ? 80 : 0;

let dismissalEndMs = 0;

export function recordModalDismissal(): void {
  dismissalEndMs = performance.now() + MODAL_DISMISSAL_MS;
}

/** Calls `callback` synchronously unless a modal is being dismissed. */
export function runAfterModalDismissal(callback: () => void): void {
  if (performance.now() < dismissalEndMs) setTimeout(callback, MODAL_DISMISSAL_MS);
  else callback();
}
