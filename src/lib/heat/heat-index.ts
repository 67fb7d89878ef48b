import { toCelsius, toFahrenheit } from "../units";

const APPLIES_FROM_C = 27;

/** The US National Weather Service's heat index, or the air temperature below 27 °C. */
export function heatIndexC(tempC: number, humidityPct: number): number {
  if (tempC < APPLIES_FROM_C) return tempC;
  return toCelsius(heatIndexF(toFahrenheit(tempC), humidityPct));
}

// As in the Weather Service's equations, t is in °F and r in percent.
function heatIndexF(t: number, r: number): number {
  const simple = 0.5 * (t + 61 + 1.2 * (t - 68) + 0.094 * r);
  if ((simple + t) / 2 < 80) return simple;
  return regression(t, r) + adjustment(t, r);
}

function regression(t: number, r: number): number {
  return (
    -42.379 +
    2.04901523 * t +
    10.14333127 * r -
    0.22475541 * t * r -
    0.00683783 * t ** 2 -
    0.05481717 * r ** 2 +
    0.00122874 * t ** 2 * r +
    0.00085282 * t * r ** 2 -
    0.00000199 * t ** 2 * r ** 2
  );
}

function adjustment(t: number, r: number): number {
  if (r < 13 && t >= 80 && t <= 112) {
    return -((13 - r) / 4) * Math.sqrt((17 - Math.abs(t - 95)) / 17);
  }
  if (r > 85 && t >= 80 && t <= 87) return ((r - 85) / 10) * ((87 - t) / 5);
  return 0;
}
