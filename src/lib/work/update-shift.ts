import { activePlace } from "../places/location-setting";
import type { Runtime } from "../runtime";
import { currentReadings, type StoredHeat } from "../weather/current-readings";
import { isTyped } from "../weather/reading";
import { followReadings } from "./follow-readings";

/** Moves a running shift on to the latest readings, and alerts at once if its plan changed. */
export async function updateShift(
  app: Runtime,
  heat: StoredHeat,
  canAlert: boolean,
): Promise<void> {
  const now = app.now();
  const work = app.settings.work.getState();
  const profile = app.settings.profile.getState();
  const location = app.settings.location.getState();

  // GPS goes where the worker goes, but another saved city may only be looked at.
  const isElsewhere =
    location.mode === "manual" && activePlace(location)?.placeName !== work.shift?.placeName;
  const readings = currentReadings(heat, profile, now).filter(
    (reading) => isTyped(reading) || !isElsewhere,
  );

  const update = followReadings(work, readings, profile, now);
  if (!update) return;
  await app.settings.work.remember(update.work);
  if (update.alert && canAlert) await app.notifications.show(update.alert);
}
