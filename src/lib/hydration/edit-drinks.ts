import { nanoid } from "nanoid/non-secure";
import { deleteDrink, insertDrink, updateDrink } from "../db/drinks";
import { changeDiary } from "../diary/change-diary";
import { dismissNotifications } from "../reminders/replan";
import type { Runtime } from "../runtime";
import { instantOf, stampOf, type Stamp } from "../time/local-time";
import type { Drink, Serving } from "./drink";
import { isSameTime, type DrinkDetails } from "./drink-form";

/** Logs a drink, now unless it has a stamp. One with an id is logged once, however often it comes. */
export function logDrink(app: Runtime, drink: Serving & Partial<Drink>): void {
  const now = app.now();
  saveDrink(app, { id: nanoid(), loggedAt: now, ...stampOf(now), ...drink });
  void dismissNotifications(app, "water");
}

export function logCustomDrink(app: Runtime, details: DrinkDetails): void {
  logDrink(app, { ...details, at: movedInstant(stampOf(app.now()), details), source: "custom" });
}

export function editDrink(
  app: Runtime,
  { drink, details }: { drink: Drink; details: DrinkDetails },
): void {
  const edited: Drink = {
    ...drink,
    ...details,
    at: movedInstant(drink, details),
    source: details.amountMl === drink.amountMl ? drink.source : "custom",
  };
  changeDiary(app, "drinks", [drink.dateKey, edited.dateKey], () => updateDrink(app.db, edited));
}

export function removeDrink(app: Runtime, drink: Drink): void {
  changeDiary(app, "drinks", [drink.dateKey], () => deleteDrink(app.db, drink.id));
}

export function saveDrink(app: Runtime, drink: Drink): void {
  changeDiary(app, "drinks", [drink.dateKey], () => insertDrink(app.db, drink));
}

function movedInstant(from: Stamp, to: DrinkDetails): number {
  return isSameTime(from, to) ? from.at : instantOf(to.dateKey, to.time);
}
