import type { Measure } from "../forms/measure-field";
import type { Stamp } from "../time/local-time";
import { formatVolume, VOLUME, type Units } from "../units";

export const DRINK_AMOUNT: Measure = { quantity: VOLUME, min: 50, max: 2000 };

export type Serving = {
  amountMl: number;
  source: "preset250" | "preset500" | "preset1000" | "custom";
};

/** Its stamp is when it was drunk, which can be earlier than `loggedAt`. */
export type Drink = Serving & Stamp & { id: string; loggedAt: number };

export const GLASS: Serving = { amountMl: 250, source: "preset250" };

const PRESETS: Serving[] = [
  GLASS,
  { amountMl: 500, source: "preset500" },
  { amountMl: 1000, source: "preset1000" },
];

/** The three presets, then the user's own cup unless it is one of them. */
export function servings(cupMl: number | null): Serving[] {
  if (cupMl === null || PRESETS.some(({ amountMl }) => amountMl === cupMl)) return PRESETS;
  return [...PRESETS, { amountMl: cupMl, source: "custom" }];
}

export function servingName({ amountMl }: Serving, units: Units): string {
  return units === "metric" && amountMl === 1000 ? "1 L" : formatVolume(amountMl, units);
}
