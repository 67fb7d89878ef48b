import { at, REMINDERS, scoredHours } from "../../../tests/support/builders";
import { clockTimeOf } from "../time/local-time";
import { planHeatWarnings } from "./plan-heat-warnings";

function warnings(from, scores, { now = "00:00", sent = [], ...setting } = {}) {
  return planHeatWarnings(
    { ...REMINDERS, ...setting },
    scoredHours(from, scores),
    sent,
    at(now),
  ).map(({ at, title }) => `${clockTimeOf(at)} ${title}`);
}

test("one comes an hour before High, and one before Extreme", () => {
  expect(warnings("10:00", [40, 55, 60, 80])).toEqual([
    "10:00 High heat risk from 11:00",
    "12:00 Extreme heat risk from 13:00",
  ]);
});

test("turning High a second time brings no second warning", () => {
  expect(warnings("10:00", [55, 40, 55])).toHaveLength(1);
});

test("a jump straight to Extreme is one warning", () => {
  expect(warnings("10:00", [40, 80])).toEqual(["10:00 Extreme heat risk from 11:00"]);
});

test("one that falls in quiet hours comes when they end", () => {
  expect(warnings("06:00", [55, 60, 60])).toEqual(["07:00 High heat risk now"]);
});

test("heat that is first forecast with under an hour to go is warned of at once", () => {
  expect(warnings("12:00", [80], { now: "11:10" })).toEqual(["11:11 Extreme heat risk from 12:00"]);
});

test("the warning for heat that began hours ago stays in the past", () => {
  expect(warnings("10:00", [60, 60, 60, 60], { now: "13:10" })).toEqual([
    "09:00 High heat risk from 10:00",
  ]);
});

test("one that was sent keeps its time when the forecast moves, so it isn't sent again", () => {
  const sent = [{ id: "heat-High-2027-07-02", at: at("09:00") }];
  expect(warnings("15:00", [60], { now: "11:00", sent })[0]).toMatch(/^09:00/);
});

test("one whose heat is over before the quiet hours are is dropped", () => {
  expect(warnings("12:00", [60, 60, 40], { quiet: { start: "09:00", end: "18:00" } })).toEqual([]);
});
