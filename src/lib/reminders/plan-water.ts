import { dayFrom, type Day } from "../diary/day";
import { GLASS, servingName } from "../hydration/drink";
import { remainingPhrase } from "../hydration/water-wording";
import type { Profile } from "../profile/profile";
import { clockTimeOf, dateKeyOf, daysAfter, instantOf, type ClockTime } from "../time/local-time";
import { expectedShare, isQuiet, quietHours } from "./daily-hours";
import type { PlannedNotification } from "./notification";
import type { ReminderSetting } from "./reminder-setting";

const DAYS_PLANNED = 7;

/**
 * A phone can't check the intake when a reminder fires, so each check is answered ahead: these are
 * the slots, from the start of today, at which the user would be behind if they drank no more.
 */
export function planWater(
  setting: ReminderSetting,
  profile: Profile,
  storedDays: Day[],
  now: number,
): PlannedNotification[] {
  if (!setting.enabled) return [];
  const today = dateKeyOf(now);
  const slots = slotTimes(setting);
  const drinkAction = `+${servingName(GLASS, profile.units)}`;

  return Array.from({ length: DAYS_PLANNED }, (_, ahead) => daysAfter(today, ahead)).flatMap(
    (dateKey) => {
      const day = dayFrom(storedDays, dateKey, profile);
      const body = reminderText(day, profile, dateKey === today);
      return slots
        .filter((time) => isBehind(day, expectedShare(setting.waking, time)))
        .flatMap((time): PlannedNotification[] => {
          const at = instantOf(dateKey, time);
          const isSkippedByClockChange = clockTimeOf(at) !== time;
          if (isSkippedByClockChange) return [];
          return [
            {
              id: `water-${at}`,
              kind: "water",
              at,
              title: "Time for some water",
              body,
              drinkAction,
            },
          ];
        });
    },
  );
}

function slotTimes(setting: ReminderSetting): ClockTime[] {
  return Array.from({ length: 24 }, (_, hour) => hour)
    .filter((hour) => hour % setting.intervalHours === 0)
    .map((hour) => `${String(hour).padStart(2, "0")}:00`)
    .filter((time) => !isQuiet(quietHours(setting), time));
}

function isBehind({ totalMl, goalMl, limitMl }: Day, share: number): boolean {
  const hasRoomForAGlass = limitMl === null || limitMl - totalMl >= GLASS.amountMl;
  return hasRoomForAGlass && totalMl < goalMl * share;
}

function reminderText(day: Day, { units }: Profile, isToday: boolean): string {
  const remaining = `${remainingPhrase(day, units)} today`;
  // A later day's goal doesn't hold its heat yet.
  return isToday || day.limitMl !== null ? `${remaining}.` : `${remaining}, more if it is hot.`;
}
