import type { ReactNode } from "react";
import { Card, CardTitle } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useNow } from "@/hooks/use-now";
import { useUnits } from "@/hooks/use-settings";
import type { ScoredHour } from "@/lib/heat/hours";
import { warmNightLowC } from "@/lib/heat/warm-night";
import { formatTemperature } from "@/lib/units";

export function WarmNightCard({ hours }: { hours: ScoredHour[] }): ReactNode {
  const units = useUnits();
  const lowC = warmNightLowC(hours, useNow());
  if (lowC === null) return null;
  return (
    <Card>
      <CardTitle
        icon="moon"
        title="A hot night"
        detail={`No cooler than ${formatTemperature(lowC, units)} before dawn`}
      />
      <Text>
        Your body gets no break from the heat. Sleep in the coolest room, and check on anyone frail.
      </Text>
    </Card>
  );
}
