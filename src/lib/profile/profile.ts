import { z } from "zod/v3";
import type { Measure } from "../forms/measure-field";
import { VOLUME, WEIGHT } from "../units";

export const BODY_WEIGHT: Measure = { quantity: WEIGHT, min: 30, max: 250 };
export const FLUID_LIMIT: Measure = { quantity: VOLUME, min: 500, max: 5000 };

export const profileSchema = z.object({
  // Both are null until onboarding is finished.
  id: z.string().nullable(),
  createdAt: z.string().nullable(),
  weightKg: z.number().min(BODY_WEIGHT.min).max(BODY_WEIGHT.max).nullable(),
  ageBand: z.enum(["under18", "18-64", "65plus"]),
  activity: z.enum(["low", "moderate", "high"]),
  heatSensitive: z.boolean(),
  fluidLimitMl: z.number().min(FLUID_LIMIT.min).max(FLUID_LIMIT.max).nullable(),
  units: z.enum(["metric", "imperial"]),
  cupMl: z.number().positive().nullable(),
});

export type Profile = z.infer<typeof profileSchema>;

export const AGE_NAMES: Record<Profile["ageBand"], string> = {
  under18: "Under 18",
  "18-64": "18–64",
  "65plus": "65+",
};

export const ACTIVITY_NAMES: Record<Profile["activity"], string> = {
  low: "Low",
  moderate: "Moderate",
  high: "High",
};

export const UNITS_NAMES: Record<Profile["units"], string> = {
  metric: "Metric",
  imperial: "Imperial",
};

export function isOnboarded(profile: Profile): boolean {
  return profile.id !== null;
}
