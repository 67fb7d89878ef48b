import type { ReactNode } from "react";
import { List } from "@/components/ui/List";
import { Row } from "@/components/ui/Row";
import { useWeek } from "@/hooks/use-diary";
import { useToday } from "@/hooks/use-now";
import { useUnits } from "@/hooks/use-settings";
import { hasData, type Day } from "@/lib/diary/day";
import { formatScore } from "@/lib/heat/risk-label";
import { intakePhrase } from "@/lib/hydration/water-wording";
import type { DateKey } from "@/lib/time/local-time";
import { dayName } from "@/lib/time/time-wording";
import { formatTemperature, type Units } from "@/lib/units";

type Props = { chosen: DateKey[]; onToggle: (dateKey: DateKey) => void };

export function ExportDayList({ chosen, onToggle }: Props): ReactNode {
  const today = useToday();
  const units = useUnits();
  return (
    <List title="Days">
      {useWeek().map((day) => (
        <Row
          key={day.dateKey}
          title={dayName(day.dateKey, today)}
          detail={summary(day, units)}
          checked={chosen.includes(day.dateKey)}
          onPress={() => onToggle(day.dateKey)}
        />
      ))}
    </List>
  );
}

function summary(day: Day, units: Units): string {
  if (!hasData(day)) return "No data";
  return [
    day.maxTempC !== null && formatTemperature(day.maxTempC, units),
    day.maxRisk !== null && formatScore(day.maxRisk),
    intakePhrase(day, units),
    day.checkInCount > 0 && "How you felt",
  ]
    .filter(Boolean)
    .join(" · ");
}
