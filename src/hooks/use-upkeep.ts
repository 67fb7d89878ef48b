import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { catchUpDiary } from "@/lib/diary/catch-up-diary";
import { activePlace } from "@/lib/places/location-setting";
import { replan } from "@/lib/reminders/replan";
import { MINUTE } from "@/lib/time/durations";
import { useAction } from "./use-action";
import { useNow } from "./use-now";
import { useRuntime } from "./use-runtime";
import { useSetting } from "./use-settings";
import { useAutomaticRefresh } from "./use-weather-refresh";

// In every time zone, days and forecast hours begin on a quarter hour.
const QUARTER_HOUR = 15 * MINUTE;

/** Keeps the diary, the weather and the notifications current for as long as the app is open. */
export function useUpkeep(): void {
  const app = useRuntime();
  const quarter = Math.floor(useNow() / QUARTER_HOUR);
  const place = useSetting("location", activePlace);
  const { mutate: catchUp } = useAction(catchUpDiary, "Couldn't update the diary");
  useAutomaticRefresh();

  useEffect(() => catchUp(), [catchUp, quarter, place]);

  useEffect(() => {
    // The user can do nothing about either failing, and the next launch tries again.
    void Promise.allSettled([app.background.start(), app.reports.removeAll()]);
    // Permissions may have changed while the app was away.
    return focusManager.subscribe((isFocused) => {
      if (isFocused) void replan(app);
    });
  }, [app]);
}
