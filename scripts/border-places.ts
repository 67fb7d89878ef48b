import { maxBy } from "../src/lib/numbers";
import { distanceKm } from "../src/lib/places/distance";
import type { Coordinates } from "../src/lib/places/place";

type Town = Coordinates & { countryCode: string };

const CELL_DEGREES = 2;
const STEPS = [-CELL_DEGREES, 0, CELL_DEGREES];

/**
 * The nearest listed place decides the ambulance number. These are the small places to list as
 * well, so that no known place is nearest to one in another country.
 */
export function borderPlaces<Place extends Town>(listed: Place[], everyPlace: Place[]): Place[] {
  const cells = new Map<string, Place[]>();
  const index = (place: Place): void => {
    cells.set(cellOf(place), [...(cells.get(cellOf(place)) ?? []), place]);
  };
  const isMisplaced = (place: Place): boolean => {
    const around = cellsAround(place).flatMap((cell) => cells.get(cell) ?? []);
    const nearest = maxBy(around, (other) => -distanceKm(place, other));
    return nearest?.countryCode !== place.countryCode && !around.includes(place);
  };

  listed.forEach(index);
  const added: Place[] = [];
  let countBefore;
  // Adding one place can misplace its neighbour across the border, so go round until none is added.
  do {
    countBefore = added.length;
    for (const place of everyPlace) {
      if (!isMisplaced(place)) continue;
      index(place);
      added.push(place);
    }
  } while (added.length > countBefore);
  return added;
}

function cellOf({ lat, lon }: Coordinates): string {
  return `${Math.floor(lat / CELL_DEGREES)} ${Math.floor(lon / CELL_DEGREES)}`;
}

function cellsAround({ lat, lon }: Coordinates): string[] {
  return STEPS.flatMap((north) =>
    STEPS.map((east) => cellOf({ lat: lat + north, lon: lon + east })),
  );
}
