import type { HeatFigure } from "../diary/day";
import type { ForecastHour } from "../heat/hours";
import type { Coordinates } from "../places/place";
import type { DateKey } from "../time/local-time";
import { placeStamp } from "../time/place-clock";
import type { Database } from "./database";

export function hoursOf(db: Database, readingId: number): ForecastHour[] {
  return db.all(
    `SELECT at, utcOffsetMin, tempC, humidityPct, uvIndex
     FROM forecastHours WHERE readingId = ? ORDER BY at`,
    readingId,
  );
}

/** A date's hours from the latest forecast that has any: this place's, or else any place's. */
export function forecastOn(
  db: Database,
  dateKey: DateKey,
  place: Coordinates | null,
): HeatFigure[] {
  return db.all(
    `SELECT 'forecast' AS origin, placeName, hour.tempC, hour.humidityPct, hour.uvIndex
     FROM forecastHours AS hour JOIN readings ON readings.id = readingId
     WHERE hour.dateKey = ?1 AND readingId = coalesce(
       (SELECT max(id) FROM readings WHERE origin = 'weather' AND lat = ?2 AND lon = ?3
          AND EXISTS (SELECT 1 FROM forecastHours WHERE readingId = id AND dateKey = ?1)),
       (SELECT max(readingId) FROM forecastHours WHERE dateKey = ?1))`,
    dateKey,
    place?.lat ?? null,
    place?.lon ?? null,
  );
}

/** The diary days that a reading's forecast reaches. */
export function daysForecastBy(db: Database, readingId: number): DateKey[] {
  return db
    .all<{ dateKey: DateKey }>(
      "SELECT DISTINCT dateKey FROM forecastHours JOIN days USING (dateKey) WHERE readingId = ?",
      readingId,
    )
    .map(({ dateKey }) => dateKey);
}

export function insertHours(db: Database, readingId: number, hours: ForecastHour[]): void {
  db.run(
    `INSERT INTO forecastHours (readingId, at, dateKey, utcOffsetMin, tempC, humidityPct, uvIndex)
     VALUES ${hours.map(() => "(?, ?, ?, ?, ?, ?, ?)").join(", ")}`,
    ...hours.flatMap((hour) => [
      readingId,
      hour.at,
      placeStamp(hour.at, hour.utcOffsetMin).dateKey,
      hour.utcOffsetMin,
      hour.tempC,
      hour.humidityPct,
      hour.uvIndex,
    ]),
  );
}
