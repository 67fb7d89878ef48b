import { round } from "../numbers";
import { cityAt, cityCoordinates, cityList } from "./city-list";
import { distanceKm, KM_PER_DEGREE_LATITUDE, type Coordinates, type Place } from "./place";

const IN_TOWN_KM = 15;
const NEAR_TOWN_KM = 150;
const SAME_COUNTRY_KM = 500;

/** Names a position from the bundled list, and rounds it to about a kilometre for privacy. */
export function namePosition(position: Coordinates): Place {
  const town = nearestTown(position);
  const km = distanceKm(position, town);
  const place = { ...town, lat: round(position.lat, 2), lon: round(position.lon, 2) };

  if (km <= IN_TOWN_KM) return place;
  if (km <= NEAR_TOWN_KM) return { ...place, placeName: `Near ${town.placeName}` };
  return {
    ...place,
    placeName: `${round(km / 10) * 10} km from ${town.placeName}`,
    region: "",
    countryCode: km <= SAME_COUNTRY_KM ? town.countryCode : null,
  };
}

function nearestTown(position: Coordinates): Place {
  const list = cityList();
  let nearest = { row: 0, km: Infinity };
  list.lats.forEach((lat, row) => {
    // Latitude alone rules out most places, without trigonometry.
    if (Math.abs(lat / 100 - position.lat) * KM_PER_DEGREE_LATITUDE >= nearest.km) return;
    const km = distanceKm(position, cityCoordinates(list, row));
    if (km < nearest.km) nearest = { row, km };
  });
  return cityAt(list, nearest.row);
}
