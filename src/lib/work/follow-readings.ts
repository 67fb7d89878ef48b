import { labelAdvice } from "../heat/advice";
import { isSafe } from "../heat/risk-label";
import { riskScore, type RiskProfile } from "../heat/risk-score";
import type { PlannedNotification } from "../reminders/notification";
import type { CurrentReading } from "../weather/current-readings";
import { isTyped, whereOf } from "../weather/reading";
import { shiftAlert } from "./plan-shift";
import {
  needsNewReading,
  otherActivity,
  periodAt,
  planFor,
  runningShift,
  shiftReadingSchema,
  type Job,
  type Shift,
  type WorkSetting,
} from "./shift";
import { workReading } from "./work-reading";
import { isCoveredByTable } from "./work-rest";
import { periodInstruction, planName, STOP_WORK_ADVICE } from "./work-wording";

type Update = { work: Partial<WorkSetting>; alert?: PlannedNotification };

/** What the latest readings and choice of job mean for a running shift. Null if there is none. */
export function followReadings(
  work: WorkSetting,
  readings: CurrentReading[],
  profile: RiskProfile,
  now: number,
): Update | null {
  const shift = runningShift(work, now);
  if (!shift) return null;
  if (!isCoveredByTable(profile)) return ended("Its times aren't safe for your profile.", now);

  const latest = workReading(readings, whereOf(shift.reading.origin));
  const wasRemoved = !latest && isTyped(shift.reading) && !needsNewReading(shift, now);
  if (wasRemoved) return ended("Its reading was removed. Enter another and start again.", now);

  const reading = shiftReadingSchema.parse(latest ?? shift.reading);
  const job: Job = { workload: work.workload, sun: work.sun, reading };
  const plan = planFor(job);
  if (plan.kind === "caution") {
    return {
      work: { shift: null, stoppedAt: now },
      alert: shiftAlert("stop", now, "Stop work now", STOP_WORK_ADVICE),
    };
  }
  if (planName(plan) === planName(planFor(shift))) return { work: { shift: { ...shift, ...job } } };

  const changed = withNewPlan(shift, job, now);
  const score = riskScore(reading, profile);
  const advice = isSafe(score) ? "" : ` ${labelAdvice(score, reading.origin)}`;
  const body = periodInstruction(periodAt(changed, now)) + advice;
  return {
    work: { shift: changed },
    alert: shiftAlert("plan", now, `New plan: ${planName(plan)}`, body),
  };
}

function ended(reason: string, now: number): Update {
  return { work: { shift: null }, alert: shiftAlert("end", now, "Shift ended", reason) };
}

/** The period under way keeps its start. If it has already run too long, the next begins now. */
function withNewPlan(shift: Shift, job: Job, now: number): Shift {
  const { activity, from } = periodAt(shift, now) ?? { activity: "work", from: now };
  const carriedOn: Shift = { ...shift, ...job, anchor: { activity, from } };
  if (periodAt(carriedOn, now)?.from === from) return carriedOn;
  return { ...carriedOn, anchor: { activity: otherActivity(activity), from: now } };
}
