import type { ReactNode } from "react";
import { CheckInList } from "@/components/diary/CheckInList";
import { DayFigures } from "@/components/diary/DayFigures";
import { ReadingList } from "@/components/diary/ReadingList";
import { Screen } from "@/components/frame/Screen";
import { AddDrinkButton } from "@/components/hydration/AddDrinkButton";
import { DrinkList } from "@/components/hydration/DrinkList";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useDay, useReadings } from "@/hooks/use-diary";
import { formatDate } from "@/lib/time/time-wording";
import { originAndPlace } from "@/lib/weather/reading-wording";
import type { ScreenProps } from "@/navigation/routes";

export function DayScreen({ route }: ScreenProps<"Day">): ReactNode {
  const { dateKey } = route.params;
  const day = useDay(dateKey);
  return (
    <Screen title={formatDate(dateKey)}>
      <Card testID="day-figures">
        <DayFigures day={day} />
        {day.maxTempOrigin ? (
          <Text
            variant="small"
            ink="neutral"
          >{`Temperature source: ${originAndPlace(day.maxTempOrigin, day.maxTempPlace)}`}</Text>
        ) : null}
        <AddDrinkButton label="Add a drink" dateKey={dateKey} />
      </Card>
      <CheckInList dateKey={dateKey} />
      <DrinkList title="Drinks" dateKey={dateKey} />
      <ReadingList
        title="Readings"
        readings={useReadings(dateKey)}
        personalPoints={day.personalPoints}
      />
    </Screen>
  );
}
