import type { Database } from "../db/database";
import { hoursOf } from "../db/forecast-hours";
import { latestTypedReadings, latestWeather } from "../db/readings";
import { scoreHours } from "../heat/hours";
import type { RiskProfile } from "../heat/risk-score";
import type { Coordinates } from "../places/place";
import type { StoredHeat } from "./current-readings";

/** All that is stored about the present heat at a place. */
export function storedHeat(
  db: Database,
  place: Coordinates | null,
  profile: RiskProfile,
): StoredHeat {
  const weather = place ? latestWeather(db, place) : undefined;
  return {
    weather,
    hours: weather ? scoreHours(hoursOf(db, weather.id), profile) : [],
    typed: latestTypedReadings(db),
  };
}
