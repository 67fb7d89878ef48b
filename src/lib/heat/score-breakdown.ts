import { round, sum } from "../numbers";
import { heatIndexC } from "./heat-index";
import {
  heatPoints,
  MAX_HEAT_POINTS,
  MAX_UV_POINTS,
  personalFactors,
  POINTS_PER_FACTOR,
  riskScore,
  uvPoints,
  type Conditions,
  type PersonalFactor,
  type RiskProfile,
} from "./risk-score";

export type Factor = "temperature" | "humidity" | "uv" | PersonalFactor | "cap";

type Part = { factor: Factor; points: number };
type Breakdown = { score: number; parts: Part[]; caps: string[] };

/** Splits a score into whole points that add up to it, and says which caps cut it. */
export function scoreBreakdown(conditions: Conditions, profile: RiskProfile): Breakdown {
  const { tempC, humidityPct, uvIndex } = conditions;
  const air = heatPoints(tempC);
  const humidAir = heatPoints(heatIndexC(tempC, humidityPct));

  // Rounding the running total, not each part, keeps the sum equal to the score.
  const parts: Part[] = [
    { factor: "temperature", points: round(air) },
    { factor: "humidity", points: round(humidAir) - round(air) },
    { factor: "uv", points: round(humidAir + uvPoints(uvIndex)) - round(humidAir) },
    ...personalFactors(profile).map((factor) => ({ factor, points: POINTS_PER_FACTOR })),
  ];

  const score = riskScore(conditions, profile);
  const excess = sum(parts.map((part) => part.points)) - score;
  if (excess > 0) parts.push({ factor: "cap", points: -excess });

  const caps: string[] = [];
  if (Math.max(air, humidAir) === MAX_HEAT_POINTS) {
    caps.push(`Heat is capped at ${MAX_HEAT_POINTS} points, though the danger keeps rising.`);
  }
  if (uvIndex !== null && uvIndex > MAX_UV_POINTS) {
    caps.push(`UV is capped at ${MAX_UV_POINTS} points.`);
  }
  return { score, parts, caps };
}
