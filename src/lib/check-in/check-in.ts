import type { Stamp } from "../time/local-time";

/** Signs of heat stroke, and vomiting. Any one of them means calling an ambulance. */
export const URGENT_SYMPTOMS = ["confusion", "collapse", "hotSkin", "fever", "vomiting"] as const;

export const EXHAUSTION_SYMPTOMS = [
  "headache",
  "dizziness",
  "weakness",
  "nausea",
  "cramps",
  "sweating",
  "thirst",
  "fastPulse",
] as const;

export type Symptom = (typeof URGENT_SYMPTOMS)[number] | (typeof EXHAUSTION_SYMPTOMS)[number];
export type Trend = "better" | "same" | "worse";

/** `trend` is only asked at a recheck. */
export type Feeling = { symptoms: Symptom[]; trend: Trend | null };

/** `riskScore` is null when there was no fresh reading. */
export type CheckIn = Feeling & Stamp & { id: number; riskScore: number | null };

export function triage({ symptoms, trend }: Feeling): "call" | "cool" | "fine" {
  const hasUrgentSign = URGENT_SYMPTOMS.some((sign) => symptoms.includes(sign));
  if (hasUrgentSign || trend === "same" || trend === "worse") return "call";
  return symptoms.length > 0 ? "cool" : "fine";
}
