import type { ReactNode } from "react";
import { riskTone } from "@/components/heat/risk-tone";
import { List } from "@/components/ui/List";
import { RemoveButton } from "@/components/ui/RemoveButton";
import { Row } from "@/components/ui/Row";
import { useAction } from "@/hooks/use-action";
import { useUnits } from "@/hooks/use-settings";
import { formatConditions } from "@/lib/heat/heat-wording";
import { formatScore } from "@/lib/heat/risk-label";
import { scoreWith } from "@/lib/heat/risk-score";
import { removeReading } from "@/lib/weather/edit-readings";
import type { Reading } from "@/lib/weather/reading";
import { originAndPlace } from "@/lib/weather/reading-wording";

const SHOWN_AT_FIRST = 6;

type Props = { title: string; readings: Reading[]; personalPoints: number };

export function ReadingList({ title, readings, personalPoints }: Props): ReactNode {
  const units = useUnits();
  const remove = useAction(removeReading, "Couldn't remove that reading");
  return (
    <List title={title} showFirst={SHOWN_AT_FIRST} testID="reading-list">
      {readings.map((reading) => {
        const score = scoreWith(reading, personalPoints);
        return (
          <Row
            key={reading.id}
            title={formatScore(score)}
            ink={riskTone(score)}
            value={reading.time}
            detail={`${originAndPlace(reading.origin, reading.placeName)}\n${formatConditions(reading, units)}`}
            accessory={
              <RemoveButton
                what={`the ${reading.time} reading`}
                consequence="That day's highest figures will be worked out without it."
                onRemove={() => remove.mutate(reading)}
              />
            }
          />
        );
      })}
    </List>
  );
}
