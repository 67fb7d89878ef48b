import { useDeferredValue, useMemo } from "react";
import type { CheckIn } from "@/lib/check-in/check-in";
import { allCheckIns } from "@/lib/db/check-ins";
import { allDays } from "@/lib/db/days";
import { drinksOn, drinksSince } from "@/lib/db/drinks";
import { readingsOn } from "@/lib/db/readings";
import { dayFrom, type Day } from "@/lib/diary/day";
import type { Drink } from "@/lib/hydration/drink";
import { queryKeys } from "@/lib/query-keys";
import { HOUR } from "@/lib/time/durations";
import type { DateKey } from "@/lib/time/local-time";
import { weekEnding } from "@/lib/time/week";
import type { Reading } from "@/lib/weather/reading";
import { useNow, useToday } from "./use-now";
import { useSettings } from "./use-settings";
import { useStored } from "./use-stored";

export function useDay(dateKey: DateKey): Day {
  return dayFrom(useStored(queryKeys.days, allDays), dateKey, useSettings("profile"));
}

/** The last seven days, oldest first. Deferred, so that a tap shows its new total before all else. */
export function useWeek(): Day[] {
  const stored = useDeferredValue(useStored(queryKeys.days, allDays));
  const profile = useSettings("profile");
  const today = useToday();
  return useMemo(
    () => weekEnding(today).map((dateKey) => dayFrom(stored, dateKey, profile)),
    [stored, profile, today],
  );
}

export function useDrinks(dateKey: DateKey): Drink[] {
  return useDeferredValue(useStored(queryKeys.drinksOn(dateKey), (db) => drinksOn(db, dateKey)));
}

/** Those drunk or logged in the last hour, the last logged first. */
export function useRecentDrinks(): Drink[] {
  const since = useNow() - HOUR;
  return useStored(queryKeys.drinksSince(since), (db) => drinksSince(db, since));
}

export function useReadings(dateKey: DateKey): Reading[] {
  return useStored(queryKeys.readingsOn(dateKey), (db) => readingsOn(db, dateKey));
}

export function useCheckIns(): CheckIn[] {
  return useStored(queryKeys.checkIns, allCheckIns);
}
