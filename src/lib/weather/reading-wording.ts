import { HOUR, isWithin } from "../time/durations";
import { formatAge, formatMoment } from "../time/time-wording";
import type { CurrentReading } from "./current-readings";
import type { Origin, TypedOrigin } from "./reading";

export const WHERE_NAMES: Record<TypedOrigin, string> = { outdoor: "Outdoors", indoor: "Indoors" };

const ORIGIN_NAMES: Record<Origin, string> = {
  weather: "Weather",
  forecast: "Forecast",
  outdoor: "Typed outdoors",
  indoor: "Typed indoors",
};

/** Says whose figure this is and how old. */
export function readingCaption(
  { origin, at }: Pick<CurrentReading, "origin" | "at">,
  now: number,
): string {
  switch (origin) {
    case "weather":
      return `Weather updated ${formatAge(at, now)}`;
    case "forecast":
      return isWithin(HOUR, at, now)
        ? "Forecast for this hour"
        : `Forecast for ${formatMoment(at, now)}`;
    case "outdoor":
      return `Your outdoor reading, ${formatMoment(at, now)}`;
    case "indoor":
      return `Your indoor reading, ${formatMoment(at, now)}`;
  }
}

export function originAndPlace(origin: Origin, placeName: string | null): string {
  return placeName ? `${ORIGIN_NAMES[origin]}, ${placeName}` : ORIGIN_NAMES[origin];
}
