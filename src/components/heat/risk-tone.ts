import { riskLabel, type RiskLabel } from "@/lib/heat/risk-label";
import type { Tone } from "@/theme";

const TONES: Record<RiskLabel, Tone> = {
  Low: "low",
  Moderate: "moderate",
  High: "high",
  Extreme: "extreme",
};

export function riskTone(score: number): Tone {
  return TONES[riskLabel(score)];
}
