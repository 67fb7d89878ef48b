import type { ReactNode } from "react";
import { Card, CardTitle } from "@/components/ui/Card";
import { Points } from "@/components/ui/Points";
import { useUnits } from "@/hooks/use-settings";
import { indoorCautions, outdoorCautions } from "@/lib/heat/advice";
import type { CurrentReading } from "@/lib/weather/current-readings";

export function CautionsCard({ readings }: { readings: CurrentReading[] }): ReactNode {
  const units = useUnits();
  const cautions = readings
    .filter((reading) => reading.isFresh)
    .flatMap((reading) =>
      reading.origin === "indoor" ? indoorCautions(reading.tempC, units) : outdoorCautions(reading),
    );
  if (cautions.length === 0) return null;

  return (
    <Card>
      <CardTitle icon="shield" title="Take care" />
      <Points points={[...new Set(cautions)]} />
    </Card>
  );
}
