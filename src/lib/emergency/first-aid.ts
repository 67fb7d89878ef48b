import type { Units } from "../units";

// The sources are listed in docs/numbers.md.

export function feverThreshold(units: Units): string {
  return units === "metric" ? "39.4 °C" : "103 °F";
}

export function strokeSigns(units: Units): string[] {
  return [
    "Confused, acting oddly or slurring",
    "A seizure, or passing out",
    "Hot skin, dry or sweating",
    `Body at ${feverThreshold(units)} or more`,
  ];
}

export const EXHAUSTION_SIGNS = [
  "Heavy sweat; cool, pale, clammy skin",
  "Headache, dizzy, weak or thirsty",
  "Nausea or cramps. Call if vomiting",
  "Fast, weak pulse; little urine",
];

export const STROKE_STEPS = [
  "Call an ambulance. Start cooling at once.",
  "Move them to shade or a cool room. Take off outer clothes.",
  "If it is safe, put them in cool water up to the neck. Stop when their mind clears, or after 15 minutes.",
  "If you can't, soak their skin and clothes and fan them. Put ice or cold cloths on neck, armpits and groin.",
  "Stay with them. If they are unconscious, lay them on their side. If they aren't breathing normally, start CPR.",
  "Give no drink if they are confused, drowsy, vomiting or unconscious. Give no aspirin or paracetamol.",
];

export const EXHAUSTION_STEPS = [
  "Get to a cool place.",
  "Take off extra clothes.",
  "Take sips of cool water.",
  "Wet the skin and fan it.",
  "Keep someone close by.",
  "Call an ambulance if there is vomiting, it gets worse, or it is no better in 30 minutes.",
];

export const COOL_PLACE_TIPS = [
  "Go into the nearest cooled building: a shop, library, hotel or station.",
  "Outside, use the shadow of a building, a bridge or thick trees.",
  "Get off tarmac, sand and metal. With no shade, hold up a sheet or umbrella.",
  "A car helps only while its air conditioning runs. Never leave anyone in a parked one.",
];
