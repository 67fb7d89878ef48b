import type { Day } from "../diary/day";
import { formatScore } from "../heat/risk-label";
import { round } from "../numbers";
import type { Profile } from "../profile/profile";
import { formatVolume, formatWeight } from "../units";
import { goalParts, MAX_GOAL_ML, waterGoalMl } from "./water-goal";

type GoalStep = { name: string; ml: number };

/** How a day's goal was worked out, in steps that add up to it. */
export function goalSteps(profile: Profile, day: Day): GoalStep[] {
  const { weightKg, units } = profile;
  const parts = goalParts(profile, day.maxRisk);
  const baseMl = round(parts.baseMl);
  const heatMl = round(parts.heatMl);
  const cappedMl = Math.min(parts.roundedMl, MAX_GOAL_ML);
  const limitedMl = waterGoalMl(profile, day.maxRisk);

  const weight = weightKg
    ? `Weight, ${formatWeight(weightKg, units)}`
    : "Typical adult, no weight set";
  const heat =
    day.maxRisk === null ? "Heat, no reading yet" : `Heat, up to ${formatScore(day.maxRisk)}`;
  const adjustments: GoalStep[] = [
    { name: "High activity", ml: parts.activityMl },
    { name: "Rounding", ml: parts.roundedMl - baseMl - heatMl - parts.activityMl },
    { name: `Capped at ${formatVolume(MAX_GOAL_ML, units)}`, ml: cappedMl - parts.roundedMl },
    { name: "Your doctor's limit", ml: limitedMl - cappedMl },
    { name: "Kept from earlier today", ml: day.goalMl - limitedMl },
  ];
  return [
    { name: weight, ml: baseMl },
    { name: heat, ml: heatMl },
    ...adjustments.filter((step) => step.ml !== 0),
  ];
}
