import { memo, type ReactNode } from "react";
import { Card, CardTitle } from "@/components/ui/Card";
import { Figures } from "@/components/ui/Figures";
import { useUnits } from "@/hooks/use-settings";
import type { Day } from "@/lib/diary/day";
import { weekStats } from "@/lib/hydration/week-stats";
import { formatVolume } from "@/lib/units";
import { WeekChart } from "./WeekChart";

type Props = { week: Day[]; isLimited: boolean };

export const WeekCard = memo(function WeekCard({ week, isLimited }: Props): ReactNode {
  const units = useUnits();
  const stats = weekStats(week);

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
});
