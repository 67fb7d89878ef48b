import type { Drink } from "../hydration/drink";
import type { DateKey } from "../time/local-time";
import type { Database } from "./database";

/** Latest first. */
export function drinksOn(db: Database, dateKey: DateKey): Drink[] {
  return db.all("SELECT * FROM drinks WHERE dateKey = ? ORDER BY at DESC, rowid DESC", dateKey);
}

/** Those drunk or logged since then, the last logged first. */
export function drinksSince(db: Database, since: number): Drink[] {
  return db.all(
    "SELECT * FROM drinks WHERE max(at, loggedAt) >= ? ORDER BY loggedAt DESC, rowid DESC",
    since,
  );
}

export function insertDrink(db: Database, drink: Drink): void {
  db.run(
    `INSERT INTO drinks (id, at, dateKey, time, loggedAt, amountMl, source)
     VALUES (?, ?, ?, ?, ?, ?, ?) ON CONFLICT (id) DO NOTHING`,
    drink.id,
    drink.at,
    drink.dateKey,
    drink.time,
    drink.loggedAt,
    drink.amountMl,
    drink.source,
  );
}

export function updateDrink(db: Database, drink: Drink): void {
  db.run(
    "UPDATE drinks SET at = ?, dateKey = ?, time = ?, amountMl = ?, source = ? WHERE id = ?",
    drink.at,
    drink.dateKey,
    drink.time,
    drink.amountMl,
    drink.source,
    drink.id,
  );
}

export function deleteDrink(db: Database, id: string): void {
  db.run("DELETE FROM drinks WHERE id = ?", id);
}
