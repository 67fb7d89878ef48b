import { regionAndCountry } from "./place";
import { searchCities } from "./search-cities";

test.each([
  ["tromso", "Tromsø"],
  ["lodz", "Łódź"],
  ["SAO PAULO", "São Paulo"],
  ["Bombay", "Mumbai"],
  ["Warszawa", "Warsaw"],
  ["new york", "New York City"],
  ["saint louis", "St. Louis"],
  ["  winston salem ", "Winston-Salem"],
  ["lond", "London"],
])("%j finds %s first", (query, placeName) => {
  expect(searchCities(query)[0].placeName).toBe(placeName);
});

test.each([
  ["Phoenix", "Arizona, United States"],
  ["Paris", "Île-de-France, France"],
  ["Paris, Texas", "Texas, United States"],
  ["paris tx", "Texas, United States"],
  ["London, Ontario, Canada", "Ontario, Canada"],
])("%j is the one in %s", (query, area) => {
  expect(regionAndCountry(searchCities(query)[0])).toBe(area);
});

test("a match has its coordinates", () => {
  expect(searchCities("Phoenix")[0]).toMatchObject({ lat: 33.45, lon: -112.07 });
});

test.each(["", " , ", "(.*", "qqqzzz"])("%j finds nothing", (query) => {
  expect(searchCities(query)).toEqual([]);
});
