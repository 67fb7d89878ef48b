import { labelAdvice } from "../heat/advice";
import { DAY_START, isOver, type ScoredHour } from "../heat/hours";
import { BAND_START } from "../heat/risk-label";
import { HOUR } from "../time/durations";
import { clockTimeOf } from "../time/local-time";
import { afterQuiet, quietHours } from "./daily-hours";
import type { PlannedNotification } from "./notification";
import type { ReminderSetting, Span } from "./reminder-setting";

/** For each day, a warning an hour before it first turns High, and another before Extreme. */
export function planHeatWarnings(
  setting: ReminderSetting,
  hours: ScoredHour[],
): PlannedNotification[] {
  if (!setting.heatWarnings) return [];
  const dates = new Set(hours.map((hour) => hour.dateKey));

  return [...dates].flatMap((dateKey) => {
    // Heat before dawn is what is left of the day before.
    const day = hours.filter((hour) => hour.dateKey === dateKey && hour.time >= DAY_START);
    const high = warning("High", day, quietHours(setting));
    const extreme = warning("Extreme", day, quietHours(setting));
    const warnings = high?.at === extreme?.at ? [extreme] : [high, extreme];
    return warnings.filter((each) => each !== undefined);
  });
}

function warning(
  label: "High" | "Extreme",
  day: ScoredHour[],
  quiet: Span,
): PlannedNotification | undefined {
  const hot = day.filter((hour) => hour.score >= BAND_START[label]);
  if (!hot[0]) return undefined;

  const at = afterQuiet(quiet, hot[0].at - HOUR);
  // Held back by quiet hours, it may come after the heat has begun, or ended.
  const next = hot.find((hour) => !isOver(hour, at));
  if (!next) return undefined;

  const when = next.at <= at ? "now" : `from ${clockTimeOf(next.at)}`;
  return {
    id: `heat-${label}-${next.dateKey}`,
    kind: "heat",
    at,
    title: `${label} heat risk ${when}`,
    body: labelAdvice(BAND_START[label], false),
  };
}
