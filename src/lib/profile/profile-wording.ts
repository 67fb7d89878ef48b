import { formatVolume, formatWeight } from "../units";
import { ACTIVITY_NAMES, AGE_NAMES, type Profile } from "./profile";

export function profileSummary(profile: Profile): string {
  const { weightKg, fluidLimitMl, units } = profile;
  return [
    `Age ${AGE_NAMES[profile.ageBand].toLowerCase()}`,
    weightKg !== null && formatWeight(weightKg, units),
    `${ACTIVITY_NAMES[profile.activity]} activity`,
    profile.heatSensitive && "Heat-sensitive condition",
    fluidLimitMl !== null && `Fluid limit ${formatVolume(fluidLimitMl, units)} a day`,
  ]
    .filter(Boolean)
    .join(" · ");
}
