import pTimeout from "p-timeout";
import { planRecheck } from "../check-in/recheck";
import { allCheckIns } from "../db/check-ins";
import { allDays } from "../db/days";
import { drinksSince } from "../db/drinks";
import { isDrinkingTooFast } from "../hydration/progress";
import { activePlace } from "../places/location-setting";
import { watchForWipe } from "../privacy/watch-for-wipe";
import { isOnboarded } from "../profile/profile";
import type { Runtime } from "../runtime";
import { HOUR, SECOND } from "../time/durations";
import type { StoredHeat } from "../weather/current-readings";
import { storedHeat } from "../weather/stored-heat";
import { planShift } from "../work/plan-shift";
import { updateShift } from "../work/update-shift";
import { fitPlan } from "./fit-plan";
import type { NotificationKind, PlannedNotification } from "./notification";
import { planHeatWarnings } from "./plan-heat-warnings";
import { sentEntries } from "./plan-log";
import { planWater } from "./plan-water";
import { reconcile } from "./reconcile";

const DEADLINE = 15 * SECOND;

/** Brings a running shift and every pending notification into line with what is stored. */
export function replan(app: Runtime): Promise<void> {
  return inTurn(app, async () => {
    const { profile, location, planLog } = app.settings;
    if (!isOnboarded(profile.getState())) return;
    const wasWiped = watchForWipe(app);
    const access = await app.notifications.access();
    if (wasWiped()) return;

    const heat = storedHeat(app.db, activePlace(location.getState()), profile.getState());
    // First, so that no later failure can swallow an alert to stop work.
    await updateShift(app, heat, access.allowed);

    const now = app.now();
    const plan = fitPlan(wantedNotifications(app, heat, now), access, now);
    await reconcile(app.notifications, plan, app.now);
    // A run that outlived its deadline may have scheduled more after the wipe cleared them.
    if (wasWiped()) return app.notifications.clearAll();

    const coming = plan.filter(({ at }) => at > now).map(({ id, kind, at }) => ({ id, kind, at }));
    await planLog.remember({ entries: [...sentEntries(planLog.getState(), now), ...coming] });
  });
}

export function dismissNotifications(app: Runtime, kind: NotificationKind): Promise<void> {
  return inTurn(app, () => app.notifications.dismiss(kind));
}

export function clearNotifications(app: Runtime): Promise<void> {
  return inTurn(app, app.notifications.clearAll);
}

function wantedNotifications(
  { db, settings }: Runtime,
  heat: StoredHeat,
  now: number,
): PlannedNotification[] {
  const reminders = settings.reminders.getState();
  const water = planWater(reminders, settings.profile.getState(), allDays(db), now);
  const recentDrinks = drinksSince(db, now - HOUR);
  return [
    ...water.filter(({ at }) => !isDrinkingTooFast(recentDrinks, at)),
    ...planHeatWarnings(reminders, heat.hours, sentEntries(settings.planLog.getState(), now), now),
    ...planShift(settings.work.getState().shift),
    ...planRecheck(allCheckIns(db), now),
  ];
}

/** Never rejects: a drink that was saved must not look failed because its reminders did. */
function inTurn(app: Runtime, work: () => Promise<void>): Promise<void> {
  return app
    .notificationQueue(() => pTimeout(work(), { milliseconds: DEADLINE }))
    .catch(() => app.feedback.errorToast("Couldn't update reminders"));
}
