import type { Coordinates } from "../places/place";
import type { DateKey } from "../time/local-time";
import type { Reading } from "../weather/reading";
import type { Database } from "./database";

/** Latest first. */
export function readingsOn(db: Database, dateKey: DateKey): Reading[] {
  return db.all("SELECT * FROM readings WHERE dateKey = ? ORDER BY id DESC", dateKey);
}

export function latestWeather(db: Database, { lat, lon }: Coordinates): Reading | undefined {
  return db.all<Reading>(
    "SELECT * FROM readings WHERE origin = 'weather' AND lat = ? AND lon = ? ORDER BY id DESC LIMIT 1",
    lat,
    lon,
  )[0];
}

/** The latest typed outdoors and the latest typed indoors. */
export function latestTypedReadings(db: Database): Reading[] {
  return db.all(
    `SELECT * FROM readings WHERE id IN
       (SELECT max(id) FROM readings WHERE origin IN ('outdoor', 'indoor') GROUP BY origin)`,
  );
}

/** Returns the new reading's id. */
export function insertReading(
  db: Database,
  reading: Omit<Reading, "id"> & Partial<Coordinates>,
): number {
  return db.run(
    `INSERT INTO readings (at, dateKey, time, origin, placeName, lat, lon,
       tempC, feelsLikeC, humidityPct, uvIndex)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    reading.at,
    reading.dateKey,
    reading.time,
    reading.origin,
    reading.placeName,
    reading.lat ?? null,
    reading.lon ?? null,
    reading.tempC,
    reading.feelsLikeC,
    reading.humidityPct,
    reading.uvIndex,
  ).lastInsertRowId;
}

/** The forecast hours that came with it go too. */
export function deleteReading(db: Database, id: number): void {
  db.run("DELETE FROM readings WHERE id = ?", id);
}
