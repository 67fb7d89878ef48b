import { maxBy } from "../numbers";
import { runsOf, wholeHours, type Run, type ScoredHour } from "./hours";
import { BAND_START } from "./risk-label";

const WITHIN_POINTS = 10;

/** The longest run that holds the day's highest score and stays within 10 points of it. */
export function findPeak(points: ScoredHour[]): Run | undefined {
  const hours = wholeHours(points);
  const highest = Math.max(...hours.map((hour) => hour.score));
  if (highest < BAND_START.Moderate) return undefined;

  const runs = runsOf(hours.filter((hour) => hour.score >= highest - WITHIN_POINTS));
  const peaks = runs.filter((run) => run.some((hour) => hour.score === highest));
  return maxBy(peaks, (run) => run.length);
}
