export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The ISO timestamp `durationMs` after `instant`; a negative duration goes back. */
export function addDuration(instant: Date | string, durationMs: number): string {
  return new Date(new Date(instant).getTime() + durationMs).toISOString();
}
