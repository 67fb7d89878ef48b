import { at, scoredHours, TOMORROW } from "../../../tests/support/builders";
import { warmNightLowC } from "./warm-night";

function night(temperatures) {
  return scoredHours("22:00", temperatures).map((hour) => ({ ...hour, tempC: hour.score }));
}

const WARM = night([30, 29, 28, 27, 26, 25, 24, 24]);

test("a night that stays at 24 °C is warned of", () => {
  expect(warmNightLowC(WARM, at("18:00"))).toBe(24);
});

test("one cooler hour is enough for no warning", () => {
  expect(warmNightLowC(night([30, 29, 28, 27, 26, 25, 24, 23.9]), at("18:00"))).toBeNull();
});

test("a forecast that stops before dawn gives no warning", () => {
  expect(warmNightLowC(night([30, 29, 28]), at("18:00"))).toBeNull();
});

test("the morning is too early to mention it", () => {
  expect(warmNightLowC(WARM, at("09:00"))).toBeNull();
});

test("it still holds after midnight", () => {
  expect(warmNightLowC(WARM, at("01:00", TOMORROW))).toBe(24);
});
