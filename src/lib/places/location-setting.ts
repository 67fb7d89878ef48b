import { z } from "zod/v3";
import { isWithin } from "../time/durations";
import { fixSchema, placeSchema, type Fix, type Place } from "./place";

export const locationSchema = z.object({
  mode: z.enum(["gps", "manual"]),
  city: placeSchema.nullable(),
  /** Where GPS last placed the phone, and when. */
  fix: fixSchema.nullable(),
  fixedAt: z.number(),
  /** The fix that the weather is for. It lags behind short trips. */
  area: placeSchema.nullable(),
  /** The last attempt: "lost" got no position, "off" was refused or location is switched off. */
  gps: z.enum(["found", "lost", "off"]),
});

export type LocationSetting = z.infer<typeof locationSchema>;

/** The place whose weather is shown. */
export function activePlace({ mode, city, area, gps }: LocationSetting): Place | null {
  return mode === "gps" && gps !== "off" ? (area ?? city) : city;
}

/** The place's name, and why, when it may not be where the phone is. */
export function placeLine(location: LocationSetting): string {
  const name = activePlace(location)?.placeName;
  if (!name) return "No location set";
  if (location.mode === "manual" || location.gps === "found") return name;
  return `${name} · ${location.gps === "off" ? "location is off" : "no GPS signal"}`;
}

export function recentFix(
  { fix, fixedAt }: LocationSetting,
  maxAge: number,
  now: number,
): Fix | null {
  return isWithin(maxAge, fixedAt, now) ? fix : null;
}
