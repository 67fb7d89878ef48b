import { memo, type ReactNode } from "react";
import { Card, CardTitle } from "@/components/ui/Card";
import { Sum } from "@/components/ui/Sum";
import { useSettings } from "@/hooks/use-settings";
import type { Day } from "@/lib/diary/day";
import { goalSteps } from "@/lib/hydration/goal-steps";
import { isGoalTheLimit } from "@/lib/hydration/progress";
import { formatVolume } from "@/lib/units";

export const GoalCard = memo(function GoalCard({ day }: { day: Day }): ReactNode {
  const profile = useSettings("profile");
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
});
