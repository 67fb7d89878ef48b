import type { Coordinates, Place } from "./place";

/** Columns, largest place first, written by scripts/build-cities.ts. */
export type CityList = {
  names: string[];
  /** The search key of each name. */
  keys: string[];
  /** For the largest places, the keys of their other names, with a space on each side of each. */
  otherKeys: string[];
  /** In hundredths of a degree. */
  lats: number[];
  lons: number[];
  regionIndexes: number[];
  /** `keys` are those of the ways to name the region or its country, separated by spaces. */
  regions: { name: string; countryCode: string; keys: string }[];
};

export function cityList(): CityList {
  // Required here, not imported above, so that launch never waits for 25,000 places.
  return require("./data/cities.json");
}

export function cityCoordinates({ lats, lons }: CityList, index: number): Coordinates {
  return { lat: cell(lats, index) / 100, lon: cell(lons, index) / 100 };
}

export function cityRegion(list: CityList, index: number): CityList["regions"][number] {
  return cell(list.regions, cell(list.regionIndexes, index));
}

export function cityAt(list: CityList, index: number): Place {
  const { name: region, countryCode } = cityRegion(list, index);
  return {
    placeName: cell(list.names, index),
    region,
    countryCode,
    ...cityCoordinates(list, index),
  };
}

function cell<T>(column: T[], index: number): T {
  const value = column[index];
  if (value === undefined) throw new RangeError(`The city list has no row ${index}`);
  return value;
}
