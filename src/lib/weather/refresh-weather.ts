import { insertHours } from "../db/forecast-hours";
import { insertReading, latestWeather } from "../db/readings";
import { changeDiary } from "../diary/change-diary";
import { updateFix } from "../places/locate";
import { activePlace } from "../places/location-setting";
import { isSamePlace, type Place } from "../places/place";
import { watchForWipe } from "../privacy/watch-for-wipe";
import type { Runtime } from "../runtime";
import { isWithin, MINUTE } from "../time/durations";
import { stampOf } from "../time/local-time";
import { fetchForecast, type CheckedForecast } from "./fetch-forecast";

const CACHE_FOR = 15 * MINUTE;

export type RefreshOutcome = "current" | "unreachable" | "skipped";

type RefreshOptions = {
  /** Ask the source however young the cache is. */
  force?: boolean;
  /** A background task may get no position, so it uses the saved one. */
  useSavedPlace?: boolean;
};

export async function refreshWeather(
  app: Runtime,
  options: RefreshOptions = {},
): Promise<RefreshOutcome> {
  const { location } = app.settings;
  const wasWiped = watchForWipe(app);
  if (location.getState().mode === "gps" && !options.useSavedPlace) await updateFix(app);

  const place = activePlace(location.getState());
  if (!place || wasWiped()) return "skipped";
  const isNeeded = (): boolean => options.force || !isCached(app, place);
  if (!isNeeded()) return "current";

  const forecast = await fetchForecast(app.weather, place).catch(() => null);
  if (wasWiped() || !isSamePlace(place, activePlace(location.getState()))) return "skipped";
  if (!forecast) return "unreachable";

  // Another refresh may have brought the same weather meanwhile.
  if (isNeeded()) saveForecast(app, place, forecast);
  return "current";
}

function isCached(app: Runtime, place: Place): boolean {
  const now = stampOf(app.now());
  const latest = latestWeather(app.db, place);
  // A reply from just before midnight may hold none of the new day's hours.
  return latest?.dateKey === now.dateKey && isWithin(CACHE_FOR, latest.at, now.at);
}

function saveForecast(
  app: Runtime,
  { placeName, lat, lon }: Place,
  forecast: CheckedForecast,
): void {
  const stamp = stampOf(app.now());
  changeDiary(app, "heat", [stamp.dateKey], () => {
    const id = insertReading(app.db, {
      ...forecast.current,
      ...stamp,
      origin: "weather",
      placeName,
      lat,
      lon,
    });
    insertHours(app.db, id, forecast.hours);
  });
}
