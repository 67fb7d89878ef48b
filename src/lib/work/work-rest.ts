import type { RiskProfile } from "../heat/risk-score";
import { round } from "../numbers";
import { toFahrenheit } from "../units";

export const SUN_LEVELS = ["full", "cloudy", "shade"] as const;
export const WORKLOADS = ["light", "moderate", "heavy"] as const;

export type Sun = (typeof SUN_LEVELS)[number];
export type Workload = (typeof WORKLOADS)[number];
type Air = { tempC: number; humidityPct: number };

export type WorkPlan =
  | { kind: "normal" }
  | { kind: "timed"; workMinutes: number; restMinutes: number }
  | { kind: "caution" };

const SUN_ADDS_F: Record<Sun, number> = { full: 13, cloudy: 7, shade: 0 };

// NIOSH 2017-127: minutes of work in each hour, one for each adjusted °F from `fromF` up.
// Below them is Normal, and above them Caution.
const TABLE: Record<Workload, { fromF: number; workMinutes: number[] }> = {
  light: { fromF: 106, workMinutes: [45, 40, 35, 30, 15] },
  moderate: { fromF: 100, workMinutes: [45, 40, 35, 30, 30, 25, 20, 15] },
  heavy: { fromF: 95, workMinutes: [45, 45, 40, 35, 35, 30, 30, 25, 20, 20, 15] },
};

export function workRest({
  tempC,
  humidityPct,
  sun,
  workload,
}: Air & { sun: Sun; workload: Workload }): WorkPlan {
  const column = TABLE[workload];
  const row = adjustedShadeF({ tempC, humidityPct }) + SUN_ADDS_F[sun] - column.fromF;
  if (row < 0) return { kind: "normal" };

  const workMinutes = column.workMinutes[row];
  if (workMinutes === undefined) return { kind: "caution" };
  return { kind: "timed", workMinutes, restMinutes: 60 - workMinutes };
}

export function adjustedShadeF({ tempC, humidityPct }: Air): number {
  // To two decimals first, so that a typed 90.5 °F still rounds up after being stored in °C.
  return round(round(toFahrenheit(tempC), 2)) + humidityAddsF(humidityPct);
}

function humidityAddsF(humidityPct: number): number {
  if (humidityPct >= 60) return 9;
  if (humidityPct >= 50) return 6;
  if (humidityPct >= 40) return 3;
  return 0;
}

export function isCoveredByTable({ ageBand, heatSensitive }: RiskProfile): boolean {
  return ageBand === "18-64" && !heatSensitive;
}
