import { activePlace } from "../places/location-setting";
import { dismissNotifications, replan } from "../reminders/replan";
import type { Runtime } from "../runtime";
import { shiftReadingSchema, type Job, type Shift, type WorkSetting } from "./shift";

/** A running shift follows the choice. */
export async function chooseJob(
  app: Runtime,
  choice: Partial<Pick<WorkSetting, "sun" | "workload">>,
): Promise<void> {
  await app.settings.work.save(choice);
  void replan(app);
}

export async function startShift(app: Runtime, job: Job): Promise<void> {
  const now = app.now();
  const shift: Shift = {
    ...job,
    reading: shiftReadingSchema.parse(job.reading),
    startedAt: now,
    placeName: activePlace(app.settings.location.getState())?.placeName ?? null,
    anchor: { activity: "work", from: now },
  };
  await app.settings.work.save({ shift, stoppedAt: null });
  void replan(app);
}

export async function endShift(app: Runtime): Promise<void> {
  await app.settings.work.save({ shift: null, stoppedAt: null });
  void replan(app);
  void dismissNotifications(app, "shift");
}
