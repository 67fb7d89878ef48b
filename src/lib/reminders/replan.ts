import pTimeout from "p-timeout";
import { planRecheck } from "../check-in/recheck";
import { allCheckIns } from "../db/check-ins";
import { allDays } from "../db/days";
import { activePlace } from "../places/location-setting";
import { watchForWipe } from "../privacy/watch-for-wipe";
import { isOnboarded } from "../profile/profile";
import type { Runtime } from "../runtime";
import { SECOND } from "../time/durations";
import { currentReadings } from "../weather/current-readings";
import { storedHeat } from "../weather/stored-heat";
import { followReadings } from "../work/follow-readings";
import { planShift } from "../work/plan-shift";
import { fitPlan } from "./fit-plan";
import type { NotificationKind } from "./notification";
import { planHeatWarnings } from "./plan-heat-warnings";
import { sentEntries } from "./plan-log";
import { planWater } from "./plan-water";
import { reconcile } from "./reconcile";

const DEADLINE = 15 * SECOND;

/** Brings a running shift and every pending notification into line with what is stored. */
export function replan(app: Runtime): Promise<void> {
  return inTurn(app, async () => {
    const { settings, db, notifications } = app;
    if (!isOnboarded(settings.profile.getState())) return;
    const wasWiped = watchForWipe(app);
    const access = await notifications.access();
    if (wasWiped()) return;

    const now = app.now();
    const profile = settings.profile.getState();
    const reminders = settings.reminders.getState();
    const log = settings.planLog.getState();
    const heat = storedHeat(db, activePlace(settings.location.getState()), profile);
    const update = followReadings(
      settings.work.getState(),
      currentReadings(heat, profile, now),
      profile,
      now,
    );
    if (update) await settings.work.remember(update.work);
    if (wasWiped()) return;

    const wanted = [
      ...planWater(reminders, profile, allDays(db), now),
      ...planHeatWarnings(reminders, heat.hours),
      ...planShift(settings.work.getState().shift),
      ...planRecheck(allCheckIns(db), now),
    ];
    const plan = fitPlan(wanted, access, log, now);
    await reconcile(notifications, plan, app.now);
    if (update?.alert && access.allowed) await notifications.show(update.alert);
    if (wasWiped()) return;

    const coming = plan.filter(({ at }) => at > now).map(({ id, kind, at }) => ({ id, kind, at }));
    await settings.planLog.remember({ entries: [...sentEntries(log, now), ...coming] });
  });
}

export function dismissNotifications(app: Runtime, kind: NotificationKind): Promise<void> {
  return inTurn(app, () => app.notifications.dismiss(kind));
}

export function clearNotifications(app: Runtime): Promise<void> {
  return inTurn(app, app.notifications.clearAll);
}

/** Never rejects: a drink that was saved must not look failed because its reminders did. */
function inTurn(app: Runtime, work: () => Promise<void>): Promise<void> {
  return app
    .notificationQueue(() => pTimeout(work(), { milliseconds: DEADLINE }))
    .catch(() => app.feedback.errorToast("Couldn't update reminders"));
}
