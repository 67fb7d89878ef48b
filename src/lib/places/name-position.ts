import { round } from "../numbers";
import { cityAt, cityCoordinates, cityList, cityRegion } from "./city-list";
import { distanceKm, KM_PER_DEGREE_LATITUDE } from "./distance";
import type { Coordinates, Fix, Place } from "./place";

const IN_TOWN_KM = 15;
const NEAR_TOWN_KM = 150;
const SAME_COUNTRY_KM = 500;
// The list has towns, not borders, so a foreign town nearly as close leaves the country in doubt.
const BORDER_DOUBT = { times: 2, plusKm: 2 };

/** Names a position from the bundled list, and rounds it to about a kilometre for privacy. */
export function namePosition(position: Coordinates): Fix {
  const { town, km } = nearestTown(position, null);
  const abroad = nearestTown(position, town.countryCode);
  const isCountryKnown = km <= SAME_COUNTRY_KM;
  const isNearBorder = abroad.km <= km * BORDER_DOUBT.times + BORDER_DOUBT.plusKm;
  return {
    placeName: nameFromAfar(town.placeName, km),
    region: km <= NEAR_TOWN_KM ? town.region : "",
    countryCode: isCountryKnown ? town.countryCode : null,
    neighbourCode: isCountryKnown && isNearBorder ? abroad.town.countryCode : null,
    lat: round(position.lat, 2),
    lon: round(position.lon, 2),
  };
}

function nameFromAfar(townName: string, km: number): string {
  if (km <= IN_TOWN_KM) return townName;
  return km <= NEAR_TOWN_KM ? `Near ${townName}` : `${round(km / 10) * 10} km from ${townName}`;
}

function nearestTown(
  position: Coordinates,
  outsideCountry: string | null,
): { town: Place; km: number } {
  const list = cityList();
  let nearest = { row: 0, km: Infinity };
  list.lats.forEach((lat, row) => {
    // Latitude alone rules out most places, without trigonometry.
    if (Math.abs(lat / 100 - position.lat) * KM_PER_DEGREE_LATITUDE >= nearest.km) return;
    const km = distanceKm(position, cityCoordinates(list, row));
    if (km < nearest.km && cityRegion(list, row).countryCode !== outsideCountry)
      nearest = { row, km };
  });
  return { town: cityAt(list, nearest.row), km: nearest.km };
}
