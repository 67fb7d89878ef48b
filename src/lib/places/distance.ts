import type { Coordinates } from "./place";

const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;
export const KM_PER_DEGREE_LATITUDE = EARTH_RADIUS_KM * RADIANS;

/** The haversine formula. */
export function distanceKm(a: Coordinates, b: Coordinates): number {
  const northSouth = Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2;
  const eastWest = Math.sin(((b.lon - a.lon) * RADIANS) / 2) ** 2;
  const haversine = northSouth + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * eastWest;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}
