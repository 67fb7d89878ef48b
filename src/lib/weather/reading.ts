import type { Conditions } from "../heat/risk-score";
import type { Stamp } from "../time/local-time";

export type TypedOrigin = "outdoor" | "indoor";

/** Where a figure came from: the source's current weather, its forecast, or the user's typing. */
export type Origin = "weather" | "forecast" | TypedOrigin;

export function isTyped({ origin }: { origin: Origin }): boolean {
  return origin === "outdoor" || origin === "indoor";
}

export function whereOf(origin: Origin): TypedOrigin {
  return origin === "indoor" ? "indoor" : "outdoor";
}

export type Reading = Stamp &
  Conditions & {
    id: number;
    origin: "weather" | TypedOrigin;
    feelsLikeC: number;
    placeName: string | null;
  };
