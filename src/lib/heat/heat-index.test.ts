import { toCelsius, toFahrenheit } from "../units";
import { heatIndexC } from "./heat-index";

// The US National Weather Service's chart: for each °F, the index from 40% humidity in steps of 5.
const CHART = [
  [84, [83, 84, 85, 86, 88, 89, 90, 92, 94, 96]],
  [88, [88, 89, 91, 93, 95, 98, 100, 103, 106, 110, 113, 117, 121]],
  [92, [94, 96, 99, 101, 105, 108, 112, 116, 121, 126, 131]],
  [96, [101, 104, 108, 112, 116, 121, 126, 132]],
  [100, [109, 114, 118, 124, 129, 136]],
  [104, [119, 124, 131, 137]],
  [108, [130, 137]],
];

test.each(CHART)("at %d °F it matches the chart within 0.6 °F", (tempF, cells) => {
  const errors = cells.map((cell, step) =>
    Math.abs(toFahrenheit(heatIndexC(toCelsius(tempF), 40 + 5 * step)) - cell),
  );
  expect(Math.max(...errors)).toBeLessThanOrEqual(0.6);
});

test.each([
  [28, 90, 34.0],
  [35, 5, 31.2],
  [46, 8, 42.3],
])("%d °C at %d%% is %d", (tempC, humidityPct, index) => {
  expect(heatIndexC(tempC, humidityPct)).toBeCloseTo(index, 1);
});

test("below 27 °C it is the air temperature", () => {
  expect(heatIndexC(26.9, 100)).toBe(26.9);
});
