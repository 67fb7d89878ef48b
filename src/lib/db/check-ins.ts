import type { CheckIn } from "../check-in/check-in";
import type { Database } from "./database";

type CheckInRow = Omit<CheckIn, "symptoms"> & { symptoms: string };

/** Latest first. */
export function allCheckIns(db: Database): CheckIn[] {
  return db
    .all<CheckInRow>("SELECT * FROM checkIns ORDER BY id DESC")
    .map((row) => ({ ...row, symptoms: JSON.parse(row.symptoms) }));
}

export function insertCheckIn(db: Database, checkIn: Omit<CheckIn, "id">): void {
  db.run(
    "INSERT INTO checkIns (at, dateKey, time, symptoms, trend, riskScore) VALUES (?, ?, ?, ?, ?, ?)",
    checkIn.at,
    checkIn.dateKey,
    checkIn.time,
    JSON.stringify(checkIn.symptoms),
    checkIn.trend,
    checkIn.riskScore,
  );
}

export function deleteCheckIn(db: Database, id: number): void {
  db.run("DELETE FROM checkIns WHERE id = ?", id);
}
