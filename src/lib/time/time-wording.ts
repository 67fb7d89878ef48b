import { format } from "date-fns/format";
import { HOUR, MINUTE } from "./durations";
import { clockTimeOf, dateKeyOf, daysAfter, instantOf, type DateKey } from "./local-time";

const DATE_PATTERNS = { weekday: "EEE", short: "EEE d MMM", long: "d MMMM yyyy" };

export function formatDate(dateKey: DateKey, style: keyof typeof DATE_PATTERNS = "short"): string {
  return format(instantOf(dateKey, "12:00"), DATE_PATTERNS[style]);
}

export function dayName(dateKey: DateKey, today: DateKey): string {
  if (dateKey === today) return "Today";
  if (dateKey === daysAfter(today, -1)) return "Yesterday";
  return formatDate(dateKey);
}

/** "14:05", with the date in front unless it is today's. */
export function formatMoment(at: number, now: number): string {
  const dateKey = dateKeyOf(at);
  const time = clockTimeOf(at);
  return dateKey === dateKeyOf(now) ? time : `${formatDate(dateKey)}, ${time}`;
}

export function formatAge(at: number, now: number): string {
  const age = now - at;
  if (Math.abs(age) < MINUTE) return "just now";
  if (age > 0 && age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
  return formatMoment(at, now);
}
