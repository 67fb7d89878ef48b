import { updateFix } from "../places/locate";
import { namePosition } from "../places/name-position";
import { regionAndCountry } from "../places/place";
import type { Runtime } from "../runtime";
import { clockTimeOf } from "../time/local-time";

/** The exact position lives only here, in memory. */
export type Whereabouts = { at: number; place: string; coordinates: string; quality: string };

export async function findWhereabouts(app: Runtime): Promise<Whereabouts | null> {
  const position = await updateFix(app, "exact");
  if (!position) return null;

  const place = namePosition(position);
  // Close to a border, the nearest town may be on the other side.
  const area = place.neighbourCode ? null : regionAndCountry(place);
  const accuracy = position.accuracyM ? `, to within ${Math.ceil(position.accuracyM)} m` : "";
  return {
    at: position.at,
    place: [place.placeName, area].filter(Boolean).join(", "),
    coordinates: `${position.lat.toFixed(5)}, ${position.lon.toFixed(5)}`,
    quality: `GPS at ${clockTimeOf(position.at)}${accuracy}`,
  };
}

export function helpMessage(whereabouts: Whereabouts | null): string {
  const plea = "I need help: someone here is ill from the heat. Please call me now.";
  if (!whereabouts) return plea;
  return `${plea} Position: ${whereabouts.coordinates} (${whereabouts.quality}). ${whereabouts.place}.`;
}
