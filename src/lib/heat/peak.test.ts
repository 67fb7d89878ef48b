import { scoredHours } from "../../../tests/support/builders";
import { formatRun, worstHour } from "./hours";
import { findPeak } from "./peak";

const peakOf = (from, scores) => formatRun(findPeak(scoredHours(from, scores)));

test("hot points at 12, 13, 14 and 15 read 12:00–16:00", () => {
  expect(peakOf("11:00", [40, 70, 75, 75, 70, 40])).toBe("12:00–16:00");
});

test("it takes in hours exactly 10 below the highest, and no lower", () => {
  expect(peakOf("11:00", [69, 70, 80, 69])).toBe("12:00–14:00");
});

test("a longer run without the highest score is not the peak", () => {
  expect(peakOf("09:00", [75, 75, 75, 30, 80])).toBe("13:00–14:00");
});

test("of two runs with the highest score, the longer wins", () => {
  expect(peakOf("09:00", [80, 30, 80, 75])).toBe("11:00–13:00");
});

test("of equally long peaks, the earliest wins", () => {
  expect(peakOf("09:00", [80, 30, 80])).toBe("09:00–10:00");
});

test("a missing hour breaks a run", () => {
  expect(peakOf("12:00", [80, null, 80, 80])).toBe("14:00–16:00");
});

test("the 21:00 point starts no hour", () => {
  expect(peakOf("19:00", [30, 60, 90])).toBe("20:00–21:00");
});

test("a day that stays under 25 has no peak", () => {
  expect(findPeak(scoredHours("12:00", [20, 24]))).toBeUndefined();
});

test("among equal scores, the heat index picks the worst hour", () => {
  const [noon, one] = scoredHours("12:00", [90, 90]);
  expect(
    worstHour([
      { ...noon, tempC: 42 },
      { ...one, tempC: 45 },
    ]).time,
  ).toBe("13:00");
});
