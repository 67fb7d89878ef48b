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
import { formatScore, isSafe } from "./risk-label";
import { lowestRiskHour, safeWindows, shelterAdvice } from "./safe-windows";

/** Today's one line on when to go out. Null if the forecast doesn't cover what is left of today. */
export function outdoorInsight(
  hours: ScoredHour[],
  readings: CurrentReading[],
  now: number,
): string | null {
  const today = hoursLeft(hours, readings, now);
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

  const lowest = lowestRiskHour(today);
  if (!lowest) return ahead ?? null;
  const shelter = shelterAdvice(readings);
  const next = ahead ?? `Lowest risk: ${lowest.time}${clock} (${formatScore(lowest.score)})`;
  return `No safe window left today. ${shelter}\n${next}`;
}

/** A reading that says it is unsafe outside now overrules the forecast for this hour. */
function hoursLeft(hours: ScoredHour[], readings: CurrentReading[], now: number): ScoredHour[] {
  const unsafeNow = readings.some(
    (reading) => reading.isFresh && reading.origin !== "indoor" && !isSafe(reading.score),
  );
  return daytimePoints(hours, now, "today").filter((hour) =>
    unsafeNow ? hour.at > now : !isOver(hour, now),
  );
}

function safestWindow(points: ScoredHour[]): Run | undefined {
  return maxBy(safeWindows(points), (window) => -meanScore(window));
}
