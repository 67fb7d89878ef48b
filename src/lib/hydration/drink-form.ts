import { z } from "zod/v3";
import { optionalMeasure, requiredMeasure, type MeasureText } from "../forms/measure-field";
import { dateKeyOf, instantOf } from "../time/local-time";
import { oldestDayKept } from "../time/week";
import type { Units } from "../units";
import { DRINK_AMOUNT, type Drink } from "./drink";

type When = Pick<Drink, "dateKey" | "time">;
export type DrinkDetails = When & { amountMl: number };
type DrinkFields = When & { amountMl: MeasureText };

export function isSameTime(a: When, b: When): boolean {
  return a.dateKey === b.dateKey && a.time === b.time;
}

/** `initial` is always allowed: after a flight west, a drink's own time can lie ahead. */
export function drinkForm(
  units: Units,
  now: number,
  initial: When,
): z.ZodType<DrinkDetails, z.ZodTypeDef, DrinkFields> {
  return z
    .object({
      amountMl: requiredMeasure(DRINK_AMOUNT, units),
      dateKey: z.string(),
      time: z.string(),
    })
    .refine((when) => isSameTime(when, initial) || instantOf(when.dateKey, when.time) <= now, {
      path: ["time"],
      message: "Choose a time that has already passed",
    })
    .refine((when) => when.dateKey >= oldestDayKept(dateKeyOf(now)), {
      path: ["time"],
      message: "Choose one of the last 7 days",
    });
}

export function cupForm(
  units: Units,
): z.ZodType<{ cupMl: number | null }, z.ZodTypeDef, { cupMl: MeasureText }> {
  return z.object({ cupMl: optionalMeasure(DRINK_AMOUNT, units) });
}
