import type { ReactNode } from "react";
import { Card, CardTitle } from "@/components/ui/Card";
import { Sum } from "@/components/ui/Sum";
import { useDay } from "@/hooks/use-diary";
import { useToday } from "@/hooks/use-now";
import { useSettings } from "@/hooks/use-settings";
import { goalSteps } from "@/lib/hydration/goal-steps";
import { isGoalTheLimit } from "@/lib/hydration/progress";
import { formatVolume } from "@/lib/units";

export function GoalCard(): ReactNode {
  const profile = useSettings("profile");
  const day = useDay(useToday());
  const format = (ml: number): string => formatVolume(ml, profile.units);
  return (
    <Card testID="goal-steps">
      <CardTitle icon="target" tone="water" title="How it is worked out" />
      <Sum
        terms={goalSteps(profile, day).map(({ name, ml }) => ({ name, amount: ml }))}
        total={{
          name: isGoalTheLimit(day) ? "Today's limit" : "Today's goal",
          text: format(day.goalMl),
        }}
        format={format}
      />
    </Card>
  );
}
