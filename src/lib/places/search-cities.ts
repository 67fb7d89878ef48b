import { cityAt, cityList, cityRegion, type CityList } from "./city-list";
import type { Place } from "./place";
import { searchKey } from "./search-key";

const MAX_RESULTS = 8;
// Until then a query is taken as unfinished, so that "lo" offers London before a town named Lo.
const WHOLE_NAME_FROM_LENGTH = 4;

type Query = { name: string; areas: string[] };

/** Places in the bundled list, best match first. */
export function searchCities(text: string): Place[] {
  const list = cityList();
  for (const query of waysToRead(text)) {
    const found = matchingRows(list, query);
    if (found.length > 0) return found.slice(0, MAX_RESULTS).map((row) => cityAt(list, row));
  }
  return [];
}

/** "paris texas" is tried as one name, then as a name and an area. Commas always start areas. */
function waysToRead(text: string): Query[] {
  const [first = "", ...afterCommas] = text.split(",");
  const words = first.trim().split(/\s+/);
  return words
    .map((_, wordsInArea) => {
      const cut = words.length - wordsInArea;
      return {
        name: searchKey(words.slice(0, cut).join(" ")),
        areas: [words.slice(cut).join(" "), ...afterCommas].map(searchKey).filter(Boolean),
      };
    })
    .filter((query) => query.name !== "");
}

function matchingRows(list: CityList, { name, areas }: Query): number[] {
  const otherName = ` ${name} `;
  const starting: number[] = [];
  const alsoCalled: number[] = [];
  list.keys.forEach((key, row) => {
    if (key.startsWith(name)) starting.push(row);
  });
  list.otherKeys.forEach((keys, row) => {
    if (keys.includes(otherName)) alsoCalled.push(row);
  });

  const whole = starting.filter((row) => list.keys[row] === name);
  // Only large places have other names listed.
  const largeAndWhole = whole.filter((row) => row < list.otherKeys.length);
  const largestStarting = starting.slice(0, MAX_RESULTS / 2);
  const tiers =
    name.length < WHOLE_NAME_FROM_LENGTH
      ? [largeAndWhole, largestStarting, whole, starting, alsoCalled]
      : [largeAndWhole, alsoCalled, whole, starting];
  return [...new Set(tiers.flat())].filter((row) => areas.every((area) => liesIn(list, row, area)));
}

function liesIn(list: CityList, row: number, area: string): boolean {
  return cityRegion(list, row)
    .keys.split(" ")
    .some((key) => key.startsWith(area));
}
