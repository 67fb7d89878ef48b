import { z } from "zod/v3";
import {
  optionalMeasure,
  requiredMeasure,
  type Measure,
  type MeasureText,
} from "../forms/measure-field";
import type { Conditions } from "../heat/risk-score";
import { INDEX, PERCENTAGE, TEMPERATURE, type Units } from "../units";
import type { TypedOrigin } from "./reading";

export const AIR_TEMPERATURE: Measure = { quantity: TEMPERATURE, min: 0, max: 60 };
export const HUMIDITY: Measure = { quantity: PERCENTAGE, min: 0, max: 100 };
export const UV_INDEX: Measure = { quantity: INDEX, min: 0, max: 20 };

export type TypedReading = Conditions & { origin: TypedOrigin };
type ReadingFields = Record<keyof Conditions, MeasureText> & { origin: TypedOrigin };

export function readingForm(units: Units): z.ZodType<TypedReading, z.ZodTypeDef, ReadingFields> {
  return z.object({
    origin: z.enum(["outdoor", "indoor"]),
    tempC: requiredMeasure(AIR_TEMPERATURE, units),
    humidityPct: requiredMeasure(HUMIDITY, units),
    uvIndex: optionalMeasure(UV_INDEX, units),
  });
}
