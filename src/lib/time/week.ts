import { daysAfter, type DateKey } from "./local-time";

const DAYS_KEPT = 7;

export function oldestDayKept(today: DateKey): DateKey {
  return daysAfter(today, 1 - DAYS_KEPT);
}

/** The diary's dates, oldest first. */
export function weekEnding(today: DateKey): DateKey[] {
  return Array.from({ length: DAYS_KEPT }, (_, index) => daysAfter(today, index + 1 - DAYS_KEPT));
}
