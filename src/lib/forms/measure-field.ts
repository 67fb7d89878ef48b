import { z } from "zod/v3";
import { clamp, round, type Range } from "../numbers";
import { parseNumber } from "../parse-number";
import { shownValue, withSymbol, type Quantity, type Units } from "../units";

/** What a field measures, with its limits in metric. */
export type Measure = Range & { quantity: Quantity };

/**
 * A number field's content. `exact` is the stored value behind text that hasn't been typed over,
 * so that saving untouched or switching units never adds a rounding error.
 */
export type MeasureText = { text: string; exact?: number };

type FieldSchema<Value> = z.ZodType<Value, z.ZodTypeDef, MeasureText>;

export function measureText(measure: Measure, metric: number | null, units: Units): MeasureText {
  if (metric === null) return { text: "" };
  return { text: String(shownValue(measure.quantity, metric, units)), exact: metric };
}

export function convertMeasureText(
  measure: Measure,
  field: MeasureText,
  from: Units,
  to: Units,
): MeasureText {
  const typed = typedNumber(measure, field, from);
  if (typed === null) return field;
  return measureText(measure, field.exact ?? measure.quantity[from].toMetric(typed), to);
}

export function formatRange(measure: Measure, units: Units): string {
  const { min, max } = shownRange(measure, units);
  return withSymbol(measure.quantity, `${min}–${max}`, units);
}

export function requiredMeasure(measure: Measure, units: Units): FieldSchema<number> {
  return z
    .custom<MeasureText>()
    .transform((field, context) => read(measure, field, units, context));
}

export function optionalMeasure(measure: Measure, units: Units): FieldSchema<number | null> {
  return z
    .custom<MeasureText>()
    .transform((field, context) =>
      field.text.trim() ? read(measure, field, units, context) : null,
    );
}

function read(
  measure: Measure,
  field: MeasureText,
  units: Units,
  context: z.RefinementCtx,
): number {
  const typed = typedNumber(measure, field, units);
  // Checked as shown, so that the limits named in the message are themselves accepted.
  const { min, max } = shownRange(measure, units);
  if (typed === null || typed < min || typed > max) {
    context.addIssue({ code: "custom", message: `Enter ${formatRange(measure, units)}` });
    return z.NEVER;
  }
  const metric = field.exact ?? measure.quantity[units].toMetric(typed);
  return clamp(round(metric, measure.quantity.storedDecimals), measure);
}

/** People add the field's own unit ("70 kg"). Any other unit stays unreadable. */
function typedNumber({ quantity }: Measure, field: MeasureText, units: Units): number | null {
  const ownUnit = new RegExp(`${quantity[units].symbol}$`, "i");
  return parseNumber(field.text.trim().replace(ownUnit, ""));
}

function shownRange({ quantity, min, max }: Measure, units: Units): Range {
  return { min: shownValue(quantity, min, units), max: shownValue(quantity, max, units) };
}
