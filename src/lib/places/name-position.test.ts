import { namePosition } from "./name-position";

test("a position in a city takes its name and country", () => {
  expect(namePosition({ lat: 13.7563, lon: 100.5018 })).toMatchObject({
    placeName: "Bangkok",
    countryCode: "TH",
  });
});

test("coordinates are rounded to two decimals", () => {
  expect(namePosition({ lat: 33.44838, lon: -112.07404 })).toMatchObject({
    lat: 33.45,
    lon: -112.07,
  });
});

test("a position some way off is near its town", () => {
  expect(namePosition({ lat: 33.05, lon: -114.73 }).placeName).toBe("Near Yuma");
});

test("a remote position gives its distance", () => {
  expect(namePosition({ lat: -25.3, lon: 131 }).placeName).toBe("160 km from Pukatja");
});

test.each([
  ["Hatta", 24.8, 56.12, "AE"],
  ["Koh Lipe", 6.49, 99.3, "TH"],
  ["Nuweiba", 29.03, 34.66, "EG"],
  ["Kasane", -17.8, 25.15, "BW"],
])("%s, by a border, is offered its own country", (_, lat, lon, country) => {
  const { countryCode, neighbourCode } = namePosition({ lat, lon });
  expect([countryCode, neighbourCode]).toContain(country);
});

test("far from a border there is no neighbour", () => {
  expect(namePosition({ lat: 33.45, lon: -112.07 }).neighbourCode).toBeNull();
});

test("the open ocean is in no country", () => {
  expect(namePosition({ lat: 0, lon: -140 }).countryCode).toBeNull();
});
