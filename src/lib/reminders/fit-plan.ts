import type { NotificationAccess } from "../services";
import { HOUR } from "../time/durations";
import type { PlannedNotification } from "./notification";

// Android allows 50 pending, and iOS 64.
const MAX_PENDING = 48;
// One that is this overdue may still be on its way, and must not be cancelled.
const MAX_LATENESS = HOUR;

/** Cuts what is wanted down to what the phone will take, in order of time. */
export function fitPlan(
  wanted: PlannedNotification[],
  access: NotificationAccess,
  now: number,
): PlannedNotification[] {
  if (!access.allowed) return [];

  const possible = wanted
    .filter(({ kind }) => !access.blockedKinds.includes(kind))
    .filter(({ at }) => at > now - MAX_LATENESS)
    // Android silently drops an exact alarm that it hasn't allowed.
    .map((each) => ({ ...each, exact: Boolean(each.exact) && access.exactAlarms }))
    .sort(byTime);

  // The furthest water reminders are the first to give way.
  const water = possible.filter(({ kind }) => kind === "water");
  const others = possible.filter(({ kind }) => kind !== "water");
  return [...others, ...water].slice(0, MAX_PENDING).sort(byTime);
}

function byTime(a: PlannedNotification, b: PlannedNotification): number {
  return a.at - b.at;
}
