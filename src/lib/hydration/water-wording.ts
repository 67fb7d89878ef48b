import { formatVolume, shownValue, VOLUME, type Units } from "../units";
import { isGoalMet, isGoalTheLimit, isOverLimit, type Intake } from "./progress";

export function goalPhrase(intake: Intake, units: Units): string {
  return `${formatVolume(intake.goalMl, units)} ${isGoalTheLimit(intake) ? "limit" : "goal"}`;
}

/** What is left of the goal, of the limit, or of both when the limit is the larger. */
export function remainingPhrase(intake: Intake, units: Units): string {
  const { totalMl, goalMl, limitMl } = intake;
  const ofGoal = totalMl >= goalMl ? "Goal met" : `${formatVolume(goalMl - totalMl, units)} to go`;
  if (limitMl === null) return ofGoal;
  if (isOverLimit(intake)) return `${formatVolume(totalMl - limitMl, units)} over your limit`;
  if (totalMl >= limitMl) return "Limit reached";

  const ofLimit = `${formatVolume(limitMl - totalMl, units)} left of your limit`;
  return isGoalTheLimit(intake) ? ofLimit : `${ofGoal} · ${ofLimit}`;
}

/** "1250 of 2450 ml goal". A day without drinks is never called 0 ml. */
export function intakePhrase(intake: Intake, units: Units): string {
  if (intake.totalMl === 0) return "No drinks logged";
  // Over a limit, it is the limit that matters, even where the goal was lower.
  const goalMl = (isOverLimit(intake) && intake.limitMl) || intake.goalMl;
  return `${shownValue(VOLUME, intake.totalMl, units)} of ${goalPhrase({ ...intake, goalMl }, units)}`;
}

export function intakeVerdict(intake: Intake): string | null {
  if (intake.totalMl === 0) return null;
  if (isOverLimit(intake)) return "Over limit";
  if (isGoalTheLimit(intake)) return "Within limit";
  return isGoalMet(intake) ? "Goal met" : null;
}
