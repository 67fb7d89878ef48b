import { expectedShare, isQuiet } from "./daily-hours";

test.each([
  ["21:59", false],
  ["22:00", true],
  ["03:00", true],
  ["07:00", false],
])("with quiet hours of 22:00–07:00, whether %s is quiet", (time, expected) => {
  expect(isQuiet({ start: "22:00", end: "07:00" }, time)).toBe(expected);
});

test("equal times mean no quiet hours", () => {
  expect(isQuiet({ start: "08:00", end: "08:00" }, "08:00")).toBe(false);
});

test.each([
  ["07:00", "22:00", "07:00", 0],
  ["07:00", "22:00", "14:00", 7 / 15],
  ["07:00", "22:00", "23:00", 1],
  ["18:00", "09:00", "02:00", 2 / 15],
  ["18:00", "09:00", "20:00", 11 / 15],
  ["08:00", "08:00", "12:00", 1 / 2],
])("awake %s–%s, the share expected by %s is %d", (start, end, time, share) => {
  expect(expectedShare({ start, end }, time)).toBeCloseTo(share);
});
