import pTimeout from "p-timeout";
import { watchForWipe } from "../privacy/watch-for-wipe";
import type { Runtime } from "../runtime";
import type { Position, Precision } from "../services";
import { SECOND } from "../time/durations";
import { distanceKm } from "./distance";
import type { LocationSetting } from "./location-setting";
import { namePosition } from "./name-position";
import type { Place } from "./place";

// Location requests have no timeout of their own.
const DEADLINE: Record<Precision, number> = { rough: 8 * SECOND, exact: 20 * SECOND };
// Closer than the stored fix was rounded, so there is no need to load the city list.
const SAME_SPOT_KM = 1;
// A trip across town is no move: it must not cost an offline user the stored forecast.
const SAME_WEATHER_KM = 10;

/** Asks where the phone is and saves the place, rounded. Returns the position as it came. */
export async function updateFix(
  app: Runtime,
  precision: Precision = "rough",
): Promise<Position | null> {
  const { location } = app.settings;
  const wasWiped = watchForWipe(app);
  const answer = await pTimeout(app.location.position(precision), {
    milliseconds: DEADLINE[precision],
  }).catch(() => "lost" as const);
  if (wasWiped()) return null;

  if (typeof answer === "string") {
    await location.remember({ gps: answer });
    return null;
  }
  let { fix, area } = location.getState();
  if (!fix || distanceKm(fix, answer) > SAME_SPOT_KM) fix = namePosition(answer);
  if (!area || distanceKm(area, answer) > SAME_WEATHER_KM) area = fix;
  await location.remember({ gps: "found", fix, fixedAt: answer.at, area });
  return answer;
}

/** Asks for permission and follows GPS, unless location turns out to be off. */
export async function chooseGps(app: Runtime): Promise<LocationSetting["gps"]> {
  const { location } = app.settings;
  const cityBefore = location.getState().city;
  await app.location.requestPermission();
  await updateFix(app);

  const { gps, city } = location.getState();
  // A city chosen while GPS was still searching is the later choice, and stands.
  if (gps !== "off" && city === cityBefore) await location.save({ mode: "gps" });
  return gps;
}

export function chooseCity(app: Runtime, city: Place): Promise<void> {
  return app.settings.location.save({ mode: "manual", city });
}
