import { NewerVersionError } from "../newer-version-error";
import type { SqlConnection } from "../services";

// The schema's version is the number of steps applied. Add steps; never edit a released one.
const STEPS = [
  `CREATE TABLE drinks (
     id TEXT PRIMARY KEY,
     at INTEGER NOT NULL,
     dateKey TEXT NOT NULL,
     time TEXT NOT NULL,
     loggedAt INTEGER NOT NULL,
     amountMl INTEGER NOT NULL CHECK (amountMl BETWEEN 50 AND 2000),
     source TEXT NOT NULL
   );
   CREATE INDEX drinksByDay ON drinks (dateKey, amountMl);

   CREATE TABLE readings (
     id INTEGER PRIMARY KEY,
     at INTEGER NOT NULL,
     dateKey TEXT NOT NULL,
     time TEXT NOT NULL,
     origin TEXT NOT NULL,
     placeName TEXT,
     lat REAL,
     lon REAL,
     tempC REAL NOT NULL,
     feelsLikeC REAL NOT NULL,
     humidityPct REAL NOT NULL,
     uvIndex REAL
   );
   CREATE INDEX readingsByDay ON readings (dateKey);
   CREATE INDEX readingsByOrigin ON readings (origin, lat, lon);

   CREATE TABLE forecastHours (
     readingId INTEGER NOT NULL REFERENCES readings ON DELETE CASCADE,
     at INTEGER NOT NULL,
     dateKey TEXT NOT NULL,
     utcOffsetMin INTEGER NOT NULL,
     tempC REAL NOT NULL,
     humidityPct REAL NOT NULL,
     uvIndex REAL,
     PRIMARY KEY (readingId, at)
   ) WITHOUT ROWID;
   CREATE INDEX forecastHoursByDay ON forecastHours (dateKey);

   CREATE TABLE checkIns (
     id INTEGER PRIMARY KEY,
     at INTEGER NOT NULL,
     dateKey TEXT NOT NULL,
     time TEXT NOT NULL,
     symptoms TEXT NOT NULL,
     trend TEXT,
     riskScore INTEGER
   );

   CREATE TABLE days (
     dateKey TEXT PRIMARY KEY,
     personalPoints INTEGER NOT NULL,
     goalMl INTEGER NOT NULL,
     limitMl INTEGER,
     maxTempC REAL,
     maxTempOrigin TEXT,
     maxTempPlace TEXT,
     maxRisk INTEGER,
     maxRiskOrigin TEXT
   )`,
];

export function migrate(connection: SqlConnection): void {
  const [row] = connection.getAllSync<{ user_version: number }>("PRAGMA user_version", []);
  const version = row?.user_version ?? 0;
  if (version > STEPS.length) throw new NewerVersionError();
  if (version === STEPS.length) return;

  connection.withTransactionSync(() => {
    STEPS.slice(version).forEach((step) => connection.execSync(step));
    connection.execSync(`PRAGMA user_version = ${STEPS.length}`);
  });
}
