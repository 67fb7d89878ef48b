import { formatTemperature, type Units } from "../units";
import type { Origin } from "../weather/reading";
import { riskLabel, type RiskLabel } from "./risk-label";
import type { Conditions } from "./risk-score";

const SUN_PROTECTION_UV = 3;
const SHADE_UV = 8;
const HOT_AIR_C = 35;
const FAN_HARMS_C = 40;
const ROOM_BY_DAY_C = 32;
export const ROOM_AT_NIGHT_C = 24;

// None of these says "drink more", which would be wrong for someone with a fluid limit.
const OUTDOORS: Record<RiskLabel, string> = {
  Low: "The heat is little risk to you. Go about your day as usual.",
  Moderate: "Pace yourself, and take breaks in the shade.",
  High: "Cut back on effort outdoors, and rest often somewhere cool.",
  Extreme: "Avoid going out. Stop hard work and get somewhere cool.",
};

const INDOORS: Record<RiskLabel, string> = {
  Low: "The heat in this room is little risk to you.",
  Moderate: "This room is warm. Shade the windows and take it easy.",
  High: "This room is too hot. Wet your skin and move to a cooler room.",
  Extreme: "This room is dangerous. Get to a cooler room or building now.",
};

export function labelAdvice(score: number, origin: Origin): string {
  return (origin === "indoor" ? INDOORS : OUTDOORS)[riskLabel(score)];
}

/** Dangers that a score under 50 can hide. */
export function outdoorCautions({
  tempC,
  uvIndex,
}: Pick<Conditions, "tempC" | "uvIndex">): string[] {
  const uv = uvIndex ?? 0;
  const cautions: string[] = [];
  if (uv >= SUN_PROTECTION_UV) cautions.push("Wear a hat, covering clothes and sunscreen.");
  if (uv >= SHADE_UV) cautions.push("The sun is very strong, so keep to the shade.");
  if (tempC >= HOT_AIR_C) cautions.push("The air is hot enough to overheat you, even in shade.");
  return cautions;
}

export function indoorCautions(tempC: number, units: Units): string[] {
  if (tempC < ROOM_AT_NIGHT_C) return [];
  const byDay = formatTemperature(ROOM_BY_DAY_C, units);
  const atNight = formatTemperature(ROOM_AT_NIGHT_C, units);
  return [
    `Keep rooms under ${byDay} by day and ${atNight} at night. If you can't, spend 2–3 hours a day somewhere cool.`,
    fanAdvice(tempC),
  ];
}

function fanAdvice(tempC: number): string {
  if (tempC >= FAN_HARMS_C) return "Don't use a fan: air this hot heats your body.";
  if (tempC >= HOT_AIR_C) return "A fan may not be enough. Wet your skin as well.";
  return "A fan helps at this temperature.";
}
