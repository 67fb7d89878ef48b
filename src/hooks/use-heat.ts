import type { ScoredHour } from "@/lib/heat/hours";
import { personalPoints } from "@/lib/heat/risk-score";
import { activePlace } from "@/lib/places/location-setting";
import type { Place } from "@/lib/places/place";
import { queryKeys } from "@/lib/query-keys";
import { currentReadings, type CurrentReading } from "@/lib/weather/current-readings";
import { storedHeat } from "@/lib/weather/stored-heat";
import { useNow } from "./use-now";
import { useSetting, useSettings } from "./use-settings";
import { useStored } from "./use-stored";

export type Heat = {
  place: Place | null;
  hours: ScoredHour[];
  /** The first leads. */
  readings: CurrentReading[];
};

export function useHeat(): Heat {
  const profile = useSettings("profile");
  const place = useSetting("location", activePlace);
  const stored = useStored(queryKeys.storedHeat(place, personalPoints(profile)), (db) =>
    storedHeat(db, place, profile),
  );
  return { place, hours: stored.hours, readings: currentReadings(stored, profile, useNow()) };
}
