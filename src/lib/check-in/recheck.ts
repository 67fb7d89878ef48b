import type { PlannedNotification } from "../reminders/notification";
import { HOUR, isWithin, MINUTE } from "../time/durations";
import { triage, type CheckIn } from "./check-in";

const RECHECK_AFTER = 30 * MINUTE;
// Later than this, a check-in is about a new spell of feeling ill.
const SAME_SPELL = 3 * HOUR;

/** When to check again, if the latest check-in had signs of exhaustion. */
export function recheckAt([latest]: CheckIn[], now: number): number | null {
  const isOpen = latest && triage(latest) === "cool" && isWithin(SAME_SPELL, latest.at, now);
  return isOpen ? latest.at + RECHECK_AFTER : null;
}

export function planRecheck(checkIns: CheckIn[], now: number): PlannedNotification[] {
  const at = recheckAt(checkIns, now);
  if (at === null) return [];
  return [
    {
      id: `recheck-${at}`,
      kind: "recheck",
      at,
      title: "How do you feel now?",
      body: "Check in again. If you are no better, call an ambulance.",
      exact: true,
    },
  ];
}
