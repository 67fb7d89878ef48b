import type { Day } from "../diary/day";
import type { DateKey } from "../time/local-time";
import type { Database } from "./database";

// The total is summed on reading, so it can never differ from the drinks.
const SELECT_DAYS = `
  SELECT *,
    (SELECT coalesce(sum(amountMl), 0) FROM drinks WHERE dateKey = days.dateKey) AS totalMl,
    (SELECT count(*) FROM checkIns WHERE dateKey = days.dateKey) AS checkInCount
  FROM days`;

export function allDays(db: Database): Day[] {
  return db.all(`${SELECT_DAYS} ORDER BY dateKey`);
}

export function findDay(db: Database, dateKey: DateKey): Day | undefined {
  return db.all<Day>(`${SELECT_DAYS} WHERE dateKey = ?`, dateKey)[0];
}

export function saveDay(db: Database, day: Day): void {
  db.run(
    `REPLACE INTO days (dateKey, personalPoints, goalMl, limitMl,
       maxTempC, maxTempOrigin, maxTempPlace, maxRisk, maxRiskOrigin)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    day.dateKey,
    day.personalPoints,
    day.goalMl,
    day.limitMl,
    day.maxTempC,
    day.maxTempOrigin,
    day.maxTempPlace,
    day.maxRisk,
    day.maxRiskOrigin,
  );
}

/** Deletes the days before this one, with all that they hold. */
export function deleteBefore(db: Database, dateKey: DateKey): void {
  for (const table of ["drinks", "readings", "checkIns", "days"]) {
    db.run(`DELETE FROM ${table} WHERE dateKey < ?`, dateKey);
  }
}
