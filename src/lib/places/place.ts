import { z } from "zod/v3";
import countryNames from "./data/country-names.json";

export type Coordinates = { lat: number; lon: number };

export const placeSchema = z.object({
  placeName: z.string(),
  region: z.string(),
  /** Null when the nearest town is too far off to tell. */
  countryCode: z.string().nullable(),
  lat: z.number(),
  lon: z.number(),
});

export type Place = z.infer<typeof placeSchema>;

const COUNTRY_NAMES: Record<string, string> = countryNames;
const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;
export const KM_PER_DEGREE_LATITUDE = EARTH_RADIUS_KM * RADIANS;

export function countryName(countryCode: string | null): string | undefined {
  return countryCode ? COUNTRY_NAMES[countryCode] : undefined;
}

export function regionAndCountry(place: Pick<Place, "region" | "countryCode">): string {
  return [place.region, countryName(place.countryCode)].filter(Boolean).join(", ");
}

export function isSamePlace(a: Coordinates, b: Coordinates | null): boolean {
  return a.lat === b?.lat && a.lon === b.lon;
}

/** The haversine formula. */
export function distanceKm(a: Coordinates, b: Coordinates): number {
  const northSouth = Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2;
  const eastWest = Math.sin(((b.lon - a.lon) * RADIANS) / 2) ** 2;
  const haversine = northSouth + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * eastWest;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}
