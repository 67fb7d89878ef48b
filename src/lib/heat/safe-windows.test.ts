import { scoredHours } from "../../../tests/support/builders";
import { formatRun } from "./hours";
import { lowestRiskHour, safeWindows, windowAdvice } from "./safe-windows";

const windowsOf = (from, scores) => safeWindows(scoredHours(from, scores)).map(formatRun);

test("a score of exactly 50 is not safe", () => {
  expect(windowsOf("06:00", [49, 50, 49])).toEqual(["06:00–07:00", "08:00–09:00"]);
});

test("a safe 21:00 point is no window", () => {
  expect(windowsOf("20:00", [60, 30])).toEqual([]);
});

test("among equal scores, the heat index picks the lowest-risk hour", () => {
  const [six, seven] = scoredHours("06:00", [80, 80]);
  expect(
    lowestRiskHour([
      { ...six, tempC: 41 },
      { ...seven, tempC: 39 },
    ]).time,
  ).toBe("07:00");
});

test("a safe window in strong sun still advises shade", () => {
  const [hour] = scoredHours("11:00", [49]);
  expect(windowAdvice([{ ...hour, uvIndex: 13.9 }])).toContain("keep to the shade");
});
