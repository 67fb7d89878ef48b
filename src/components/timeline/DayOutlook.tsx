import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Deferred } from "@/components/ui/Deferred";
import { Notice } from "@/components/ui/Notice";
import type { Heat } from "@/hooks/use-heat";
import { useNow } from "@/hooks/use-now";
import { useSettings } from "@/hooks/use-settings";
import {
  daytimePoints,
  foreignClock,
  isDaytime,
  placeNow,
  type ForecastDay,
} from "@/lib/heat/hours";
import { findPeak } from "@/lib/heat/peak";
import { riskScore } from "@/lib/heat/risk-score";
import type { Reading } from "@/lib/weather/reading";
import { PeakSummary } from "./PeakSummary";
import { RiskGraph } from "./RiskGraph";
import { SafeWindows } from "./SafeWindows";

type Props = { heat: Heat; day: ForecastDay; typed: Reading[] };

/** The graph, the peak and the safe windows. With no forecast, the graph holds typed readings alone. */
export function DayOutlook({ heat, day, typed }: Props): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const profile = useSettings("profile");
  const points = daytimePoints(heat.hours, now, day);
  const marks = typed
    .map((reading) => ({
      id: reading.id,
      ...placeNow(points, reading.at),
      score: riskScore(reading, profile),
    }))
    .filter((mark) => mark.dateKey === placeNow(points, now).dateKey && isDaytime(mark.time));
  const hasForecast = points.length > 0;
  if (!hasForecast && marks.length === 0) return null;

  const peak = findPeak(points);
  const clock = hasForecast && foreignClock(heat.hours, now);
  const openPeak = (): void => navigation.navigate("Peak", { day });
  return (
    <>
      {clock ? (
        <Notice
          icon="globe"
          text={`Times are local to ${heat.place?.placeName} (${clock}), not your phone's.`}
        />
      ) : null}
      <RiskGraph
        key={day}
        detail={hasForecast ? `Forecast · ${heat.place?.placeName}` : "From your readings"}
        points={points}
        typed={marks}
        isToday={day === "today"}
        peak={peak}
        onPeakPress={openPeak}
      />
      <Deferred>
        {hasForecast ? <PeakSummary peak={peak} day={day} onPress={openPeak} /> : null}
        <SafeWindows points={points} readings={heat.readings} />
      </Deferred>
    </>
  );
}
