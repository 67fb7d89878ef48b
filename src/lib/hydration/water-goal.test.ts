import * as fc from "fast-check";
import { ADULT, day } from "../../../tests/support/builders";
import { sum } from "../numbers";
import { goalSteps } from "./goal-steps";
import { revisedGoalMl, waterGoalMl } from "./water-goal";

const anyRisk = fc.integer({ min: 0, max: 100 });
const anyProfile = fc.record({
  weightKg: fc.option(fc.integer({ min: 300, max: 2500 }).map((tenths) => tenths / 10)),
  activity: fc.constantFrom("low", "moderate", "high"),
  fluidLimitMl: fc.option(fc.integer({ min: 500, max: 5000 }), { freq: 2 }),
  units: fc.constant("metric"),
});
const anyProgress = fc.record({ goalMl: fc.nat(5000), totalMl: fc.nat(9000) });

test.each([
  [{}, null, 2450],
  [{}, 25, 2450],
  [{}, 100, 3700],
  [{ weightKg: 75 }, 85, 3700],
  [{ weightKg: null }, null, 2000],
  [{ activity: "high" }, 25, 2950],
  [{ weightKg: 150 }, 100, 5000],
  [{ weightKg: 60 }, 100, 3150],
  [{ weightKg: 60, fluidLimitMl: 1500 }, 100, 1500],
])("a 70 kg adult changed by %j, at risk %s, has a goal of %d ml", (change, risk, goal) => {
  expect(waterGoalMl({ ...ADULT, ...change }, risk)).toBe(goal);
});

test("what has been drunk stops the goal from falling below it", () => {
  expect(revisedGoalMl(ADULT, 25, { goalMl: 3700, totalMl: 3000 })).toBe(3000);
});

test("drinking more never raises the goal", () => {
  expect(revisedGoalMl(ADULT, 25, { goalMl: 2450, totalMl: 6000 })).toBe(2450);
});

test("the goal lies between 500 ml and the limit, or 5000 ml", () => {
  fc.assert(
    fc.property(anyProfile, anyRisk, anyProgress, (profile, risk, soFar) => {
      const goal = revisedGoalMl(profile, risk, soFar);
      expect(goal).toBeGreaterThanOrEqual(500);
      expect(goal).toBeLessThanOrEqual(profile.fluidLimitMl ?? 5000);
    }),
  );
});

test("more heat never lowers the goal", () => {
  fc.assert(
    fc.property(anyProfile, anyRisk, anyRisk, (profile, a, b) => {
      expect(waterGoalMl(profile, Math.max(a, b))).toBeGreaterThanOrEqual(waterGoalMl(profile, a));
    }),
  );
});

test("the step called rounding is no more than rounding", () => {
  fc.assert(
    fc.property(anyProfile, anyRisk, (profile, maxRisk) => {
      const rounding = goalSteps(profile, day({ maxRisk })).find(({ name }) => name === "Rounding");
      expect(Math.abs(rounding?.ml ?? 0)).toBeLessThanOrEqual(26);
    }),
  );
});

test("the steps shown add up to the goal", () => {
  fc.assert(
    fc.property(anyProfile, anyRisk, anyProgress, (profile, maxRisk, soFar) => {
      const goalMl = revisedGoalMl(profile, maxRisk, soFar);
      expect(sum(goalSteps(profile, day({ maxRisk, goalMl })).map(({ ml }) => ml))).toBe(goalMl);
    }),
  );
});
