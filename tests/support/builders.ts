import { blankDay } from "@/lib/diary/day";
import { HOUR } from "@/lib/time/durations";
import { instantOf, stampOf } from "@/lib/time/local-time";
import { phoneOffsetMin } from "@/lib/time/place-clock";

/** A Friday. */
export const TODAY = "2027-07-02";
export const YESTERDAY = "2027-07-01";
export const TOMORROW = "2027-07-03";

export const ADULT = {
  weightKg: 70,
  ageBand: "18-64",
  activity: "moderate",
  heatSensitive: false,
  fluidLimitMl: null,
  units: "metric",
};

export const REMINDERS = {
  enabled: true,
  intervalHours: 2,
  waking: { start: "07:00", end: "22:00" },
  quiet: null,
  heatWarnings: true,
};

export function at(time, dateKey = TODAY) {
  return instantOf(dateKey, time);
}

export function air(tempC, humidityPct, uvIndex = null) {
  return { tempC, humidityPct, uvIndex };
}

/** One hour for each score, from that time on. A null score is a missing hour. */
export function scoredHours(from, scores, dateKey = TODAY) {
  return scores
    .map((score, index) => {
      const stamp = stampOf(at(from, dateKey) + index * HOUR);
      return { ...stamp, ...air(30, 40, 0), utcOffsetMin: phoneOffsetMin(stamp.at), score };
    })
    .filter((hour) => hour.score !== null);
}

export function day(figures = {}) {
  return { ...blankDay(TODAY, ADULT), ...figures };
}
