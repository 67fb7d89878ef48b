import { findDay, saveDay } from "../db/days";
import { forecastOn } from "../db/forecast-hours";
import { readingsOn } from "../db/readings";
import { personalPoints } from "../heat/risk-score";
import { revisedGoalMl } from "../hydration/water-goal";
import { activePlace } from "../places/location-setting";
import { queryKeys, type Topic } from "../query-keys";
import { replan } from "../reminders/replan";
import type { Runtime } from "../runtime";
import { dateKeyOf, type DateKey } from "../time/local-time";
import { blankDay, dayMaxima } from "./day";

/**
 * Every change to the diary goes through here. The change and its days' summaries are written in
 * one transaction; only then do the screens and the notifications follow.
 */
export function changeDiary(app: Runtime, topic: Topic, days: DateKey[], write: () => void): void {
  app.db.transaction(() => {
    write();
    new Set(days).forEach((dateKey) => updateSummary(app, topic, dateKey));
  });
  for (const queryKey of [queryKeys.topic(topic), queryKeys.days]) {
    // What no screen is showing is dropped, or it would flash by when one opens.
    app.queryClient.removeQueries({ queryKey, type: "inactive" });
    void app.queryClient.invalidateQueries({ queryKey });
  }
  void replan(app);
}

function updateSummary(app: Runtime, topic: Topic, dateKey: DateKey): void {
  const profile = app.settings.profile.getState();
  const stored = findDay(app.db, dateKey);
  const day = stored ?? blankDay(dateKey, profile);
  // A past day keeps the profile and the goal that it had.
  const isToday = dateKey === dateKeyOf(app.now());

  if (isToday) {
    day.personalPoints = personalPoints(profile);
    day.limitMl = profile.fluidLimitMl;
  }
  if (topic === "heat" || (isToday && !stored)) {
    const place = isToday ? activePlace(app.settings.location.getState()) : null;
    const figures = [...readingsOn(app.db, dateKey), ...forecastOn(app.db, dateKey, place)];
    Object.assign(day, dayMaxima(figures, day.personalPoints));
  }
  if (isToday) day.goalMl = revisedGoalMl(profile, day.maxRisk, day);

  saveDay(app.db, day);
}
