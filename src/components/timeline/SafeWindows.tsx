import type { ReactNode } from "react";
import { riskTone } from "@/components/heat/risk-tone";
import { List } from "@/components/ui/List";
import { Row } from "@/components/ui/Row";
import { useNow } from "@/hooks/use-now";
import { endOf, formatRun, worstHour, type ScoredHour } from "@/lib/heat/hours";
import { formatScore, riskLabel } from "@/lib/heat/risk-label";
import {
  lowestRiskHour,
  safeWindows,
  shelterAdvice,
  windowAdvice,
  withoutOverruledHour,
} from "@/lib/heat/safe-windows";
import type { CurrentReading } from "@/lib/weather/current-readings";

export function SafeWindows({
  points,
  readings,
}: {
  points: ScoredHour[];
  readings: CurrentReading[];
}): ReactNode {
  const now = useNow();
  const trusted = withoutOverruledHour(points, readings, now);
  const windows = safeWindows(trusted);
  const lowest = lowestRiskHour(trusted);

  return (
    <List title="Safe windows" testID="safe-windows">
      {windows.map((window) => {
        const { score } = worstHour(window);
        const title = formatRun(window);
        return endOf(window).at <= now ? (
          <Row key={title} icon="clock" tone="neutral" ink="neutral" title={title} value="Over" />
        ) : (
          <Row
            key={title}
            icon="clock"
            tone={riskTone(score)}
            title={title}
            value={riskLabel(score)}
            detail={windowAdvice(window)}
          />
        );
      })}
      {windows.length === 0 && lowest ? (
        <Row
          icon="home"
          tone={riskTone(lowest.score)}
          title="No safe window"
          detail={`${shelterAdvice(readings)} The lowest risk is at ${lowest.time}: ${formatScore(lowest.score)}.`}
        />
      ) : null}
    </List>
  );
}
