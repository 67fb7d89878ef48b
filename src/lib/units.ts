import { round } from "./numbers";

export type Units = "metric" | "imperial";

type Unit = {
  symbol: string;
  decimals: number;
  fromMetric: (value: number) => number;
  toMetric: (value: number) => number;
};

/** Something measured. It is stored metric, to `storedDecimals`, and converted for display. */
export type Quantity = Record<Units, Unit> & { storedDecimals: number };

function unit(symbol: string, decimals: number, metricSize = 1): Unit {
  return {
    symbol,
    decimals,
    fromMetric: (value) => value / metricSize,
    toMetric: (value) => value * metricSize,
  };
}

export const VOLUME: Quantity = {
  metric: unit("ml", 0),
  imperial: unit("fl oz", 1, 29.5735295625),
  storedDecimals: 0,
};

export const WEIGHT: Quantity = {
  metric: unit("kg", 1),
  imperial: unit("lb", 1, 0.45359237),
  storedDecimals: 2,
};

export const TEMPERATURE: Quantity = {
  metric: unit("°C", 1),
  imperial: { symbol: "°F", decimals: 1, fromMetric: toFahrenheit, toMetric: toCelsius },
  storedDecimals: 3,
};

export const PERCENTAGE: Quantity = {
  metric: unit("%", 0),
  imperial: unit("%", 0),
  storedDecimals: 1,
};

export const INDEX: Quantity = { metric: unit("", 1), imperial: unit("", 1), storedDecimals: 1 };

const IMPERIAL_REGIONS = ["US", "PR", "GU", "VI", "AS", "MP", "LR", "BS", "BZ", "KY"];

export function unitsForRegion(region: string | null): Units {
  return region && IMPERIAL_REGIONS.includes(region) ? "imperial" : "metric";
}

export function toFahrenheit(celsius: number): number {
  return celsius * 1.8 + 32;
}

export function toCelsius(fahrenheit: number): number {
  return (fahrenheit - 32) / 1.8;
}

/** The number that a screen shows for a stored value. */
export function shownValue(quantity: Quantity, metric: number, units: Units): number {
  return round(quantity[units].fromMetric(metric), quantity[units].decimals);
}

export function withSymbol(quantity: Quantity, text: string | number, units: Units): string {
  const { symbol } = quantity[units];
  return symbol === "%" || symbol === "" ? `${text}${symbol}` : `${text} ${symbol}`;
}

function formatter(quantity: Quantity): (metric: number, units: Units) => string {
  return (metric, units) => withSymbol(quantity, shownValue(quantity, metric, units), units);
}

export const formatVolume = formatter(VOLUME);
export const formatWeight = formatter(WEIGHT);
export const formatTemperature = formatter(TEMPERATURE);
