import { heatIndexC } from "../heat/heat-index";
import { hourCovering, type ScoredHour } from "../heat/hours";
import { riskScore, type Conditions, type RiskProfile } from "../heat/risk-score";
import { maxBy } from "../numbers";
import { HOUR, isWithin } from "../time/durations";
import { dateKeyOf } from "../time/local-time";
import type { Origin, Reading } from "./reading";

export const FRESH_FOR = HOUR;

export type CurrentReading = Conditions & {
  origin: Origin;
  at: number;
  feelsLikeC: number;
  score: number;
  isFresh: boolean;
};

export type StoredHeat = {
  /** The place's latest weather. */
  weather: Reading | undefined;
  hours: ScoredHour[];
  /** The latest typed outdoors and the latest typed indoors. */
  typed: Reading[];
};

/** What Today shows. The first leads: the highest fresh score, or else the newest stale one. */
export function currentReadings(
  stored: StoredHeat,
  profile: RiskProfile,
  now: number,
): CurrentReading[] {
  const scored = (reading: Reading): CurrentReading => ({
    ...reading,
    score: riskScore(reading, profile),
    isFresh: isWithin(FRESH_FOR, reading.at, now),
  });

  const weather = stored.weather && scored(stored.weather);
  const forecast = weather?.isFresh ? undefined : forecastReading(stored.hours, now);
  const typed = stored.typed.map(scored);

  const readings = [...typed.filter((reading) => reading.isFresh), forecast, weather].filter(
    (reading) => reading !== undefined,
  );
  const lastTyped = maxBy(typed, (reading) => reading.at);
  if (lastTyped && isStillTheNewest(lastTyped, readings, now)) readings.push(lastTyped);

  return readings.sort(leadFirst);
}

function forecastReading(hours: ScoredHour[], now: number): CurrentReading | undefined {
  const hour = hourCovering(hours, now);
  if (!hour) return undefined;
  const feelsLikeC = heatIndexC(hour.tempC, hour.humidityPct);
  return { ...hour, origin: "forecast", feelsLikeC, isFresh: true };
}

function isStillTheNewest(typed: CurrentReading, others: CurrentReading[], now: number): boolean {
  const isToday = dateKeyOf(typed.at) === dateKeyOf(now);
  return isToday && others.every((other) => !other.isFresh && other.at <= typed.at);
}

function leadFirst(a: CurrentReading, b: CurrentReading): number {
  if (a.isFresh !== b.isFresh) return a.isFresh ? -1 : 1;
  return a.isFresh ? b.score - a.score : b.at - a.at;
}
