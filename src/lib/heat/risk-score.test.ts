import { ADULT, air } from "../../../tests/support/builders";
import { riskLabel } from "./risk-label";
import { riskScore } from "./risk-score";

test.each([
  [air(34, 40, 7), 64],
  [air(31.4, 42, 13.9), 49],
  [air(38, 5, 0), 49],
  [air(10, 90, 0), 0],
])("an adult in %j scores %d", (conditions, score) => {
  expect(riskScore(conditions, ADULT)).toBe(score);
});

test("a half rounds up, whatever floating point says", () => {
  expect(riskScore(air(26.9, 40, 10), ADULT)).toBe(25);
});

test("unknown UV adds nothing", () => {
  expect(riskScore(air(34, 40, null), ADULT)).toBe(57);
});

test.each([
  { ageBand: "65plus" },
  { ageBand: "under18" },
  { heatSensitive: true },
  { activity: "high" },
])("%j adds 5", (factor) => {
  expect(riskScore(air(34, 40, 7), { ...ADULT, ...factor })).toBe(69);
});

test("an adult scores at most 90", () => {
  expect(riskScore(air(60, 100, 20), ADULT)).toBe(90);
});

test("nobody scores over 100", () => {
  const frail = { ageBand: "65plus", heatSensitive: true, activity: "high" };
  expect(riskScore(air(60, 100, 20), frail)).toBe(100);
});

test.each([
  [0, "Low"],
  [24, "Low"],
  [25, "Moderate"],
  [49, "Moderate"],
  [50, "High"],
  [74, "High"],
  [75, "Extreme"],
  [100, "Extreme"],
])("%d is %s", (score, label) => {
  expect(riskLabel(score)).toBe(label);
});
