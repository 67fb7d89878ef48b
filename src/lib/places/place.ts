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

/** A GPS position, named. Close to a border, the phone may be in the neighbouring country. */
export const fixSchema = placeSchema.extend({ neighbourCode: z.string().nullable() });

export type Fix = z.infer<typeof fixSchema>;

const COUNTRY_NAMES: Record<string, string> = countryNames;

export function countryName(countryCode: string | null): string | undefined {
  return countryCode ? COUNTRY_NAMES[countryCode] : undefined;
}

export function regionAndCountry(place: Pick<Place, "region" | "countryCode">): string {
  return [place.region, countryName(place.countryCode)].filter(Boolean).join(", ");
}

export function isSamePlace(a: Coordinates, b: Coordinates | null): boolean {
  return a.lat === b?.lat && a.lon === b.lon;
}
