import { clamp } from "../numbers";
import { daysAfter, instantOf, minuteOfDay, stampOf, type ClockTime } from "../time/local-time";
import type { ReminderSetting, Span } from "./reminder-setting";

const MINUTES_A_DAY = 24 * 60;

export function quietHours({ quiet, waking }: ReminderSetting): Span {
  return quiet ?? { start: waking.end, end: waking.start };
}

/** Equal times mean no quiet hours. */
export function isQuiet({ start, end }: Span, time: ClockTime): boolean {
  return start <= end ? time >= start && time < end : time >= start || time < end;
}

/** The instant itself, or the end of the quiet hours that it falls in. */
export function afterQuiet(quiet: Span, at: number): number {
  const { dateKey, time } = stampOf(at);
  if (!isQuiet(quiet, time)) return at;
  return instantOf(time < quiet.end ? dateKey : daysAfter(dateKey, 1), quiet.end);
}

/** The share of a date's waking minutes that have passed since midnight. */
export function expectedShare(waking: Span, time: ClockTime): number {
  return minutesAwake(waking, minuteOfDay(time)) / minutesAwake(waking, MINUTES_A_DAY);
}

function minutesAwake(waking: Span, minute: number): number {
  const start = minuteOfDay(waking.start);
  const end = minuteOfDay(waking.end);
  if (start < end) return clamp(minute, { min: start, max: end }) - start;
  // Across midnight: awake from midnight to the end, and again from the start.
  return Math.min(minute, end) + Math.max(0, minute - start);
}
