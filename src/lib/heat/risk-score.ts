import { clamp, round } from "../numbers";
import type { Profile } from "../profile/profile";
import { heatIndexC } from "./heat-index";

/** A null UV index is unknown, and adds nothing. */
export type Conditions = { tempC: number; humidityPct: number; uvIndex: number | null };

export type RiskProfile = Pick<Profile, "ageBand" | "activity" | "heatSensitive">;
export type PersonalFactor = "age" | "heatSensitive" | "activity";

export const MAX_SCORE = 100;
export const MAX_HEAT_POINTS = 80;
export const MAX_UV_POINTS = 10;
export const POINTS_PER_FACTOR = 5;
const COMFORTABLE_C = 24;
const POINTS_PER_DEGREE = 5;

export function riskScore(conditions: Conditions, profile: RiskProfile): number {
  return scoreWith(conditions, personalPoints(profile));
}

/** The score with given personal points, such as those that a past day was scored with. */
export function scoreWith({ tempC, humidityPct, uvIndex }: Conditions, personal: number): number {
  const weather = heatPoints(heatIndexC(tempC, humidityPct)) + uvPoints(uvIndex);
  return Math.min(MAX_SCORE, round(weather) + personal);
}

export function heatPoints(degreesC: number): number {
  return clamp((degreesC - COMFORTABLE_C) * POINTS_PER_DEGREE, { min: 0, max: MAX_HEAT_POINTS });
}

export function uvPoints(uvIndex: number | null): number {
  return clamp(uvIndex ?? 0, { min: 0, max: MAX_UV_POINTS });
}

export function personalFactors(profile: RiskProfile): PersonalFactor[] {
  const factors: PersonalFactor[] = [];
  if (profile.ageBand !== "18-64") factors.push("age");
  if (profile.heatSensitive) factors.push("heatSensitive");
  if (profile.activity === "high") factors.push("activity");
  return factors;
}

export function personalPoints(profile: RiskProfile): number {
  return personalFactors(profile).length * POINTS_PER_FACTOR;
}
