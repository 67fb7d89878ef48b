export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Counts both ways, so that a record doesn't stay fresh after the phone's clock is set back. */
export function isWithin(duration: number, at: number, now: number): boolean {
  return Math.abs(now - at) < duration;
}
