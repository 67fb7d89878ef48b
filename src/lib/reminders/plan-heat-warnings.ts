import { labelAdvice } from "../heat/advice";
import { DAY_START, isOver, type ScoredHour } from "../heat/hours";
import { BAND_START } from "../heat/risk-label";
import { HOUR, MINUTE } from "../time/durations";
import { clockTimeOf } from "../time/local-time";
import { afterQuiet, quietHours } from "./daily-hours";
import type { PlannedNotification } from "./notification";
import type { PlanLog } from "./plan-log";
import type { ReminderSetting, Span } from "./reminder-setting";

type Timing = { quiet: Span; sent: PlanLog["entries"]; now: number };

/** For each day, a warning an hour before it first turns High, and another before Extreme. */
export function planHeatWarnings(
  setting: ReminderSetting,
  hours: ScoredHour[],
  sent: Timing["sent"],
  now: number,
): PlannedNotification[] {
  if (!setting.heatWarnings) return [];
  const timing = { quiet: quietHours(setting), sent, now };
  const dates = new Set(hours.map((hour) => hour.dateKey));

  return [...dates].flatMap((dateKey) => {
    // Heat before dawn is what is left of the day before.
    const day = hours.filter((hour) => hour.dateKey === dateKey && hour.time >= DAY_START);
    const high = warning("High", day, timing);
    const extreme = warning("Extreme", day, timing);
    if (high && extreme && extreme.at <= high.at) return [extreme];
    return [high, extreme].filter((each) => each !== undefined);
  });
}

function warning(
  label: "High" | "Extreme",
  day: ScoredHour[],
  timing: Timing,
): PlannedNotification | undefined {
  const hot = day.filter((hour) => hour.score >= BAND_START[label]);
  const [onset] = hot;
  if (!onset) return undefined;

  const id = `heat-${label}-${onset.dateKey}`;
  // One that was sent keeps its time, so a forecast that moves can't bring it again.
  const at = timing.sent.find((entry) => entry.id === id)?.at ?? warningTime(onset, timing);
  // Held back by quiet hours, it may come after the heat has begun, or ended.
  const next = hot.find((hour) => !isOver(hour, at));
  if (!next) return undefined;

  const when = next.at <= at ? "now" : `from ${clockTimeOf(next.at)}`;
  return {
    id,
    kind: "heat",
    at,
    title: `${label} heat risk ${when}`,
    body: labelAdvice(BAND_START[label], "forecast"),
  };
}

/** An hour ahead, or at the next minute if the forecast came too late for that. */
function warningTime(onset: ScoredHour, { quiet, now }: Timing): number {
  const onTime = afterQuiet(quiet, onset.at - HOUR);
  const isLateNews = onTime <= now && !isOver(onset, now);
  return isLateNews ? afterQuiet(quiet, now - (now % MINUTE) + MINUTE) : onTime;
}
