import { ADULT, air, at } from "../../../tests/support/builders";
import { clockTimeOf } from "../time/local-time";
import { toCelsius } from "../units";
import { followReadings } from "./follow-readings";
import { periodAt } from "./shift";

// For moderate work in dry shade: 95 °F is Normal, 100 is 45/15, 103 is 30/30 and 106 is 20/40.
const reading = (time, fahrenheit, origin = "outdoor") => ({
  at: at(time),
  origin,
  ...air(toCelsius(fahrenheit), 20),
  isFresh: true,
});

function follow(startF, readings, time, profile = ADULT) {
  const anchor = { activity: "work", from: at("10:00") };
  const shift = {
    workload: "moderate",
    sun: "shade",
    startedAt: at("10:00"),
    anchor,
    reading: reading("10:00", startF),
  };
  const work = { workload: "moderate", sun: "shade", shift };
  return followReadings(work, readings, profile, at(time));
}

function periodAfter(startF, time, newF) {
  const { work } = follow(startF, [reading(time, newF)], time);
  const { activity, until } = periodAt(work.shift, at(time));
  return `${activity} until ${clockTimeOf(until)}`;
}

test("a hotter reading shortens the work period under way", () => {
  expect(periodAfter(100, "10:10", 103)).toBe("work until 10:30");
});

test("if that period has already run too long, a full rest starts now", () => {
  expect(periodAfter(100, "10:35", 106)).toBe("rest until 11:15");
});

test("a shift that began at Normal gets its timer from the newer reading", () => {
  expect(periodAfter(95, "11:20", 103)).toBe("work until 11:50");
});

test("a reading that leaves the plan as it was raises no alert", () => {
  expect(follow(103, [reading("10:10", 104)], "10:10").alert).toBeUndefined();
});

test("an outdoor shift ignores an indoor reading", () => {
  expect(follow(103, [reading("11:10", 70, "indoor")], "11:10").work.shift.reading.origin).toBe(
    "outdoor",
  );
});

test("a change to Normal at a High score comes with that label's advice", () => {
  expect(follow(103, [reading("10:10", 99)], "10:10").alert.body).toContain("Cut back on effort");
});

test("the shift ends, and says so, if its reading is removed and there is no other", () => {
  expect(follow(103, [], "10:10")).toMatchObject({
    work: { shift: null },
    alert: { title: "Shift ended" },
  });
});

test("cooler weather doesn't overrule a fresh thermometer reading", () => {
  const readings = [reading("10:05", 106), reading("10:15", 95, "weather")];
  expect(follow(103, readings, "10:15").work.shift.reading.origin).toBe("outdoor");
});

test("hotter, newer weather does", () => {
  const readings = [reading("10:00", 100), reading("10:15", 106, "weather")];
  expect(follow(100, readings, "10:15").work.shift.reading.origin).toBe("weather");
});

test("the shift ends if the profile changes to one that the table doesn't cover", () => {
  expect(
    follow(103, [reading("10:00", 103)], "10:10", { ...ADULT, heatSensitive: true }).work.shift,
  ).toBeNull();
});
