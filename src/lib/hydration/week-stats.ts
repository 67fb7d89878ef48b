import { mean, round } from "../numbers";
import { isGoalMet, isOverLimit, type Intake } from "./progress";

type WeekStats = {
  /** Over the days with drinks: a day without any is unknown, not zero. */
  averageMl: number | null;
  daysMet: number;
  daysWithinLimit: number;
  daysOverLimit: number;
  streak: string;
};

/** `week` runs from the oldest day kept to today. */
export function weekStats(week: Intake[]): WeekStats {
  const logged = week.filter((day) => day.totalMl > 0);
  return {
    averageMl: logged.length > 0 ? round(mean(logged.map((day) => day.totalMl))) : null,
    daysMet: week.filter(isGoalMet).length,
    daysWithinLimit: logged.filter((day) => day.limitMl !== null && !isOverLimit(day)).length,
    daysOverLimit: week.filter(isOverLimit).length,
    streak: streak(week),
  };
}

function streak(week: Intake[]): string {
  const today = week.at(-1);
  const isTodayOpen = today !== undefined && today.totalMl < today.goalMl;
  const decided = isTodayOpen ? week.slice(0, -1) : week;
  const lastMiss = decided.map(isGoalMet).lastIndexOf(false);
  const length = decided.length - 1 - lastMiss;
  // With no miss on record, it may have begun before the oldest day kept.
  return lastMiss === -1 ? `${length}+` : String(length);
}
