import type { ReactNode } from "react";
import { useWeek } from "@/hooks/use-diary";
import { isGoalTheLimit } from "@/lib/hydration/progress";
import { GoalCard } from "./GoalCard";
import { WeekCard } from "./WeekCard";

export function WeekAndGoal(): ReactNode {
  const week = useWeek();
  const today = week.at(-1);
  return today ? (
    <>
      <WeekCard week={week} isLimited={isGoalTheLimit(today)} />
      <GoalCard day={today} />
    </>
  ) : null;
}
