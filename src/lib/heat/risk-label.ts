export type RiskLabel = "Low" | "Moderate" | "High" | "Extreme";

/** The lowest score of each band. */
export const BAND_START: Record<RiskLabel, number> = {
  Low: 0,
  Moderate: 25,
  High: 50,
  Extreme: 75,
};

export function riskLabel(score: number): RiskLabel {
  if (score >= BAND_START.Extreme) return "Extreme";
  if (score >= BAND_START.High) return "High";
  if (score >= BAND_START.Moderate) return "Moderate";
  return "Low";
}

export function isSafe(score: number): boolean {
  return score < BAND_START.High;
}

export function formatScore(score: number): string {
  return `${score}, ${riskLabel(score)}`;
}
