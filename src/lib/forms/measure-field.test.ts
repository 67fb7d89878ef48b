import * as fc from "fast-check";
import { DRINK_AMOUNT } from "../hydration/drink";
import { BODY_WEIGHT, FLUID_LIMIT } from "../profile/profile";
import { AIR_TEMPERATURE } from "../weather/reading-form";
import {
  convertMeasureText,
  formatRange,
  measureText,
  optionalMeasure,
  requiredMeasure,
} from "./measure-field";

const MEASURES = [DRINK_AMOUNT, BODY_WEIGHT, FLUID_LIMIT, AIR_TEMPERATURE];
const anyUnits = fc.constantFrom("metric", "imperial");
const anyStored = fc
  .constantFrom(...MEASURES)
  .chain((measure) => fc.integer(measure).map((value) => ({ measure, value })));

const read = (measure, field, units) => requiredMeasure(measure, units).safeParse(field);

test("16.9 fl oz stores 500 ml", () => {
  expect(read(DRINK_AMOUNT, { text: "16.9" }, "imperial").data).toBe(500);
});

test("the message is in the user's units", () => {
  expect(read(DRINK_AMOUNT, { text: "1" }, "imperial").error.issues[0].message).toBe(
    "Enter 1.7–67.6 fl oz",
  );
});

test.each(MEASURES)("both imperial limits shown for $min–$max are accepted", (measure) => {
  const limits = formatRange(measure, "imperial").match(/[\d.]+/g);
  expect(limits.map((text) => read(measure, { text }, "imperial").success)).toEqual([true, true]);
});

test("a limit that converts to just outside the range is stored inside it", () => {
  expect(read(BODY_WEIGHT, { text: "66.1" }, "imperial").data).toBe(30);
});

test("the field's own unit may be typed after the number", () => {
  expect(read(BODY_WEIGHT, { text: "70 KG" }, "metric").data).toBe(70);
});

test("another unit is refused, not misread", () => {
  expect(read(BODY_WEIGHT, { text: "150 lb" }, "metric").success).toBe(false);
});

test("an optional field left blank is null", () => {
  expect(optionalMeasure(BODY_WEIGHT, "metric").parse({ text: " " })).toBeNull();
});

test("saving a field untouched changes nothing", () => {
  fc.assert(
    fc.property(anyStored, anyUnits, ({ measure, value }, units) => {
      expect(read(measure, measureText(measure, value, units), units).data).toBe(value);
    }),
  );
});

test("a typed number shows again as it was typed", () => {
  fc.assert(
    fc.property(anyStored, anyUnits, ({ measure, value }, units) => {
      const { text } = measureText(measure, value, units);
      expect(measureText(measure, read(measure, { text }, units).data, units).text).toBe(text);
    }),
  );
});

test("switching units keeps the amount that was typed", () => {
  fc.assert(
    fc.property(anyStored, ({ measure, value }) => {
      const converted = convertMeasureText(measure, { text: String(value) }, "metric", "imperial");
      expect(read(measure, converted, "imperial").data).toBe(value);
    }),
  );
});
