import { maxBy } from "../numbers";
import type { CurrentReading } from "../weather/current-readings";
import {
  daytimePoints,
  endOf,
  foreignClock,
  formatRun,
  isOver,
  meanScore,
  placeNow,
  DAY_END,
  type Run,
  type ScoredHour,
} from "./hours";
import { formatScore } from "./risk-label";
import { lowestRiskHour, safeWindows, shelterAdvice, withoutOverruledHour } from "./safe-windows";

/** Today's one line on when to go out. Null if the forecast doesn't cover what is left of today. */
export function outdoorInsight(
  hours: ScoredHour[],
  readings: CurrentReading[],
  now: number,
): string | null {
  const left = daytimePoints(hours, now, "today").filter((hour) => !isOver(hour, now));
  const today = withoutOverruledHour(left, readings, now);
  const { time } = placeNow(hours, now);
  const clock = foreignClock(hours, now) ? " local time" : "";

  const window = safestWindow(today);
  if (window) {
    const start = window[0].at < now ? time : window[0].time;
    return `Safest window outdoors: ${start}–${endOf(window).time}${clock}`;
  }

  const tomorrow = safestWindow(daytimePoints(hours, now, "tomorrow"));
  const ahead = tomorrow && `Safest window tomorrow: ${formatRun(tomorrow)}${clock}`;
  if (time >= DAY_END) return ahead ?? "Today's daytime hours are over.";

  if (left.length === 0) return ahead ?? null;
  const lowest = lowestRiskHour(today);
  const mildest = lowest && `Lowest risk: ${lowest.time}${clock} (${formatScore(lowest.score)})`;
  return [`No safe window left today. ${shelterAdvice(readings)}`, ahead ?? mildest]
    .filter(Boolean)
    .join("\n");
}

function safestWindow(points: ScoredHour[]): Run | undefined {
  return maxBy(safeWindows(points), (window) => -meanScore(window));
}
