import { day } from "../../../tests/support/builders";
import { intakePhrase, remainingPhrase } from "./water-wording";

test.each([
  [{ totalMl: 450 }, "2000 ml to go"],
  [{ totalMl: 2450 }, "Goal met"],
  [{ totalMl: 500, goalMl: 1500, limitMl: 1500 }, "1000 ml left of your limit"],
  [{ totalMl: 1500, goalMl: 1500, limitMl: 1500 }, "Limit reached"],
  [{ totalMl: 8 * 237, goalMl: 1893, limitMl: 1893 }, "Limit reached"],
  [{ totalMl: 1750, goalMl: 1500, limitMl: 1500 }, "250 ml over your limit"],
  [{ totalMl: 2500, limitMl: 3000 }, "Goal met · 500 ml left of your limit"],
])("%j reads “%s”", (figures, text) => {
  expect(remainingPhrase(day(figures), "metric")).toBe(text);
});

test("a day without drinks is not called 0 ml", () => {
  expect(intakePhrase(day(), "metric")).toBe("No drinks logged");
});

test("a day over a limit names the limit, even where the goal was lower", () => {
  expect(intakePhrase(day({ totalMl: 3200, limitMl: 3000 }), "metric")).toBe(
    "3200 of 3000 ml limit",
  );
});
