export type Range = { min: number; max: number };

// 24.5 can come out of a sum as 24.499999999999993.
const FLOAT_SLACK = 1e-9;

/** Halves round up, whatever floating point says. */
export function round(value: number, decimals = 0): number {
  const scale = 10 ** decimals;
  return Math.floor(value * scale + 0.5 + FLOAT_SLACK) / scale;
}

export function clamp(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}

export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function mean(values: number[]): number {
  return sum(values) / values.length;
}

/** The first of the items that measure highest. */
export function maxBy<T>(items: T[], measure: (item: T) => number): T | undefined {
  const measures = items.map(measure);
  return items[measures.indexOf(Math.max(...measures))];
}
