import { z } from "zod/v3";
import { HOUR, isWithin, MINUTE } from "../time/durations";
import { FRESH_FOR } from "../weather/current-readings";
import {
  SUN_LEVELS,
  WORKLOADS,
  workRest,
  type Sun,
  type Workload,
  type WorkPlan,
} from "./work-rest";

const LONGEST_SHIFT = 12 * HOUR;
const STOP_SHOWN_FOR = 3 * HOUR;

const jobSchema = z.object({
  workload: z.enum(WORKLOADS),
  sun: z.enum(SUN_LEVELS),
});

export const shiftReadingSchema = z.object({
  at: z.number(),
  origin: z.enum(["weather", "forecast", "outdoor", "indoor"]),
  tempC: z.number(),
  humidityPct: z.number(),
  uvIndex: z.number().nullable(),
});

const shiftSchema = jobSchema.extend({
  startedAt: z.number(),
  /** The place whose weather was shown when it began. */
  placeName: z.string().nullable(),
  reading: shiftReadingSchema,
  /** The period that all later ones are counted from. */
  anchor: z.object({ activity: z.enum(["work", "rest"]), from: z.number() }),
});

/** The job last chosen, the shift if there is one, and when Caution last ended one. */
export const workSchema = jobSchema.extend({
  shift: shiftSchema.nullable(),
  stoppedAt: z.number().nullable(),
});

export type WorkSetting = z.infer<typeof workSchema>;
export type Shift = z.infer<typeof shiftSchema>;
export type Job = { workload: Workload; sun: Sun; reading: Shift["reading"] };
export type Period = Shift["anchor"] & { until: number };

export function planFor({ reading, sun, workload }: Job): WorkPlan {
  return workRest({ ...reading, workload, sun: reading.origin === "indoor" ? "shade" : sun });
}

export function shiftEnd(shift: Shift): number {
  return shift.startedAt + LONGEST_SHIFT;
}

export function runningShift({ shift }: WorkSetting, now: number): Shift | null {
  return shift && now < shiftEnd(shift) ? shift : null;
}

export function recentStop({ stoppedAt }: WorkSetting, now: number): number | null {
  return stoppedAt !== null && isWithin(STOP_SHOWN_FOR, stoppedAt, now) ? stoppedAt : null;
}

export function needsNewReading(shift: Shift, now: number): boolean {
  return !isWithin(FRESH_FOR, shift.reading.at, now);
}

/** Work and rest in turn, from the anchor to the shift's end. None when the plan has no timer. */
export function periodsOf(shift: Shift): Period[] {
  const plan = planFor(shift);
  if (plan.kind !== "timed") return [];

  const periods: Period[] = [];
  let { activity, from } = shift.anchor;
  while (from < shiftEnd(shift)) {
    const minutes = activity === "work" ? plan.workMinutes : plan.restMinutes;
    const until = Math.min(from + minutes * MINUTE, shiftEnd(shift));
    periods.push({ activity, from, until });
    activity = otherActivity(activity);
    from = until;
  }
  return periods;
}

export function periodAt(shift: Shift, now: number): Period | undefined {
  return periodsOf(shift).find((period) => now < period.until);
}

export function otherActivity(activity: Period["activity"]): Period["activity"] {
  return activity === "work" ? "rest" : "work";
}
