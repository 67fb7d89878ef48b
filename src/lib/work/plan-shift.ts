import type { PlannedNotification } from "../reminders/notification";
import { FRESH_FOR } from "../weather/current-readings";
import { periodsOf, shiftEnd, type Shift } from "./shift";
import { OLD_READING_ADVICE, periodInstruction } from "./work-wording";

/** A shift's alerts. The user asked for them, so they ignore quiet hours. */
export function planShift(shift: Shift | null): PlannedNotification[] {
  if (!shift) return [];

  const [, ...laterPeriods] = periodsOf(shift);
  const changes = laterPeriods.map((period) => {
    const title = period.activity === "rest" ? "Time to rest" : "Rest is over";
    return shiftAlert("change", period.from, title, periodInstruction(period));
  });
  return [
    ...changes,
    shiftAlert("reading", shift.reading.at + FRESH_FOR, "Take a new reading", OLD_READING_ADVICE),
    shiftAlert(
      "end",
      shiftEnd(shift),
      "Shift ended",
      "12 hours have passed, so the alerts have stopped.",
    ),
  ].filter(({ at }) => at <= shiftEnd(shift));
}

export function shiftAlert(
  reason: string,
  at: number,
  title: string,
  body: string,
): PlannedNotification {
  return { id: `shift-${reason}-${at}`, kind: "shift", at, title, body, exact: true };
}
