import type { ReactNode } from "react";
import { Card, CardTitle } from "@/components/ui/Card";
import { Figures } from "@/components/ui/Figures";
import { useDay, useWeek } from "@/hooks/use-diary";
import { useToday } from "@/hooks/use-now";
import { useUnits } from "@/hooks/use-settings";
import { isGoalTheLimit } from "@/lib/hydration/progress";
import { weekStats } from "@/lib/hydration/week-stats";
import { formatVolume } from "@/lib/units";
import { WeekChart } from "./WeekChart";

export function WeekCard(): ReactNode {
  const units = useUnits();
  const week = useWeek();
  const stats = weekStats(week);
  const isLimited = isGoalTheLimit(useDay(useToday()));

  const average = {
    name: "Daily average",
    value: stats.averageMl === null ? "–" : formatVolume(stats.averageMl, units),
  };
  // A limit is no target, so it earns no streak.
  const counts = isLimited
    ? [
        { name: "Days within limit", value: String(stats.daysWithinLimit) },
        { name: "Days over", value: String(stats.daysOverLimit) },
      ]
    : [
        { name: "Days met", value: `${stats.daysMet} of ${week.length}` },
        { name: "Day streak", value: stats.streak },
      ];

  return (
    <Card>
      <CardTitle
        icon="bar-chart-2"
        tone="water"
        title="Last 7 days"
        detail={`Dashes mark the ${isLimited ? "limit" : "goal"}. Tap a day to edit.`}
      />
      <WeekChart week={week} />
      <Figures figures={[average, ...counts]} />
    </Card>
  );
}
