import { feverThreshold } from "../emergency/first-aid";
import type { Units } from "../units";
import type { Feeling, Symptom, Trend } from "./check-in";

export const TREND_NAMES: Record<Trend, string> = {
  better: "Better",
  same: "No better",
  worse: "Worse",
};

export function symptomName(symptom: Symptom, units: Units): string {
  const names: Record<Symptom, string> = {
    confusion: "Confusion or slurred speech",
    collapse: "Seizure or passing out",
    hotSkin: "Very hot skin",
    fever: `Body at ${feverThreshold(units)} or more`,
    vomiting: "Vomiting",
    headache: "Headache",
    dizziness: "Dizziness",
    weakness: "Weakness",
    nausea: "Nausea",
    cramps: "Cramps",
    sweating: "Heavy sweat or clammy skin",
    thirst: "Strong thirst or little urine",
    fastPulse: "Fast weak pulse",
  };
  return names[symptom];
}

/** The parts of a check-in in words, such as ["No better", "Headache"]. */
export function feelingWords({ symptoms, trend }: Feeling, units: Units): string[] {
  const words = symptoms.map((symptom) => symptomName(symptom, units));
  if (trend) return [TREND_NAMES[trend], ...words];
  return words.length > 0 ? words : ["Felt fine"];
}
