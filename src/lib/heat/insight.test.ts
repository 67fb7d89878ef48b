import { at, scoredHours, TOMORROW, YESTERDAY } from "../../../tests/support/builders";
import { outdoorInsight } from "./insight";

const MORNING_AND_LATER = scoredHours("06:00", [10, 20, 45, 80, 80, 30, 30]);

test("it names the window with the lowest mean score", () => {
  expect(outdoorInsight(MORNING_AND_LATER, [], at("05:00"))).toBe(
    "Safest window outdoors: 06:00–09:00",
  );
});

test("a window under way is trimmed to now", () => {
  expect(outdoorInsight(MORNING_AND_LATER, [], at("06:20"))).toContain("06:20–09:00");
});

test("only what is left of a window counts toward its mean", () => {
  expect(outdoorInsight(MORNING_AND_LATER, [], at("08:10"))).toContain("11:00–13:00");
});

test("a High reading outdoors overrules a safe forecast for this hour", () => {
  const roof = { origin: "outdoor", score: 70, isFresh: true };
  expect(outdoorInsight(MORNING_AND_LATER, [roof], at("11:10"))).toContain("12:00–13:00");
});

test("with no window left, the lowest-risk hour keeps its own label", () => {
  expect(outdoorInsight(scoredHours("18:00", [90, 85, 80]), [], at("18:30"))).toBe(
    "No safe window left today. Stay indoors, somewhere cool.\nLowest risk: 20:00 (80, Extreme)",
  );
});

test("in an unsafe last hour it still says to stay in", () => {
  const weather = { origin: "weather", score: 80, isFresh: true };
  expect(outdoorInsight(scoredHours("20:00", [80, 70]), [weather], at("20:20"))).toContain(
    "Stay indoors",
  );
});

test("after an indoor reading it never says to stay indoors", () => {
  const room = { origin: "indoor", score: 60, isFresh: true };
  expect(outdoorInsight(scoredHours("18:00", [90]), [room], at("18:30"))).not.toMatch(/indoors/i);
});

test("once today's windows are over it points to tomorrow's", () => {
  const hours = [...scoredHours("19:00", [30, 30]), ...scoredHours("06:00", [20, 20], TOMORROW)];
  expect(outdoorInsight(hours, [], at("21:00"))).toBe("Safest window tomorrow: 06:00–08:00");
});

test("yesterday's hours give no insight", () => {
  expect(outdoorInsight(scoredHours("06:00", [10, 10], YESTERDAY), [], at("06:00"))).toBeNull();
});
