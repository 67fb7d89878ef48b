import { maxBy, mean } from "../numbers";
import { HOUR } from "../time/durations";
import { daysAfter, type ClockTime, type Stamp } from "../time/local-time";
import { formatOffset, phoneOffsetMin, placeStamp } from "../time/place-clock";
import { heatIndexC } from "./heat-index";
import { riskScore, type Conditions, type RiskProfile } from "./risk-score";

/** A forecast point. It stands for the hour that starts with it. */
export type ForecastHour = Conditions & { at: number; utcOffsetMin: number };

/** Its date and time are on the place's clock. */
export type ScoredHour = ForecastHour & Stamp & { score: number };

/** Consecutive hours. */
export type Run = [ScoredHour, ...ScoredHour[]];

export const DAY_START = "06:00";
export const DAY_END = "21:00";

export function scoreHours(hours: ForecastHour[], profile: RiskProfile): ScoredHour[] {
  return hours.map((hour) => ({
    ...hour,
    ...placeStamp(hour.at, hour.utcOffsetMin),
    score: riskScore(hour, profile),
  }));
}

/** The nearest hour's offset, which is right across a clock change. With no hours, the phone's. */
function offsetAt(hours: ForecastHour[], at: number): number {
  const nearest = maxBy(hours, (hour) => -Math.abs(hour.at + HOUR / 2 - at));
  return nearest?.utcOffsetMin ?? phoneOffsetMin(at);
}

export function placeNow(hours: ForecastHour[], now: number): Stamp {
  return placeStamp(now, offsetAt(hours, now));
}

/** The place's clock, such as "UTC+05:30", when it differs from the phone's. */
export function foreignClock(hours: ForecastHour[], now: number): string | null {
  const offset = offsetAt(hours, now);
  return offset === phoneOffsetMin(now) ? null : `UTC${formatOffset(offset)}`;
}

export function isDaytime(time: ClockTime): boolean {
  return time >= DAY_START && time <= DAY_END;
}

export type ForecastDay = "today" | "tomorrow";

/** The graph's points, 06:00 to 21:00 on the place's today or tomorrow. */
export function daytimePoints(hours: ScoredHour[], now: number, day: ForecastDay): ScoredHour[] {
  const today = placeNow(hours, now).dateKey;
  const dateKey = day === "today" ? today : daysAfter(today, 1);
  return hours.filter((hour) => hour.dateKey === dateKey && isDaytime(hour.time));
}

/** Leaves out the 21:00 point, which ends the graph and starts no hour. */
export function wholeHours(points: ScoredHour[]): ScoredHour[] {
  return points.filter((point) => point.time < DAY_END);
}

export function isOver(hour: ForecastHour, now: number): boolean {
  return hour.at + HOUR <= now;
}

export function hourCovering(hours: ScoredHour[], now: number): ScoredHour | undefined {
  return hours.find((hour) => hour.at <= now && !isOver(hour, now));
}

/** Groups hours that follow one another. A missing hour breaks a run. */
export function runsOf(hours: ScoredHour[]): Run[] {
  const runs: Run[] = [];
  for (const hour of hours) {
    const run = runs.at(-1);
    if (run && endOf(run).at === hour.at) run.push(hour);
    else runs.push([hour]);
  }
  return runs;
}

export function endOf(run: Run): Stamp {
  return placeStamp(run[0].at + run.length * HOUR, run[0].utcOffsetMin);
}

export function formatRun(run: Run): string {
  return `${run[0].time}–${endOf(run).time}`;
}

export function meanScore(run: Run): number {
  return mean(run.map((hour) => hour.score));
}

/** Orders from mildest to worst. The heat index breaks ties, as the score stops rising at 40 °C. */
export function byDanger(a: ScoredHour, b: ScoredHour): number {
  return (
    a.score - b.score || heatIndexC(a.tempC, a.humidityPct) - heatIndexC(b.tempC, b.humidityPct)
  );
}

export function worstHour(run: Run): ScoredHour {
  return run.reduce((worst, hour) => (byDanger(hour, worst) > 0 ? hour : worst));
}

export function maxTempC(run: Run): number {
  return Math.max(...run.map((hour) => hour.tempC));
}
