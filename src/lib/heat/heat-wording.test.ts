import { formatFeelsLike, formatUv } from "./heat-wording";

test.each([
  [58, "metric", "58 °C"],
  [71, "metric", "58 °C+"],
  [71, "imperial", "136 °F+"],
])("a heat index of %d °C in %s reads %s", (degrees, units, text) => {
  expect(formatFeelsLike(degrees, units)).toBe(text);
});

test("unknown UV is never shown as zero", () => {
  expect(formatUv(null)).toBe("unknown");
});
