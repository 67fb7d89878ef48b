import * as fc from "fast-check";
import { ADULT, air } from "../../../tests/support/builders";
import { sum } from "../numbers";
import { riskScore } from "./risk-score";
import { scoreBreakdown } from "./score-breakdown";

const FRAIL = { ageBand: "65plus", heatSensitive: true, activity: "high" };
const upTo = (max) => fc.integer({ min: 0, max: max * 10 }).map((tenths) => tenths / 10);
const anyAir = fc.record({ tempC: upTo(60), humidityPct: upTo(100), uvIndex: fc.option(upTo(20)) });

test("the parts add up to the score", () => {
  fc.assert(
    fc.property(anyAir, fc.constantFrom(ADULT, FRAIL), (conditions, profile) => {
      const { parts } = scoreBreakdown(conditions, profile);
      expect(sum(parts.map(({ points }) => points))).toBe(riskScore(conditions, profile));
    }),
  );
});

test("dry air takes points away", () => {
  expect(scoreBreakdown(air(35, 5), ADULT).parts).toContainEqual({
    factor: "humidity",
    points: -19,
  });
});

test("what was cut to stay at 100 is a part of its own", () => {
  expect(scoreBreakdown(air(45, 40, 10), FRAIL).parts).toContainEqual({
    factor: "cap",
    points: -5,
  });
});

test("it says when heat and UV were capped", () => {
  expect(scoreBreakdown(air(45, 40, 12), ADULT).caps.join(" ")).toMatch(
    /capped at 80.*capped at 10/,
  );
});

test("it names no cap when none applied", () => {
  expect(scoreBreakdown(air(34, 40, 7), ADULT).caps).toEqual([]);
});
