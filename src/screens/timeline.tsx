import { useState, type ReactNode } from "react";
import { RefreshControl } from "react-native";
import { ReadingList } from "@/components/diary/ReadingList";
import { Screen } from "@/components/frame/Screen";
import { NoWeather } from "@/components/heat/NoWeather";
import { OfflineBanner } from "@/components/heat/OfflineBanner";
import { DayOutlook } from "@/components/timeline/DayOutlook";
import { Deferred } from "@/components/ui/Deferred";
import { Choice } from "@/components/ui/Choice";
import { List } from "@/components/ui/List";
import { WorkRow } from "@/components/work/WorkRow";
import { useReadings } from "@/hooks/use-diary";
import { useHeat } from "@/hooks/use-heat";
import { useNow, useToday } from "@/hooks/use-now";
import { useSetting } from "@/hooks/use-settings";
import { useManualRefresh } from "@/hooks/use-weather-refresh";
import { daytimePoints, type ForecastDay } from "@/lib/heat/hours";
import { personalPoints } from "@/lib/heat/risk-score";
import { isTyped } from "@/lib/weather/reading";

const DAYS: Record<ForecastDay, string> = { today: "Today", tomorrow: "Tomorrow" };

export function TimelineScreen(): ReactNode {
  const now = useNow();
  const heat = useHeat();
  const refresh = useManualRefresh();
  const personal = useSetting("profile", personalPoints);
  const [chosenDay, setChosenDay] = useState<ForecastDay>("today");

  const hasForecast = (day: ForecastDay): boolean => daytimePoints(heat.hours, now, day).length > 0;
  const day = hasForecast("tomorrow") ? chosenDay : "today";
  const typed = useReadings(useToday()).filter((reading) => day === "today" && isTyped(reading));

  return (
    <Screen title="Timeline" refreshControl={<RefreshControl {...refresh} />}>
      {hasForecast("tomorrow") ? (
        <Choice hideLabel label="Day" options={DAYS} value={day} onChange={setChosenDay} />
      ) : null}
      {hasForecast(day) ? <OfflineBanner readings={heat.readings} /> : null}
      <DayOutlook heat={heat} day={day} typed={typed} />
      <ReadingList title="Your readings" readings={typed} personalPoints={personal} />
      {hasForecast(day) ? null : <NoWeather hasPlace={heat.place !== null} />}
      <Deferred>
        <List>
          <WorkRow />
        </List>
      </Deferred>
    </Screen>
  );
}
