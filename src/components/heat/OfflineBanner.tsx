import type { ReactNode } from "react";
import { Notice } from "@/components/ui/Notice";
import { useNow } from "@/hooks/use-now";
import { useIsOffline } from "@/hooks/use-weather-refresh";
import { formatMoment } from "@/lib/time/time-wording";
import type { CurrentReading } from "@/lib/weather/current-readings";

export function OfflineBanner({ readings }: { readings: CurrentReading[] }): ReactNode {
  const now = useNow();
  const cached = readings.find((reading) => reading.origin === "weather");
  if (!useIsOffline() || !cached) return null;
  return (
    <Notice icon="wifi-off" text={`Offline – showing data from ${formatMoment(cached.at, now)}`} />
  );
}
