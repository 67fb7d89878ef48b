import { z } from "zod/v3";
import { maxBy } from "../numbers";
import { DAY } from "../time/durations";
import { NOTIFICATION_KINDS } from "./notification";

const REMEMBERED_FOR = 2 * DAY;

/** What was handed to the phone. It doesn't report deliveries, so one whose time passed was sent. */
export const planLogSchema = z.object({
  entries: z.array(z.object({ id: z.string(), kind: z.enum(NOTIFICATION_KINDS), at: z.number() })),
});

export type PlanLog = z.infer<typeof planLogSchema>;

export function sentEntries({ entries }: PlanLog, now: number): PlanLog["entries"] {
  return entries.filter(({ at }) => at <= now && at > now - REMEMBERED_FOR);
}

export function lastSentAt(log: PlanLog, now: number): number | undefined {
  const sent = sentEntries(log, now).filter(({ kind }) => kind === "water");
  return maxBy(sent, ({ at }) => at)?.at;
}

export function nextReminderAt({ entries }: PlanLog, now: number): number | undefined {
  return entries.find(({ kind, at }) => kind === "water" && at > now)?.at;
}
