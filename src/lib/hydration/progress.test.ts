import { at, day } from "../../../tests/support/builders";
import { isDrinkingTooFast, isGoalMet, percentDrunk } from "./progress";

const drink = (time, amountMl) => ({ at: at(time), amountMl });

test("6000 ml against 2450 is 245%", () => {
  expect(percentDrunk(day({ totalMl: 6000 }))).toBe(245);
});

test("it is not 100% while some is left", () => {
  expect(percentDrunk(day({ totalMl: 2445 }))).toBe(99);
});

test("a day over the limit is never met", () => {
  expect(isGoalMet(day({ totalMl: 1600, goalMl: 1500, limitMl: 1500 }))).toBe(false);
});

test.each([
  ["1400 ml within an hour", [drink("10:10", 1000), drink("10:50", 400)], false],
  ["1450 ml within an hour", [drink("10:10", 1000), drink("10:50", 450)], true],
  ["2000 ml over more than an hour", [drink("09:50", 1000), drink("10:55", 1000)], false],
])("whether %s is too fast", (_, drinks, isTooFast) => {
  expect(isDrinkingTooFast(drinks, at("11:00"))).toBe(isTooFast);
});
