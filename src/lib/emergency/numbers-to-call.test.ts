import { at } from "../../../tests/support/builders";
import { HOUR } from "../time/durations";
import { numbersToCall } from "./numbers-to-call";

const NOW = at("12:00");
const THAI = { countryCode: "TH" };

function offered({ ownNumber = null, region = "GB", ...location }) {
  const { main, beneath } = numbersToCall(
    { ownNumber, region, location: { gps: "found", fixedAt: NOW, ...location } },
    NOW,
  );
  return [main, beneath].map((numbers) => numbers.map(({ number }) => number));
}

test("GPS comes before the phone's region", () => {
  expect(offered({ fix: THAI })).toEqual([["1669"], []]);
});

test("close to a border, both countries are offered", () => {
  expect(offered({ fix: { countryCode: "MY", neighbourCode: "TH" } })).toEqual([
    ["999", "1669"],
    [],
  ]);
});

test("GPS over a day old no longer counts", () => {
  expect(offered({ fix: THAI, fixedAt: NOW - 25 * HOUR })).toEqual([["999"], []]);
});

test("with nothing to go on it is 112", () => {
  expect(offered({ region: null })).toEqual([["112"], []]);
});

test("with no GPS and a saved city abroad, both countries are offered", () => {
  expect(offered({ city: THAI })).toEqual([["999", "1669"], []]);
});

test("a city chosen since GPS went off is offered beside where GPS last was", () => {
  expect(offered({ city: THAI, fix: { countryCode: "US" }, gps: "off" })).toEqual([
    ["911", "1669"],
    [],
  ]);
});

test("with no signal for over a day, the place on Today is still offered", () => {
  const lost = { mode: "gps", gps: "lost", fix: THAI, area: THAI, fixedAt: NOW - 25 * HOUR };
  expect(offered(lost)).toEqual([["999", "1669"], []]);
});

test("with GPS, a saved city abroad is ignored", () => {
  expect(offered({ city: THAI, fix: { countryCode: "GB" } })).toEqual([["999"], []]);
});

test("an own number has the local one beneath it", () => {
  expect(offered({ ownNumber: "4321", fix: THAI })).toEqual([["4321"], ["1669"]]);
});

test("an own number that is the local one stands alone", () => {
  expect(offered({ ownNumber: "999" })).toEqual([["999"], []]);
});
