import type { ReactNode } from "react";
import { riskTone } from "@/components/heat/risk-tone";
import { List } from "@/components/ui/List";
import { Row } from "@/components/ui/Row";
import { useNow } from "@/hooks/use-now";
import { useUnits } from "@/hooks/use-settings";
import { formatConditions } from "@/lib/heat/heat-wording";
import { formatScore } from "@/lib/heat/risk-label";
import type { CurrentReading } from "@/lib/weather/current-readings";
import { readingCaption } from "@/lib/weather/reading-wording";

export function OtherReadings({ readings }: { readings: CurrentReading[] }): ReactNode {
  const now = useNow();
  const units = useUnits();
  return (
    <List testID="today-other-readings">
      {readings.map((reading) => (
        <Row
          key={reading.origin}
          icon="thermometer"
          tone={reading.isFresh ? riskTone(reading.score) : "neutral"}
          ink={reading.isFresh ? "main" : "neutral"}
          title={formatScore(reading.score)}
          detail={`${readingCaption(reading, now)}\n${formatConditions(reading, units)}`}
        />
      ))}
    </List>
  );
}
