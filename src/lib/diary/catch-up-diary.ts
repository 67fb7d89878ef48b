import { deleteBefore } from "../db/days";
import type { Runtime } from "../runtime";
import { dateKeyOf } from "../time/local-time";
import { oldestDayKept } from "../time/week";
import { changeDiary } from "./change-diary";

/** Drops what is over a week old, and works out today's maxima and goal from what is stored. */
export function catchUpDiary(app: Runtime): void {
  const today = dateKeyOf(app.now());
  changeDiary(app, "heat", [today], () => deleteBefore(app.db, oldestDayKept(today)));
}
