import { focusManager } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { openToday } from "@/lib/diary/open-today";
import { activePlace } from "@/lib/places/location-setting";
import { replan } from "@/lib/reminders/replan";
import { MINUTE } from "@/lib/time/durations";
import { useNow, useToday } from "./use-now";
import { useRuntime } from "./use-runtime";
import { useSetting } from "./use-settings";
import { useWeatherRefresh } from "./use-weather-refresh";

// In every time zone, days and forecast hours begin on a quarter hour.
const QUARTER_HOUR = 15 * MINUTE;

/** Keeps the diary, the weather and the notifications current for as long as the app is open. */
export function useUpkeep(): void {
  const app = useRuntime();
  const today = useToday();
  const quarter = Math.floor(useNow() / QUARTER_HOUR);
  const place = useSetting("location", activePlace);
  const seen = useRef({ today, quarter, place });
  useWeatherRefresh();

  useEffect(() => {
    // The user can do nothing about either failing, and the next launch tries again.
    void Promise.allSettled([app.background.start(), app.reports.removeAll()]);
    return focusManager.subscribe((isFocused) => {
      if (isFocused) void replan(app);
    });
  }, [app]);

  useEffect(() => {
    if (today !== seen.current.today) openToday(app);
    else if (quarter !== seen.current.quarter || place !== seen.current.place) void replan(app);
    seen.current = { today, quarter, place };
  }, [app, today, quarter, place]);
}
