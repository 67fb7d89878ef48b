import type { Day } from "../diary/day";
import { round, sum } from "../numbers";
import { HOUR, isWithin } from "../time/durations";
import type { Drink } from "./drink";

export type Intake = Pick<Day, "totalMl" | "goalMl" | "limitMl">;

// Beyond this, blood salt can fall dangerously.
export const MAX_ML_AN_HOUR = 1400;
// Stored in whole millilitres, eight 8 fl oz cups come to 3 ml more than a 64 fl oz limit.
const ROUNDING_SLACK_ML = 5;

export function isOverLimit({ totalMl, limitMl }: Intake): boolean {
  return limitMl !== null && totalMl > limitMl + ROUNDING_SLACK_ML;
}

/** True when a doctor's limit has taken the goal's place, so it is no target. */
export function isGoalTheLimit({ goalMl, limitMl }: Intake): boolean {
  return goalMl === limitMl;
}

export function isGoalMet(intake: Intake): boolean {
  return intake.totalMl >= intake.goalMl && !isOverLimit(intake);
}

/** Never rounds up to 100 while some is left. */
export function percentDrunk({ totalMl, goalMl }: Intake): number {
  const percent = round((totalMl / goalMl) * 100);
  return totalMl < goalMl ? Math.min(99, percent) : percent;
}

export function isDrinkingTooFast(drinks: Pick<Drink, "at" | "amountMl">[], now: number): boolean {
  const lastHour = drinks.filter((drink) => isWithin(HOUR, drink.at, now));
  return sum(lastHour.map((drink) => drink.amountMl)) > MAX_ML_AN_HOUR;
}
