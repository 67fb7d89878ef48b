import type { CurrentReading } from "../weather/current-readings";
import { isTyped, type TypedOrigin } from "../weather/reading";
import { adjustedShadeF } from "./work-rest";

/**
 * The fresh reading to plan work from, indoors or out: the newest. One exception: a cooler weather
 * update doesn't replace a thermometer on site, or it would undo a hot roof within minutes.
 */
export function workReading(
  readings: CurrentReading[],
  where: TypedOrigin,
): CurrentReading | undefined {
  const fresh = readings.filter((reading) => reading.isFresh);
  const typed = fresh.find(({ origin }) => origin === where);
  if (where === "indoor") return typed;

  const weather = fresh.find((reading) => !isTyped(reading));
  if (!typed || !weather) return typed ?? weather;
  const isNewerAndHotter = weather.at > typed.at && adjustedShadeF(weather) > adjustedShadeF(typed);
  return isNewerAndHotter ? weather : typed;
}
