import type { HeatFigure } from "../diary/day";
import type { ForecastHour } from "../heat/hours";
import { dateKeyOf, type DateKey } from "../time/local-time";
import type { Database } from "./database";

export function hoursOf(db: Database, readingId: number): ForecastHour[] {
  return db.all(
    `SELECT at, utcOffsetMin, tempC, humidityPct, uvIndex
     FROM forecastHours WHERE readingId = ? ORDER BY at`,
    readingId,
  );
}

/** A diary day's hours, from the latest forecast that has any. */
export function forecastOn(db: Database, dateKey: DateKey): HeatFigure[] {
  return db.all(
    `SELECT 'forecast' AS origin, placeName, hour.tempC, hour.humidityPct, hour.uvIndex
     FROM forecastHours AS hour JOIN readings ON readings.id = readingId
     WHERE hour.dateKey = ?1
       AND readingId = (SELECT max(readingId) FROM forecastHours WHERE dateKey = ?1)`,
    dateKey,
  );
}

export function insertHours(db: Database, readingId: number, hours: ForecastHour[]): void {
  db.run(
    `INSERT INTO forecastHours (readingId, at, dateKey, utcOffsetMin, tempC, humidityPct, uvIndex)
     VALUES ${hours.map(() => "(?, ?, ?, ?, ?, ?, ?)").join(", ")}`,
    ...hours.flatMap((hour) => [
      readingId,
      hour.at,
      dateKeyOf(hour.at),
      hour.utcOffsetMin,
      hour.tempC,
      hour.humidityPct,
      hour.uvIndex,
    ]),
  );
}
