import { round } from "../numbers";
import type { Profile } from "../profile/profile";

type GoalProfile = Pick<Profile, "weightKg" | "activity" | "fluidLimitMl">;

export const MAX_GOAL_ML = 5000;
const ML_PER_KG = 35;
const UNKNOWN_WEIGHT_ML = 2000;
const HIGH_ACTIVITY_ML = 500;
const STEP_ML = 50;
const HEAT_COUNTS_ABOVE = 25;
const MAX_HEAT_SHARE = 0.5;

type GoalParts = { baseMl: number; heatMl: number; activityMl: number; roundedMl: number };

/** The formula's parts and their rounded sum, before any cap. A null risk is no weather. */
export function goalParts(profile: GoalProfile, maxRisk: number | null): GoalParts {
  const baseMl = profile.weightKg ? profile.weightKg * ML_PER_KG : UNKNOWN_WEIGHT_ML;
  const heat = Math.max(0, (maxRisk ?? 0) - HEAT_COUNTS_ABOVE) / (100 - HEAT_COUNTS_ABOVE);
  const heatMl = baseMl * MAX_HEAT_SHARE * heat;
  const activityMl = profile.activity === "high" ? HIGH_ACTIVITY_ML : 0;
  const roundedMl = round((baseMl + heatMl + activityMl) / STEP_ML) * STEP_ML;
  return { baseMl, heatMl, activityMl, roundedMl };
}

export function waterGoalMl(profile: GoalProfile, maxRisk: number | null): number {
  return capped(goalParts(profile, maxRisk).roundedMl, profile);
}

/** What has been drunk can stop the goal from falling, but never raises it. */
export function revisedGoalMl(
  profile: GoalProfile,
  maxRisk: number | null,
  soFar: { goalMl: number; totalMl: number },
): number {
  const heldMl = Math.min(soFar.goalMl, soFar.totalMl);
  return capped(Math.max(waterGoalMl(profile, maxRisk), heldMl), profile);
}

function capped(goalMl: number, { fluidLimitMl }: GoalProfile): number {
  return Math.min(goalMl, fluidLimitMl ?? MAX_GOAL_ML);
}
