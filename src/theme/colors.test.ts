import { hex as contrast } from "wcag-contrast";
import { darkColors, lightColors } from "./colors";

/** The solid colour that "#RRGGBBAA" makes over another. */
function over(top, bottom) {
  const channel = (color, index) => parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16);
  const alpha = channel(top, 3) / 255;
  const mixed = [0, 1, 2].map((index) =>
    Math.round(alpha * channel(top, index) + (1 - alpha) * channel(bottom, index)),
  );
  return `#${mixed.map((value) => value.toString(16).padStart(2, "0")).join("")}`;
}

/** Each ink, with every background that it is written on. */
function backgrounds({ page, card, track, selectedPill, band, bandChip, fill, wash, bright }) {
  const onBand = [...band, ...band.map((color) => over(bandChip, color))];
  return {
    ...Object.fromEntries(
      Object.keys(wash).map((tone) => [tone, [page, card, wash[tone], wash.neutral]]),
    ),
    main: [page, card, selectedPill, ...Object.values(wash)],
    neutral: [page, card, track, wash.neutral],
    action: [page, card, ...Object.values(wash)],
    onBand,
    onBandSoft: onBand,
    onFill: Object.values(fill),
    onBright: Object.values(bright),
  };
}

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("the %s theme", (_, colors) => {
  test.each(Object.keys(colors.ink))("keeps %s text at 4.5:1", (ink) => {
    const tooFaint = backgrounds(colors)[ink].filter(
      (background) => contrast(colors.ink[ink], background) < 4.5,
    );
    expect(tooFaint).toEqual([]);
  });
});
