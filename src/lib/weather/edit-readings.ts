import { daysForecastBy } from "../db/forecast-hours";
import { deleteReading, insertReading } from "../db/readings";
import { changeDiary } from "../diary/change-diary";
import { heatIndexC } from "../heat/heat-index";
import { recentFix } from "../places/location-setting";
import type { Runtime } from "../runtime";
import { HOUR } from "../time/durations";
import { stampOf } from "../time/local-time";
import type { Reading } from "./reading";
import type { TypedReading } from "./reading-form";

export function addTypedReading(app: Runtime, typed: TypedReading): void {
  const stamp = stampOf(app.now());
  // A saved city doesn't tell where the thermometer is, so only GPS names the place.
  const fix = recentFix(app.settings.location.getState(), HOUR, stamp.at);
  const reading = {
    ...typed,
    ...stamp,
    feelsLikeC: heatIndexC(typed.tempC, typed.humidityPct),
    placeName: fix?.placeName ?? null,
  };
  changeDiary(app, "heat", [stamp.dateKey], () => insertReading(app.db, reading));
}

export function removeReading(app: Runtime, reading: Reading): void {
  const days = [reading.dateKey, ...daysForecastBy(app.db, reading.id)];
  changeDiary(app, "heat", days, () => deleteReading(app.db, reading.id));
}
