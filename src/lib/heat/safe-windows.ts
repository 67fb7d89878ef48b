import type { CurrentReading } from "../weather/current-readings";
import { outdoorCautions } from "./advice";
import {
  byDanger,
  hourCovering,
  maxTempC,
  runsOf,
  wholeHours,
  worstHour,
  type Run,
  type ScoredHour,
} from "./hours";
import { isSafe, riskLabel } from "./risk-label";

export function safeWindows(points: ScoredHour[]): Run[] {
  return runsOf(wholeHours(points).filter((hour) => isSafe(hour.score)));
}

/** A reading that says it is unsafe outside now overrules the forecast for this hour. */
export function withoutOverruledHour(
  points: ScoredHour[],
  readings: CurrentReading[],
  now: number,
): ScoredHour[] {
  const isUnsafeNow = readings.some(
    ({ isFresh, origin, score }) => isFresh && origin !== "indoor" && !isSafe(score),
  );
  const overruled = isUnsafeNow ? hourCovering(points, now) : undefined;
  return points.filter((hour) => hour !== overruled);
}

export function lowestRiskHour(points: ScoredHour[]): ScoredHour | undefined {
  return wholeHours(points).sort(byDanger)[0];
}

export function windowAdvice(window: Run): string {
  const isLow = riskLabel(worstHour(window).score) === "Low";
  const uvIndex = Math.max(...window.map((hour) => hour.uvIndex ?? 0));
  return [
    isLow ? "Good for exercise and hard work." : "Fine for errands and light work, with breaks.",
    ...outdoorCautions({ tempC: maxTempC(window), uvIndex }),
  ].join(" ");
}

/** Someone who has just measured a room may be in one that is hotter than the street. */
export function shelterAdvice(readings: CurrentReading[]): string {
  const hasIndoorReading = readings.some((reading) => reading.origin === "indoor");
  return hasIndoorReading ? "Find the coolest place you can." : "Stay indoors, somewhere cool.";
}
