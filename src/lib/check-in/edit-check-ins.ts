import { deleteCheckIn, insertCheckIn } from "../db/check-ins";
import { changeDiary } from "../diary/change-diary";
import { dismissNotifications } from "../reminders/replan";
import type { Runtime } from "../runtime";
import { stampOf } from "../time/local-time";
import type { CheckIn, Feeling } from "./check-in";

export function saveCheckIn(app: Runtime, answers: Feeling & Pick<CheckIn, "riskScore">): void {
  const checkIn = { ...answers, ...stampOf(app.now()) };
  changeDiary(app, "checkIns", [checkIn.dateKey], () => insertCheckIn(app.db, checkIn));
  void dismissNotifications(app, "recheck");
}

export function removeCheckIn(app: Runtime, checkIn: CheckIn): void {
  changeDiary(app, "checkIns", [checkIn.dateKey], () => deleteCheckIn(app.db, checkIn.id));
}
