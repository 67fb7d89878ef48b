import type { QueryKey } from "@tanstack/react-query";
import type { Coordinates } from "./places/place";
import type { DateKey } from "./time/local-time";

/** A kind of record. A change refreshes every query whose key starts with its topic. */
export type Topic = "heat" | "drinks" | "checkIns";

export const queryKeys = {
  topic: (topic: Topic): QueryKey => [topic],
  days: ["days"],
  storedHeat: (place: Coordinates | null, personalPoints: number): QueryKey => [
    "heat",
    "stored",
    place?.lat,
    place?.lon,
    personalPoints,
  ],
  readingsOn: (dateKey: DateKey): QueryKey => ["heat", "on", dateKey],
  drinksOn: (dateKey: DateKey): QueryKey => ["drinks", "on", dateKey],
  drinksSince: (since: number): QueryKey => ["drinks", "since", since],
  checkIns: ["checkIns"],
  refresh: (place: Coordinates | null, today: DateKey): QueryKey => [
    "refresh",
    place?.lat,
    place?.lon,
    today,
  ],
  notificationAccess: ["notificationAccess"],
  position: ["position"],
};
