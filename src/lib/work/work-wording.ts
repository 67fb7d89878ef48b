import { MAX_ML_AN_HOUR } from "../hydration/progress";
import type { Profile } from "../profile/profile";
import { SECOND } from "../time/durations";
import { clockTimeOf } from "../time/local-time";
import { formatVolume } from "../units";
import type { Period } from "./shift";
import type { WorkPlan } from "./work-rest";

const WORK_DRINK_ML = 240;

export const STOP_WORK_ADVICE =
  "The risk of heat injury is high. Put this work off and get somewhere cool.";

export const OLD_READING_ADVICE = "The last one is over an hour old. Check the sun setting too.";

export function planName(plan: WorkPlan): string {
  if (plan.kind === "timed") return `Work ${plan.workMinutes} min, rest ${plan.restMinutes} min`;
  return plan.kind === "normal" ? "Normal breaks" : "Caution: too hot for this work";
}

export function periodName(period: Period | undefined): string {
  if (!period) return "On shift";
  return period.activity === "work" ? "Working" : "Resting";
}

export function periodInstruction(period: Period | undefined): string {
  if (!period) return "No timer for now. One starts if a newer reading calls for it.";
  const until = clockTimeOf(period.until);
  return period.activity === "work"
    ? `Work until ${until}.`
    : `Rest somewhere cool until ${until}.`;
}

export function drinkingAdvice({ fluidLimitMl, units }: Profile): string {
  if (fluidLimitMl !== null) {
    return "Keep to your fluid limit, and ask your care team before working in heat.";
  }
  const drink = formatVolume(WORK_DRINK_ML, units);
  const most = formatVolume(MAX_ML_AN_HOUR, units);
  return `Drink about ${drink} every 15–20 minutes, and never over ${most} an hour. A long shift can need more than the day's goal.`;
}

export function formatCountdown(milliseconds: number): string {
  const seconds = Math.ceil(milliseconds / SECOND);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}
