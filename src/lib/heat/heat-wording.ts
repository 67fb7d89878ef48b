import { round } from "../numbers";
import { AGE_NAMES, type Profile } from "../profile/profile";
import { formatTemperature, TEMPERATURE, withSymbol, type Units } from "../units";
import { MAX_SCORE, type Conditions } from "./risk-score";
import type { Factor } from "./score-breakdown";

// The Weather Service's chart ends here, and its formula means little beyond.
const CHART_END_C = 58;

export const HOW_THE_SCORE_WORKS = [
  "The risk score takes up to 80 points from the heat index (air temperature and humidity).",
  "UV adds up to 10.",
  "Being under 18 or 65+, a heat-sensitive condition and high activity add 5 each.",
  "0–24 is Low, 25–49 Moderate, 50–74 High and 75–100 Extreme.",
];

export function formatFeelsLike(feelsLikeC: number, units: Units): string {
  const degrees = round(TEMPERATURE[units].fromMetric(Math.min(feelsLikeC, CHART_END_C)));
  return withSymbol(TEMPERATURE, degrees, units) + (feelsLikeC > CHART_END_C ? "+" : "");
}

export function formatHumidity(humidityPct: number): string {
  return `${round(humidityPct)}%`;
}

export function formatUv(uvIndex: number | null): string {
  return uvIndex === null ? "unknown" : String(round(uvIndex, 1));
}

export function formatConditions(
  { tempC, humidityPct, uvIndex }: Conditions,
  units: Units,
): string {
  const humidity = formatHumidity(humidityPct);
  return `${formatTemperature(tempC, units)} · ${humidity} humidity · UV ${formatUv(uvIndex)}`;
}

export function factorNames(conditions: Conditions, profile: Profile): Record<Factor, string> {
  return {
    temperature: `Temperature, ${formatTemperature(conditions.tempC, profile.units)}`,
    humidity: `Humidity, ${formatHumidity(conditions.humidityPct)}`,
    uv: `UV index, ${formatUv(conditions.uvIndex)}`,
    age: `Age, ${AGE_NAMES[profile.ageBand].toLowerCase()}`,
    heatSensitive: "Heat-sensitive condition",
    activity: "High activity",
    cap: `Capped at ${MAX_SCORE}`,
  };
}
