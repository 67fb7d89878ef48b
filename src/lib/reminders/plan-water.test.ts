import * as fc from "fast-check";
import { ADULT, at, day, REMINDERS, TODAY, TOMORROW } from "../../../tests/support/builders";
import { stampOf } from "../time/local-time";
import { planWater } from "./plan-water";

function slots({ setting, today, date = TODAY }) {
  return planWater({ ...REMINDERS, ...setting }, ADULT, [day(today)], at("00:00"))
    .map((reminder) => stampOf(reminder.at))
    .filter(({ dateKey }) => dateKey === date)
    .map(({ time }) => time);
}

test("slots are the whole hours divisible by the interval", () => {
  expect(slots({ setting: { intervalHours: 3 } })).toEqual([
    "09:00",
    "12:00",
    "15:00",
    "18:00",
    "21:00",
  ]);
});

test("only the slots at which the user would be behind are planned", () => {
  expect(slots({ today: { totalMl: 1500 } })).toEqual(["18:00", "20:00"]);
});

test("meeting today's goal ends today's reminders", () => {
  expect(slots({ today: { totalMl: 2450 } })).toEqual([]);
});

test("meeting today's goal leaves tomorrow's", () => {
  expect(slots({ today: { totalMl: 2450 }, date: TOMORROW })).toHaveLength(7);
});

test("none comes with under 250 ml of a limit left", () => {
  expect(slots({ today: { totalMl: 1260, goalMl: 1500, limitMl: 1500 } })).toEqual([]);
});

test("someone up at 04:30 is reminded before 07:00", () => {
  expect(slots({ setting: { waking: { start: "04:30", end: "20:00" } } })[0]).toBe("06:00");
});

test("someone awake 18:00–09:00 is reminded at night and not by day", () => {
  expect(slots({ setting: { waking: { start: "18:00", end: "09:00" } } })).toEqual([
    "02:00",
    "04:00",
    "06:00",
    "08:00",
    "18:00",
    "20:00",
    "22:00",
  ]);
});

test("an hour that the clocks skip doesn't double the next", () => {
  setTimeZone("Europe/London");
  const allHours = { ...REMINDERS, intervalHours: 1, waking: { start: "00:00", end: "00:00" } };
  const times = planWater(allHours, ADULT, [], at("00:00", "2027-03-28")).map((each) => each.at);
  expect(new Set(times).size).toBe(times.length);
});

test("a reminder never falls in quiet hours", () => {
  const clock = (minute) => new Date(minute * 60_000).toISOString().slice(11, 16);
  fc.assert(
    fc.property(
      fc.nat(1439),
      fc.nat(1439),
      fc.integer({ min: 1, max: 4 }),
      (start, length, intervalHours) => {
        const quietMinutes = Array.from({ length }, (_, index) => clock(start + index));
        const quiet = { start: clock(start), end: clock(start + length) };
        expect(
          slots({ setting: { intervalHours, quiet } }).filter((time) =>
            quietMinutes.includes(time),
          ),
        ).toEqual([]);
      },
    ),
  );
});
