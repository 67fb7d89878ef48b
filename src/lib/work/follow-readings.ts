import type { RiskProfile } from "../heat/risk-score";
import type { PlannedNotification } from "../reminders/notification";
import type { CurrentReading } from "../weather/current-readings";
import { whereOf } from "../weather/reading";
import { shiftAlert } from "./plan-shift";
import {
  otherActivity,
  periodAt,
  planFor,
  runningShift,
  shiftReadingSchema,
  type Shift,
  type WorkSetting,
} from "./shift";
import { workReading } from "./work-reading";
import { isCoveredByTable } from "./work-rest";
import { periodInstruction, planName, STOP_WORK_ADVICE } from "./work-wording";

type Update = { work: Partial<WorkSetting>; alert?: PlannedNotification };

/** What the latest readings mean for a running shift. Null if nothing changes. */
export function followReadings(
  work: WorkSetting,
  readings: CurrentReading[],
  profile: RiskProfile,
  now: number,
): Update | null {
  const shift = runningShift(work, now);
  if (!shift) return null;
  if (!isCoveredByTable(profile)) return { work: { shift: null } };

  const latest = workReading(readings, whereOf(shift.reading.origin));
  const reading = latest && shiftReadingSchema.parse(latest);
  if (!reading || JSON.stringify(reading) === JSON.stringify(shift.reading)) return null;

  const plan = planFor({ ...shift, reading });
  if (plan.kind === "caution") {
    return {
      work: { shift: null, stoppedAt: now },
      alert: shiftAlert("stop", now, "Stop work now", STOP_WORK_ADVICE),
    };
  }
  if (planName(plan) === planName(planFor(shift)))
    return { work: { shift: { ...shift, reading } } };

  const changed = withNewPlan(shift, reading, now);
  const body = periodInstruction(periodAt(changed, now));
  return {
    work: { shift: changed },
    alert: shiftAlert("plan", now, `New plan: ${planName(plan)}`, body),
  };
}

/** The period under way keeps its start. If it has already run too long, the next begins now. */
function withNewPlan(shift: Shift, reading: Shift["reading"], now: number): Shift {
  const { activity, from } = periodAt(shift, now) ?? { activity: "work", from: now };
  const carriedOn: Shift = { ...shift, reading, anchor: { activity, from } };
  if (periodAt(carriedOn, now)?.from === from) return carriedOn;
  return { ...carriedOn, anchor: { activity: otherActivity(activity), from: now } };
}
